import fc from 'fast-check';
import {CALIBRATION} from '../camera/simulated/sensor';
import {CODE_COLD, CODE_OVERFLOW, toCode} from '../thermal/grid';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {tally} from '../thermal/tally';
import {readCameraInfo} from './cameraInfo';
import {convertCounts, equationsFor} from './equations';
import {cameraInfo} from './testing/buildFile';
import {anyRadiometry} from './testing/anyRadiometry';

const codesOf = (calibration, radiometry, ...counts) => [
  ...convertCounts(
    {width: counts.length, height: 1, values: Uint16Array.from(counts)},
    equationsFor(calibration, radiometry),
  ).codes,
];

test('a count gives the temperature that FLIR Tools gives', () => {
  const {calibration, radiometry} = readCameraInfo(cameraInfo());
  expect(equationsFor(calibration, radiometry).celsiusOf(17756)).toBeCloseTo(
    19.923,
    3,
  );
});

test('the two directions undo each other, with any window and F', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  fc.assert(
    fc.property(
      anyRadiometry,
      fc.record({f: between(0.5, 2.5), windowTransmission: between(0.5, 1)}),
      between(-40, 600),
      (radiometry, constants, celsius) => {
        const {celsiusOf, countFor} = equationsFor(
          {...CALIBRATION, ...constants},
          radiometry,
        );
        expect(celsiusOf(countFor(celsius))).toBeCloseTo(celsius, 6);
      },
    ),
  );
});

test('higher counts are never colder, whatever the radiometry', () => {
  const counts = Array.from({length: 256}, (_, i) => i * 257);
  fc.assert(
    fc.property(anyRadiometry, radiometry => {
      const codes = codesOf(CALIBRATION, radiometry, ...counts);
      expect(codes).toEqual([...codes].sort((a, b) => a - b));
    }),
    {numRuns: 20},
  );
});

test('a count with no solution is cold, and a saturated one overflows', () => {
  const shiny = {...FACTORY_RADIOMETRY, emissivity: 0.1};
  expect(codesOf(CALIBRATION, shiny, 9000)).toEqual([CODE_COLD]);
  expect(codesOf(CALIBRATION, FACTORY_RADIOMETRY, 0, 0xffff)).toEqual([
    CODE_COLD,
    CODE_OVERFLOW,
  ]);
});

test('with F under 1, a count past the hot end overflows', () => {
  const mirror = {...FACTORY_RADIOMETRY, emissivity: 0.01};
  expect(codesOf({...CALIBRATION, f: 0.5}, mirror, 60_000)).toEqual([
    CODE_OVERFLOW,
  ]);
});

test('the ends of the counts are no temperature, even where the equations give one', () => {
  const calibration = {...CALIBRATION, o: 5000};
  const {celsiusOf} = equationsFor(calibration, FACTORY_RADIOMETRY);
  expect([0, 0xffff].map(celsiusOf).every(Number.isFinite)).toBe(true);
  expect(codesOf(calibration, FACTORY_RADIOMETRY, 0, 0xffff)).toEqual([
    CODE_COLD,
    CODE_OVERFLOW,
  ]);
});

describe('converting again and again', () => {
  // Narrow spans, so that counts repeat and neighbours share a code.
  const anyCount = fc.oneof(
    fc.constantFrom(0, 0xffff),
    fc.integer({min: 1, max: 3}),
    fc.integer({min: 16_000, max: 16_008}),
    fc.integer({min: 60_000, max: 60_008}),
    fc.nat(0xffff),
  );
  const anyPictures = fc.array(
    fc.array(anyCount, {minLength: 1, maxLength: 40}).map(row => ({
      width: row.length,
      height: 1,
      values: Uint16Array.from(row),
    })),
    {minLength: 1, maxLength: 3},
  );

  const forAnyGrid = check =>
    fc.assert(
      fc.property(
        fc.tuple(anyRadiometry, anyRadiometry),
        anyPictures,
        (radiometries, pictures) => {
          for (const radiometry of radiometries) {
            pictures.forEach(counts =>
              check(
                convertCounts(counts, equationsFor(CALIBRATION, radiometry)),
                counts,
                radiometry,
              ),
            );
          }
        },
      ),
    );

  test('gives every pixel the code of its own count', () => {
    forAnyGrid(({codes}, {values}, radiometry) => {
      const {celsiusOf} = equationsFor(CALIBRATION, radiometry);
      const ends = {0: CODE_COLD, 0xffff: CODE_OVERFLOW};
      expect(codes).toEqual(
        values.map(count => ends[count] ?? toCode(celsiusOf(count))),
      );
    });
  });

  test('gives the tally that a pass over the grid gives', () => {
    forAnyGrid(grid => expect(grid.tally).toEqual(tally(grid.codes)));
  });
});
