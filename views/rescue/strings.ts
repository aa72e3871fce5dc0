import {countOf} from '../../core/model/countOf';
import type {RescueContents, RescueZip} from '../../core/workspace/rescue';
import {formatFileSize} from '../../helpers/format';

const filesIn = ({imageFolders, storedZips}: RescueContents): string =>
  `the files of ${countOf(imageFolders.length, 'image')}` +
  (storedZips.length > 0
    ? `, ${countOf(storedZips.length, 'stored ZIP')}`
    : '');

export const strings = {
  title: 'Export all files',
  everything: 'All projects in one ZIP',
  oneProject: 'This project’s files in one ZIP',
  describeAll: (contents: RescueContents): string =>
    `It holds ${filesIn(contents)} and the database, as they are: the pictures, contacts and notes of every customer. Keep it for yourself.`,
  describeProject: (contents: RescueContents): string =>
    `It holds ${filesIn(contents)} and this project’s records, as they are, and nothing of any other project.`,
  create: 'Create the ZIP',
  failed: 'No ZIP was created',
  retry: 'Retry',
  leaveZipsOut: 'Leave the stored ZIPs out',
  zipsApart: 'Share each stored ZIP by itself',
  created: 'ZIP created',
  describeZip: ({sizeBytes, unreadable}: RescueZip): string =>
    [
      `${formatFileSize(sizeBytes)}. Each radiometric.jpg has all the temperatures of its image, and each stored ZIP has the notes, readings and report of its day.`,
      ...unreadable.map(path => `${path} could not be read.`),
    ].join('\n\n'),
};
