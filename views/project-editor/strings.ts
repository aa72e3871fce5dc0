export const strings = {
  newTitle: 'New project',
  editTitle: 'Edit project',
  name: 'Project name',
  radiometry: 'Radiometry',
  radiometryHint:
    'The next image is captured with these values. Saved images keep their own.',
  useDefaults: 'Use the project’s defaults',
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  previous: (unit: string): string => `Previous ${unit}`,
  next: (unit: string): string => `Next ${unit}`,
};
