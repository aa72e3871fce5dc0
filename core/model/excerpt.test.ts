import fc from 'fast-check';
import {excerpt} from './excerpt';
import {holdsAllWords, queryWords} from './text';

const FILLER = 'All three phases carry an even load. '.repeat(20);

const excerptFor = (text, query) => excerpt(text, queryWords(query));

test.each([
  ['', 'fuse', ''],
  ['Loose\n\nconnector', 'connector', 'Loose connector'],
  [`${FILLER}Fuse F2 is hot.`, 'fuse', '… carry an even load. Fuse F2 is hot.'],
  [
    `Müller saw it. ${FILLER}Fuse F2.`,
    'fuse muller',
    'Müller saw it. All three phases carry an even … carry an even load. Fuse F2.',
  ],
  [
    FILLER,
    'fuse',
    'All three phases carry an even load. All three phases carry …',
  ],
])('excerpt %#', (text, query, expected) => {
  expect(excerptFor(text, query)).toBe(expected);
});

test.each([
  ['grows when folded', 'Straße ﬁ '.repeat(150)],
  ['shrinks when folded', 'e\u0301\u200b '.repeat(300)],
  ['has no spaces', '配电柜🔥'.repeat(300)],
])('a word is shown after text that %s', (_, text) => {
  const shown = excerptFor(`${text}fuse${text}`, 'fuse');
  expect(shown).toMatch(/^… .*fuse.*…$/);
  expect(shown.length).toBeLessThan(200);
  expect(shown.isWellFormed()).toBe(true);
});

test('an excerpt holds every word that was found', () => {
  const anyWords = fc.array(fc.stringMatching(/^[a-zA-Zßé0-9]{1,30}$/), {
    minLength: 3,
    size: 'large',
    maxLength: 80,
  });
  fc.assert(
    fc.property(anyWords, all => {
      const words = queryWords(`${all[all.length >> 1]} ${all.at(-1)}`);
      expect(holdsAllWords([excerpt(all.join(' '), words)], words)).toBe(true);
    }),
  );
});
