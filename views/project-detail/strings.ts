export const strings = {
  capture: 'Capture',
  edit: 'Edit',
  export: 'Export',
  noImages: 'No images yet',
  noImagesDetail: 'Images appear here with their readings.',
  radiometry: 'Default radiometry',
  project: 'Project',
  name: 'Name',
  tags: 'Tags',
  unreadableImage: (number: number): string => `Image ${number} cannot be read`,
  unreadableImageDetail:
    'Its record is damaged. Export still takes its files. Tap to delete it.',
  images: (count: string): string => `${count} images`,
};
