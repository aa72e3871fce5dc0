export const strings = {
  title: (number: number): string => `Adjust image ${number}`,
  turn: 'Turn',
  asCaptured: 'As captured',
  capturedValues: 'Use the values at capture',
  refused: 'No adjustment is possible',
  restore: 'Go back to how it was captured',
  drop: {
    title: 'Drop this adjustment?',
    message:
      'The image cannot be measured again, so its adjusted readings and picture would be gone for good.',
    confirmLabel: 'Drop',
  },
  photoLost: 'The photo is lost, so a change is saved in Thermal.',
  saving: 'Saving…',
  saved: 'Adjustment saved',
  restored: 'The image is as it was captured',
};
