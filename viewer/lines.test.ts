import {firstTags, printedLines, shortNote} from './lines';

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
  ['Loose neutral.\nIsolate today.', 'Loose neutral.\nIsolate today.'],
  ['\n \r\n  Hot fuse\n\n\nReplace it\n', 'Hot fuse\nReplace it'],
  [`${words(31)}Retorque at once.`, `${words(31)}Retorque at once.`],
  [
    `${words(200)}Retorque at once.`,
    `${words(16)}…\n${words(14)}Retorque at once.`,
  ],
  [`${'L\n'.repeat(9)}Act`, `${'L\n'.repeat(9)}Act`],
  [`${'L\n'.repeat(10)}Act`, 'L\nL\nL\nL\nL …\nL\nL\nL\nL\nAct'],
  ['端'.repeat(400), `${'端'.repeat(150)} …\n${'端'.repeat(150)}`],
  ['👩‍🔧'.repeat(400), `${'👩‍🔧'.repeat(150)} …\n${'👩‍🔧'.repeat(150)}`],
])('note %# is whole in the table, or its cut is marked', (notes, shown) => {
  expect(shortNote(notes)).toBe(shown);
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
