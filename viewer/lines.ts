import dropRightWhile from 'lodash-es/dropRightWhile';
import toArray from 'lodash-es/toArray';
import {isBlank} from '../core/model/oneLine';

/** A line keeps its break, which gives an empty one its height. */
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

const CHARACTERS_AT_EACH_END = 150;
const LINES_AT_EACH_END = 5;

/** A note for the table. A long one loses its middle, since the action stands at the end. */
export const shortNote = (notes: string): string => {
  const lines = printedLines(notes).filter(line => !isBlank(line));
  const characters = toArray(lines.join('').trim());
  if (
    characters.length <= 2 * CHARACTERS_AT_EACH_END &&
    lines.length <= 2 * LINES_AT_EACH_END
  ) {
    return characters.join('');
  }
  const start = characters.slice(0, CHARACTERS_AT_EACH_END).join('');
  const end = characters.slice(-CHARACTERS_AT_EACH_END).join('');
  // A script without spaces has no word's end nearby, and is cut where it stands.
  return [
    printedLines(start.replace(/\s+\S{0,20}$/, '')).slice(0, LINES_AT_EACH_END),
    printedLines(end.replace(/^\S{0,20}\s+/, '')).slice(-LINES_AT_EACH_END),
  ]
    .map(part => part.join('').trim())
    .join(' …\n');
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
