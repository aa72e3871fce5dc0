import {keepTyped, startKeeping} from './noteKeeping';
import {splitTags} from './tags';

const NOTE = 'Hot lug on L2';
const TOO_MUCH = 'x'.repeat(2001);

/** The texts that a field holds while `added` is typed after `start`. */
const typing = (start, added) =>
  [...added].map((_, index) => start + added.slice(0, index + 1));
const backspacing = text => [...typing('', text).reverse(), ''];

const keptAfter = (stored, entries) =>
  entries.reduce(keepTyped, startKeeping(stored)).kept;

test.each([
  ['cleared', ['', TOO_MUCH], NOTE],
  ['cleared key by key', [...backspacing(NOTE), TOO_MUCH], NOTE],
  ['cleared down to a blank line', ['', '\n', TOO_MUCH], NOTE],
  ['replaced at once', [TOO_MUCH], NOTE],
  ['added to', [`${NOTE}.`, `${NOTE}.${TOO_MUCH}`], `${NOTE}.`],
  ['rewritten', ['', 'Fine', `Fine${TOO_MUCH}`], 'Fine'],
  ['rewritten and cleared', ['Fine', '', TOO_MUCH], 'Fine'],
  [
    'typed past the limit',
    typing('x'.repeat(1998), 'abc'),
    `${'x'.repeat(1998)}ab`,
  ],
  ['cleared for good', ['', TOO_MUCH, ''], ''],
  ['shortened for good', ['Hot lug'], 'Hot lug'],
])('what is kept of a note that was %s', (_, texts, kept) => {
  const entries = texts.map(notes => ({notes, tags: []}));
  expect(keptAfter({notes: NOTE, tags: []}, entries).notes).toBe(kept);
});

const LONG = 'x'.repeat(81);
const MANY = Array.from({length: 31}, (_, index) => `t${index}`).join(', ');

test.each([
  ['cleared key by key', [...backspacing('fuse, L2'), LONG], 'fuse, L2'],
  ['typed past the limit', typing('fuse, L2', `, ${LONG}`), 'fuse, L2'],
  [
    'typed past it word by word',
    typing('fuse, L2', `, ${'hot lug '.repeat(11)}`),
    'fuse, L2',
  ],
  ['lengthened past the limit', typing('fuse, L2', LONG), 'fuse, L2'],
  ['added to first', typing('fuse, L2', `, hot, ${LONG}`), 'fuse, L2, hot'],
  ['replaced by too many', ['', MANY, `${MANY}, more`], 'fuse, L2'],
  ['replaced by a paragraph', ['', `So, ${LONG}`, `So, ${LONG}.`], 'fuse, L2'],
  ['cleared for good', backspacing('fuse, L2'), ''],
])('what is kept of tags that were %s', (_, texts, kept) => {
  const entries = texts.map(text => ({notes: '', tags: splitTags(text)}));
  expect(keptAfter({notes: '', tags: ['fuse', 'L2']}, entries).tags).toEqual(
    splitTags(kept),
  );
});
