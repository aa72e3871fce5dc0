export const strings = {
  newTitle: 'New project',
  editTitle: 'Edit project',
  name: 'Project name',
  radiometry: 'Default radiometry',
  pickDate: 'Set date',
};
