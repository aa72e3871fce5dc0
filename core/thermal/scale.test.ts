import fc from 'fast-check';
import {LIMITS} from '../model/edition';
import {toCelsius} from './grid';
import {fixAt, fixedScaleSchema, scaleFor} from './scale';
import {formatDegrees, UNITS} from './units';

const {range} = LIMITS.demo;
const auto = (minC, maxC) => scaleFor({mode: 'auto'}, {minC, maxC}, range);

test.each([
  [18.5, 61.25, 18.5, 61.25],
  [-Infinity, 150, -20, 120],
  [20, 20.5, 19.75, 20.75],
  [130, Infinity, 119, 120],
  [-60, -40, -20, -19],
])('AUTO over %d to %d is %d to %d', (minC, maxC, lowC, highC) => {
  expect(auto(minC, maxC)).toEqual({lowC, highC});
});

test('FIX from any range on screen is valid, and shows the same figures', () => {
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
      const fixed = fixAt(shown, unit);
      fixedScaleSchema(range, unit).validateSync(fixed);
      expect(formatDegrees(fixed.lowC, unit)).toBe(
        formatDegrees(shown.lowC, unit),
      );
      expect(formatDegrees(fixed.highC, unit)).toBe(
        formatDegrees(shown.highC, unit),
      );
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
