import {formatDegrees, formatRoughLength, fromUnit, parseNumber} from './units';

test.each([
  ['0,85', 0.85],
  ['.85', 0.85],
  [' 0.85 ', 0.85],
  ['−5', -5],
  ['-5,', -5],
  ['+20', 20],
  ['２０', 20],
  ['٠٫٨٥', 0.85],
  ['٠،٨٥', 0.85],
  ['۲۵', 25],
  ['\u061c-٥', -5],
])('reads %j as %d', (text, value) => expect(parseNumber(text)).toBe(value));

test.each([
  '0.8.5',
  '1e3',
  '12abc',
  '',
  '-',
  '1,000.5',
  '0x10',
  '1 2',
  '2²',
  '١٬٠٠٠',
  'Infinity',
])('refuses %j', text => expect(parseNumber(text)).toBeNaN());

test('shows one decimal, a true minus, and no negative zero', () => {
  expect([21, -5.26, -0.04].map(c => formatDegrees(c, 'C'))).toEqual([
    '21.0',
    '−5.3',
    '0.0',
  ]);
  expect(formatDegrees(-20, 'F')).toBe('−4.0');
});

test('typed °F land exactly on whole °C', () => {
  expect([69.8, 248, -4].map(f => fromUnit(f, 'F'))).toEqual([21, 120, -20]);
});

test('a rough length is in feet with °F', () => {
  expect(formatRoughLength(4.4, 'C')).toBe('4 m');
  expect(formatRoughLength(4.4, 'F')).toBe('14 ft');
});
