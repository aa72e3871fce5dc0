export const strings = {
  title: 'Export',
  empty: 'This project has no images',
  emptyDetail: 'Its ZIP would hold only the project’s fields.',
  exportAnyway: 'Export anyway',
  working: 'Creating the ZIP…',
  progress: 'Export progress',
  created: 'ZIP created',
  unchanged: 'The latest ZIP is up to date',
  howToOpen:
    'On a computer, open viewer/index.html in the ZIP to see the images and print the report.',
  deleted: 'ZIP deleted',
  again: 'Create a new ZIP',
  failed: 'No ZIP was created',
  retry: 'Retry',
  damaged: 'Some images are damaged',
  exportIntact: 'Export all that is intact',
  stored: 'ZIPs on this phone',
  latest: 'Latest',
  deleteZip: 'Delete ZIP',
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteMessage:
    'The project and its images stay. Images that were deleted since it was made go with it.',
};
