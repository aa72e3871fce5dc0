export const strings = {
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  retry: 'Retry',
  loading: 'Loading',
  dismiss: 'Dismiss',
  loadFailed: 'This could not be opened',
  discard: {
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  notTaken: (reason: string): string => `Not added. ${reason}.`,
  notSaved: 'Your latest changes are not saved.',
  savedAsTyped: 'Changes are saved as you type.',
  tags: 'Tags',
  tagsHint: 'Separate tags with commas',
  presets: 'Choose a material',
  lowEmissivity:
    'Reflections dominate at this emissivity. Stick electrical tape on the surface and measure the tape at 0.96.',
  simulated: 'Simulated',
  noReading: 'no reading',
  share: 'Share',
  zipNotShared: (fault: string): string =>
    `This ZIP ${fault}, so it was not shared.`,
  rescue: 'Export all files as they are',
  imageDeleted: 'Image deleted',
  deleteImageTitle: (number: number): string => `Delete image ${number}?`,
  deleteImageMessage:
    'This removes the image, its files, readings and notes from this phone for good.',
  zipsKeepImage:
    '\n\nA ZIP on this phone may still hold it. You can delete ZIPs on the Export screen.',
  imageTitle: (number: number): string => `Image ${number}`,
};
