import fc from 'fast-check';
import {joinTags, splitTags} from './tags';

test.each([
  ['Fuse, fuse ,FUSE,, 配电、L1', ['Fuse', '配电', 'L1']],
  ['côte, cote, côté, cote\u200b, \u200b', ['côte', 'cote', 'côté']],
  ['1,5 mm²', ['1,5 mm²']],
  ['cable,2,5 mm²,fuse', ['cable', '2,5 mm²', 'fuse']],
  ['١,٥ mm², 🔥', ['١,٥ mm²', '🔥']],
  ['1, 5 mm²', ['1', '5 mm²']],
  ['L1,L2,', ['L1', 'L2']],
  ['1、5', ['1', '5']],
  ['', []],
])('%j gives the tags %j', (text, tags) => {
  expect(splitTags(text)).toEqual(tags);
});

test('tags are the same after they were shown and another was added', () => {
  const unit = fc.constantFrom(...'15aA ,,，、،\u200b');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 20}), text => {
      const tags = splitTags(text);
      expect(splitTags(`${joinTags(tags)}, 7`)).toEqual([...tags, '7']);
    }),
  );
});

test('a stored tag that holds a line break is shown as one tag', () => {
  expect(joinTags(['main\nboard', 'fuse'])).toBe('main board, fuse');
});
