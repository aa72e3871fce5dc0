export const strings = {
  capture: 'Capture',
  edit: 'Edit',
  export: 'Export',
  archived: 'This project is archived. Unarchive it to add images.',
  noImages: 'No images yet',
  noImagesDetail: 'Images appear here with their readings.',
  radiometry: 'Default radiometry',
  project: 'Project',
  name: 'Name',
  tags: 'Tags',
  images: (count: string): string => `${count} images`,
};
