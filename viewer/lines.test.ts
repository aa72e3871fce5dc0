import {firstLine, firstTags, printedLines} from './lines';

test.each([
  ['', []],
  ['One\r\n\n\n  two', ['One\r\n', '\n', '\n', '  two']],
  [`\n \nOne${'\n\u200b '.repeat(60)}`, ['One\n']],
  [`One${'\n'.repeat(200)}two`, ['One\n', '\n', '\n', 'two']],
])('text %# is printed with no long gap', (text, lines) => {
  expect(printedLines(text)).toEqual(lines);
});

const words = count => 'terminal '.repeat(count);

test.each([
  ['', ''],
  ['Hot fuse\nReplace it', 'Hot fuse'],
  ['\n \r\n  Hot fuse \r\nReplace it', 'Hot fuse'],
  [`${words(31)}Retorque at once.`, `${words(31)}Retorque at once.`],
  [
    `${words(200)}Retorque at once.`,
    `${words(16)}… ${words(14)}Retorque at once.`,
  ],
  ['端'.repeat(400), `${'端'.repeat(150)} … ${'端'.repeat(150)}`],
  ['👩‍🔧'.repeat(400), `${'👩‍🔧'.repeat(150)} … ${'👩‍🔧'.repeat(150)}`],
])('the first line of note %# keeps its start and its end', (notes, line) => {
  expect(firstLine(notes)).toBe(line);
});

test('a few tags are all listed, and many are counted', () => {
  const tags = ['fuse', 'urgent', 'L1', 'main board', 'retorque'];
  expect(firstTags(tags)).toEqual(tags);
  const longest = '🔥'.repeat(80);
  expect(firstTags([longest, longest, 'fuse'])).toEqual([
    longest,
    'and 2 more',
  ]);
});
