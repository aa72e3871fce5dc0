import fc from 'fast-check';
import {holdsAllWords, queryWords} from './text';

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
  ['loose connector', 'loose-connector'],
  ['loose-connector', 'loose connector'],
  ['urgent fuse', 'fuse/urgent'],
  ['urgent fuse', '#fuse #urgent'],
  ['urgent fuse', 'fuse+urgent'],
  ['loose connector', 'loose-'],
  ['Breaker 27', 'breaker #27'],
  ['Breaker 27', 'breaker-27'],
  ['Breaker 27', 'breaker,27'],
  ['Breaker #27.', 'brea 27'],
  ['Breaker 04', 'breaker 4'],
  ['Breakers 14,20,4', 'breaker 20'],
  ['قاطع ٢٧', 'قاطع 27'],
  ['DB-0417', 'db-04'],
  ['Fuse F1, hot', 'fuse f1'],
  ['0501234567', '4567'],
  ['0501234567', '0501'],
  ['52.4 °C', '52'],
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
  ['2027', '27'],
  ['2027', '20'],
  ['+49 171 5551700', '17'],
  ['Breaker 14 at 27.4 °C', 'breaker 27'],
  ['Breaker 14 at 27.4 °C', 'breaker 4'],
  ['Breaker 104', 'breaker 4'],
  ['Fuse F12', 'fuse f1'],
  ['Board DB-12', 'board db-1'],
  ['قاطع ٢٠٢٧', 'قاطع ٢٧'],
  ['150%', '50%'],
  ['116A', '16a'],
  ['−40 °C', '-4'],
  ['2026-09-03', '2026-03-09'],
])('%j is not found by %j', (text, query) => {
  expect(holdsAllWords([text], queryWords(query))).toBe(false);
});

test('any text is found by itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), fc.string(), (wide, ascii) => {
      const text = `${wide} ${ascii}`;
      expect(holdsAllWords([text], queryWords(text))).toBe(true);
    }),
  );
});
