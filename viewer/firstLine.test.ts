import {firstLine} from './firstLine';

test.each([
  ['', ''],
  ['Hot fuse\nReplace it', 'Hot fuse'],
  ['\n \r\n  Hot fuse \r\nReplace it', 'Hot fuse'],
  ['terminal '.repeat(30), `${'terminal '.repeat(13).trim()}…`],
  [`F3 ${'端'.repeat(200)}`, `F3 ${'端'.repeat(116)}…`],
  ['👩‍🔧'.repeat(200), `${'👩‍🔧'.repeat(119)}…`],
])('the first line of note %# is whole or ends in …', (notes, line) => {
  expect(firstLine(notes)).toBe(line);
});
