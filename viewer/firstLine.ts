import truncate from 'lodash-es/truncate';

const MAX_LENGTH = 120;
/** A script without spaces has no word's end nearby, and is cut where it stands. */
const LAST_WORD = /\s+\S{0,20}$/;

/** A note's first line that is not blank. It may be a paragraph, so it is cut. */
export const firstLine = (notes: string): string =>
  truncate(
    notes
      .trim()
      .split(/[\n\r\u2028\u2029]/)[0]
      .trim(),
    {
      length: MAX_LENGTH,
      separator: LAST_WORD,
      omission: '…',
    },
  );
