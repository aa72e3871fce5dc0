import fc from 'fast-check';
import {LIMITS} from '../model/edition';
import {dragScale, fixAt, fixedScaleSchema} from './fixedScale';
import {toCelsius} from './grid';
import {autoEnds} from './scale';
import {formatDegrees, UNITS} from './units';

const {range} = LIMITS.demo;
const auto = (minC, maxC) => autoEnds({minC, maxC}, range);

test.each([
  [18.5, 61.25, 18.5, 61.25],
  [-Infinity, 150, -20, 120],
  [20, 20.5, 19.75, 20.75],
  [130, Infinity, 119, 120],
  [-60, -40, -20, -19],
])('AUTO over %d to %d is %d to %d', (minC, maxC, lowC, highC) => {
  expect(auto(minC, maxC)).toEqual({lowC, highC});
});

test('FIX from any range on screen is valid, and within a tenth of it', () => {
  const code = fc.oneof(
    fc.integer({min: 16_000, max: 25_500}),
    fc.constantFrom(0, 0xffff),
  );
  const span = fc.oneof(fc.nat(80), fc.nat(9000));
  fc.assert(
    fc.property(code, span, fc.constantFrom(...UNITS), (low, above, unit) => {
      const shown = auto(
        toCelsius(low),
        toCelsius(Math.min(low + above, 0xffff)),
      );
      const fixed = fixAt(shown, range, unit);
      fixedScaleSchema(range, unit).validateSync(fixed);
      expect(formatDegrees(fixed.lowC, unit)).toBe(
        formatDegrees(shown.lowC, unit),
      );
      expect(Math.abs(fixed.highC - shown.highC)).toBeLessThanOrEqual(0.1);
    }),
    {numRuns: 1000},
  );
});

test.each([
  ['40', '20', 'C', 'High must be at least 1 °C above Low'],
  ['68', '69.7', 'F', 'High must be at least 1.8 °F above Low'],
  ['20', '121', 'C', 'High must be from −20 to 120 °C'],
  ['-5', '70', 'F', 'Low must be from −4 to 248 °F'],
])('FIX refuses %s to %s °%s', (lowC, highC, unit, message) => {
  expect(() =>
    fixedScaleSchema(range, unit).validateSync({lowC, highC}),
  ).toThrow(message);
});

test('FIX takes the smallest span in °F', () => {
  expect(
    fixedScaleSchema(range, 'F').validateSync({lowC: '68', highC: '69,8'}),
  ).toEqual({lowC: 20, highC: 21});
});

test('in °F, FIX on a flat scene at −11.25 °C has a span that capture accepts', () => {
  const fixed = fixAt(auto(-11.25, -11.25), range, 'F');
  expect(fixedScaleSchema(range, 'C').isValidSync(fixed)).toBe(true);
});

test.each([
  ['highC', 0.5, [20, 50]],
  ['highC', -2, [20, 21]],
  ['lowC', -0.25, [15, 40]],
  ['lowC', 2, [39, 40]],
  ['level', 0.5, [30, 50]],
  ['level', 9, [100, 120]],
])(
  '20 to 40, dragged at %s by %d bars, is %j',
  (grip, travel, [lowC, highC]) => {
    expect(dragScale({lowC: 20, highC: 40}, grip, travel, range)).toEqual({
      lowC,
      highC,
    });
  },
);
