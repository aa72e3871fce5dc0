import fc from 'fast-check';
import {CALIBRATION} from '../camera/simulated/sensor';
import {CODE_COLD, CODE_OVERFLOW} from '../thermal/grid';
import {FACTORY_RADIOMETRY} from '../thermal/radiometry';
import {readCameraInfo} from './cameraInfo';
import {createConverter, equationsFor} from './equations';
import {cameraInfo} from './testing/buildFile';
import {anyRadiometry} from './testing/anyRadiometry';

const codesOf = (calibration, radiometry, ...counts) => [
  ...createConverter(
    calibration,
    radiometry,
  )({
    width: counts.length,
    height: 1,
    values: Uint16Array.from(counts),
  }).codes,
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
      (radiometry, own, celsius) => {
        const {celsiusOf, countOf} = equationsFor(
          {...CALIBRATION, ...own},
          radiometry,
        );
        expect(celsiusOf(countOf(celsius))).toBeCloseTo(celsius, 6);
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
