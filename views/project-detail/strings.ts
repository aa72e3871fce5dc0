import type {Fact} from '../../core/model/facts';

export const strings = {
  capture: 'Capture',
  edit: 'Edit',
  export: 'Export',
  exportUnsaved: {
    title: 'The conclusion is not saved',
    message: 'The ZIP would lack your latest changes to it.',
    confirmLabel: 'Export anyway',
  },
  report: 'Report',
  conclusionHint: 'Scope, findings and limits',
  noImages: 'No images yet',
  noImagesDetail: 'Images appear here with their readings.',
  radiometry: 'Default radiometry',
  inForce: (facts: Fact[]): string =>
    `In force instead of the defaults: ${facts.map(({label, value}) => `${label} ${value}`).join(', ')}`,
  project: 'Project',
  name: 'Name',
  tags: 'Tags',
  unreadableImage: (number: number): string => `Image ${number} cannot be read`,
  unreadableImageDetail:
    'Its record is damaged. Export still takes its files. Tap to delete it.',
  images: (count: string): string => `${count} images`,
};
