import dropRightWhile from 'lodash-es/dropRightWhile';
import toArray from 'lodash-es/toArray';
import {isBlank} from '../core/model/oneLine';

/** With its break, which gives an empty line its height. */
const LINE = /.*(\r\n|[\n\r\u2028\u2029])|.+/g;
const MAX_GAP_LINES = 2;

/** A text's lines, without the blank ones that would only fill paper. */
export const printedLines = (text: string): string[] => {
  let gapLines = MAX_GAP_LINES;
  return dropRightWhile(text.match(LINE), isBlank).filter(line => {
    gapLines = isBlank(line) ? gapLines + 1 : 0;
    return gapLines <= MAX_GAP_LINES;
  });
};

const KEPT_AT_EACH_END = 150;

/** It may be a whole paragraph. That loses its middle, since an action stands at the end. */
export const firstLine = (notes: string): string => {
  const [line = ''] = printedLines(notes);
  const characters = toArray(line.trim());
  if (characters.length <= 2 * KEPT_AT_EACH_END) {
    return line.trim();
  }
  // A script without spaces has no word's end nearby, and is cut where it stands.
  const start = characters.slice(0, KEPT_AT_EACH_END).join('');
  const end = characters.slice(-KEPT_AT_EACH_END).join('');
  return `${start.replace(/\s+\S{0,20}$/, '')} … ${end.replace(/^\S{0,20}\s+/, '')}`;
};

const TAG_CHARACTERS = 90;

/** About two lines of tags. The image's own page has them all. */
export const firstTags = (tags: string[]): string[] => {
  let length = 0;
  const shown = tags.filter(tag => {
    length += toArray(tag).length + ', '.length;
    return length <= TAG_CHARACTERS;
  });
  const restCount = tags.length - shown.length;
  return restCount > 0 ? [...shown, `and ${restCount} more`] : shown;
};
