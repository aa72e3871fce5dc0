export const strings = {
  title: (number: number): string => `Adjust image ${number}`,
  turn: 'Turn',
  asCaptured: 'As captured',
  capturedValues: 'Use the values at capture',
  refused: 'No adjustment is possible',
  restore: 'Go back to how it was captured',
  saving: 'Saving…',
  saved: 'Adjustment saved',
  restored: 'The image is as it was captured',
};
