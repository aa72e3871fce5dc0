export const strings = {
  thermal: 'Thermal',
  photo: 'Photo',
  notes: 'Notes',
  notesHint: 'What did you find?',
  notesSection: 'Findings',
  saved: 'Changes are saved as you type.',
  saving: 'Saving…',
  unsaved: 'Not saved.',
  radiometry: 'Radiometry',
  details: 'Details',
  approximate:
    '≈ marks an approximate reading: the calibration was rough, or pixels that could not be measured were left out of the average.',
  delete: 'Delete image',
  deleted: 'Image deleted',
  deleteTitle: 'Delete this image?',
  deleteMessage: (exported: boolean): string =>
    `This removes the image, its files, readings and notes from this phone for good.\n\n${
      exported
        ? 'ZIPs that were already made keep their copy.'
        : 'It is in no ZIP yet.'
    }`,
};
