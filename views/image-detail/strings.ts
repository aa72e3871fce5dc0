export const strings = {
  thermal: 'Thermal',
  photo: 'Photo',
  notes: 'Notes',
  notesHint: 'What did you find?',
  notesSection: 'Findings',
  radiometry: 'Radiometry',
  adjustment: 'Adjustment',
  details: 'Details',
  approximate:
    '≈ marks an approximate reading: the camera did not vouch for it, or pixels that could not be measured were left out of the average.',
  delete: 'Delete image',
  adjust: 'Adjust',
  adjusted: 'Adjusted',
};
