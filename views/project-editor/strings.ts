export const strings = {
  newTitle: 'New project',
  editTitle: 'Edit project',
  name: 'Project name',
  radiometry: 'Default radiometry',
  pickDate: 'Set date',
  weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  previous: (unit: string): string => `Previous ${unit}`,
  next: (unit: string): string => `Next ${unit}`,
};
