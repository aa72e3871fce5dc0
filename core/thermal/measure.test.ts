import fc from 'fast-check';
import {CODE_COLD, CODE_OVERFLOW, pointAt, toCelsius, toCode} from './grid';
import {measure} from './measure';

const row = (...celsius) => ({
  width: celsius.length,
  height: 1,
  codes: Uint16Array.from(celsius, toCode),
});

const naive = grid => {
  const codes = [...grid.codes];
  const [min, max] = [Math.min(...codes), Math.max(...codes)];
  const solved = codes.filter(code => Number.isFinite(toCelsius(code)));
  const overflowed = codes.filter(code => code === CODE_OVERFLOW).length;
  const unsolvedC = overflowed > codes.length / 2 ? Infinity : -Infinity;
  return {
    minC: toCelsius(min),
    maxC: toCelsius(max),
    avgC: solved.length
      ? toCelsius(solved.reduce((a, b) => a + b) / solved.length)
      : unsolvedC,
    coldest: pointAt(grid, codes.indexOf(min)),
    hottest: pointAt(grid, codes.indexOf(max)),
    partialAverage: solved.length < codes.length,
    coldFraction: (codes.length - solved.length - overflowed) / codes.length,
    overflowedFraction: overflowed / codes.length,
  };
};

const anyCode = fc.integer({min: CODE_COLD, max: CODE_OVERFLOW});
const extremes = fc.constantFrom(CODE_COLD, CODE_OVERFLOW);
const nearExtremes = fc.constantFrom(CODE_COLD + 1, CODE_OVERFLOW - 1);
const mixes = fc.constantFrom(
  anyCode,
  extremes,
  fc.oneof(anyCode, extremes, nearExtremes),
  fc.oneof({arbitrary: fc.constant(CODE_COLD), weight: 6}, anyCode),
);
const side = fc.integer({min: 1, max: 9});
const grids = fc
  .tuple(side, side, mixes)
  .chain(([width, height, code]) =>
    fc
      .array(code, {minLength: width * height, maxLength: width * height})
      .map(codes => ({width, height, codes: Uint16Array.from(codes)})),
  );

describe('measure', () => {
  test('agrees with a naive version on any grid', () => {
    fc.assert(
      fc.property(grids, grid => {
        expect(measure(grid)).toEqual(naive(grid));
      }),
      {numRuns: 1500},
    );
  });

  test('leaves cold and overflowed pixels out of the average', () => {
    expect(measure(row(NaN, 10, 900, 30))).toMatchObject({
      minC: -Infinity,
      maxC: Infinity,
      avgC: 20,
      partialAverage: true,
    });
  });

  test('follows the majority when no pixel has a solution', () => {
    expect(measure(row(NaN, NaN, 900)).avgC).toBe(-Infinity);
    expect(measure(row(NaN, 900, 900)).avgC).toBe(Infinity);
  });

  test('sums the largest grid exactly', () => {
    const codes = new Uint16Array(4_000_000).fill(toCode(700));
    expect(measure({width: 2000, height: 2000, codes}).avgC).toBe(700);
  });
});
