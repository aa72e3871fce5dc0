import type {DamagedImage} from '../../core/model/image';

export const strings = {
  title: 'Export',
  working: 'Creating the ZIP…',
  progress: 'Export progress',
  created: 'ZIP created',
  howToOpen:
    'On a computer, open viewer/index.html in the ZIP to see the images and print the report.',
  share: 'Share',
  deleted: 'ZIP deleted',
  again: 'Create a new ZIP',
  failed: 'No ZIP was created',
  retry: 'Retry',
  damaged: 'Some images are damaged',
  exportOthers: 'Export the others',
  stored: 'ZIPs on this phone',
  deleteZip: 'Delete ZIP',
  deleteTitle: 'Delete this ZIP?',
  deleteMessage:
    'The project and its images stay. Images that were deleted since it was made go with it.',
  describeDamage: (images: DamagedImage[]): string =>
    images
      .map(({number, problem}) => `Image ${number}: ${problem}.`)
      .join('\n'),
};
