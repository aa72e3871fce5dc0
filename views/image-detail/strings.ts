import truncate from 'lodash-es/truncate';
import type {Annotation} from '../../core/model/image';
import {joinTags} from '../../core/model/tags';

const QUOTED_LENGTH = 120;

const quote = (text: string): string =>
  text ? `“${truncate(text, {length: QUOTED_LENGTH, omission: '…'})}”` : 'none';

export const strings = {
  thermal: 'Thermal',
  photo: 'Photo',
  notes: 'Notes',
  notesHint: 'What did you find?',
  notesSection: 'Findings',
  saved: 'Changes are saved as you type.',
  saving: 'Saving…',
  keptInstead: ({notes, tags}: Partial<Annotation>): string =>
    [
      'Not saved.',
      ...(notes === undefined ? [] : [`Note kept: ${quote(notes)}`]),
      ...(tags === undefined ? [] : [`Tags kept: ${quote(joinTags(tags))}`]),
    ].join('\n'),
  radiometry: 'Radiometry',
  adjustment: 'Adjustment',
  details: 'Details',
  approximate:
    '≈ marks an approximate reading: the camera did not vouch for it, or pixels that could not be measured were left out of the average.',
  delete: 'Delete image',
  adjust: 'Adjust',
  adjusted: 'Adjusted',
};
