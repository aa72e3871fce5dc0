import fc from 'fast-check';
import {holdsAllWords, queryWords, splitTags} from './text';

test.each([
  ['München', 'MÜNCHEN'],
  ['München', 'mu\u0308nchen'],
  ['щит №3', 'ЩИТ'],
  ['Hauptstraße', 'STRASSE'],
  ['İzmir', 'izmir'],
  ['load 50% a_b', ' A_B  50% '],
  ['Cafe', 'café'],
  ['Łódź Ørsted Nguyễn Þór', 'lodz orsted nguyen thor'],
  ['Αθήνα', 'ΑΘΗΝΑ'],
  ['x\u0304', 'x'],
  ['ガス', 'ｶﾞｽ'],
  ['мой', 'мои\u0306'],
  ["O'Brien", 'O’Brien'],
  ['pipe 3/4″ wide', '3/4"'],
  ['L1–L2 at -4 °C', 'l1-l2 −4'],
  ['con\u00adnec\u200btor', 'connector'],
  ['loose connector', '(“Loose”) – connector…'],
  ['urgent fuse', 'fuse,urgent'],
  ['ε 0,85', '0,85,'],
  ['why?', '?'],
  ['16A fuse on L3', 'fuse a 3'],
  ['Panel', 'p'],
  ['配电柜', '电 柜'],
])('%j is found by %j', (text, query) => {
  expect(holdsAllWords([text], queryWords(query))).toBe(true);
});

test.each([
  ['500 axb', '50% a_b'],
  ['loose connector', 'loose fuse'],
  ['500', '50%'],
  ['a b', 'a_b'],
  ['4 °C', '-4'],
  ['0 of 85', '0,85'],
  ['мой', 'мои'],
  ['мои', 'мой'],
  ['ガス', 'カ'],
  ['カス', 'ガス'],
  ['why', '?'],
  ['Panel B', 'panel a'],
  ['Room 12', 'room 2'],
])('%j is not found by %j', (text, query) => {
  expect(holdsAllWords([text], queryWords(query))).toBe(false);
});

test('spellings of one tag are one tag', () => {
  expect(splitTags('Fuse, fuse ,FUSE,, 配电、L1')).toEqual([
    'Fuse',
    '配电',
    'L1',
  ]);
});

test('tags that differ by an accent stay apart, but not by what cannot be seen', () => {
  expect(splitTags('côte, cote, côté, cote\u200b, \u200b')).toEqual([
    'côte',
    'cote',
    'côté',
  ]);
});

test('any text is found by itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), fc.string(), (wide, ascii) => {
      const text = `${wide} ${ascii}`;
      expect(holdsAllWords([text], queryWords(text))).toBe(true);
    }),
  );
});
