import {countOf} from '../../core/model/countOf';
import type {RescueZip} from '../../core/workspace/rescue';
import {formatFileSize} from '../../helpers/format';

export const strings = {
  title: 'Export all files',
  failed: 'No ZIP was created',
  retry: 'Retry',
  created: 'ZIP created',
  describe: ({imageCount, sizeBytes, unreadable}: RescueZip): string =>
    [
      `It holds the files of ${countOf(imageCount, 'image')} and the database, as they are (${formatFileSize(sizeBytes)}). It has no viewer. Each radiometric.jpg has all the temperatures of its image.`,
      ...unreadable.map(path => `${path} could not be read.`),
    ].join('\n\n'),
};
