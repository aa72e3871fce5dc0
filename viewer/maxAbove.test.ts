import {parseMaxAbove} from './maxAbove';

test.each([
  [' ', null],
  ['50', 50],
  ['50 °C', 50],
  ['50°', 50],
  ['50c', 50],
  ['50 º C', 50],
  ['>50', 50],
  [' > 50,5 °C ', 50.5],
  ['＞５０℃', 50],
  ['>−5', -5],
  ['۲۵', 25],
  ['\u200f>٥٠٫٥ °C', 50.5],
  ['1000', 1000],
  ['0,125', 0.125],
])('%j means %j', (typed, limit) => {
  expect(parseMaxAbove(typed, 'C')).toEqual({limit});
});

test.each(['12abc', '<50', '>=50', '>', '°C', '-', '5 0', '50 K', '1,000.5'])(
  '%j is no number',
  typed => {
    expect(parseMaxAbove(typed, 'C')).toEqual({
      problem: 'Max above must be a number',
    });
  },
);

test.each(['1,000', '1.000', '>1,200 °C', '−1,000', '１，０００', '١,٠٠٠'])(
  '%j could be read in two ways',
  typed => {
    expect(parseMaxAbove(typed, 'C')).toEqual({
      problem: 'Max above must have no thousands separator',
    });
  },
);

test('a figure in the other unit is not taken for one in this', () => {
  expect(parseMaxAbove('122 °F', 'F')).toEqual({limit: 122});
  expect(parseMaxAbove('122 °F', 'C')).toEqual({
    problem: 'Max above must be in °C',
  });
  expect(parseMaxAbove('50℃', 'F')).toEqual({
    problem: 'Max above must be in °F',
  });
});
