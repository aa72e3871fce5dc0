import mapValues from 'lodash-es/mapValues';
import {equationsFor} from './equations';
import {readThermalData} from './radiometricJpeg';
import {buildFile, cameraInfo, rawData} from './testing/buildFile';

const OFFSETS = {
  emissivity: 0x20,
  windowK: 0x30,
  window: 0x34,
  r1: 0x58,
  b: 0x5c,
  f: 0x60,
  alpha1: 0x70,
  alpha2: 0x74,
  beta1: 0x78,
  beta2: 0x7c,
  x: 0x80,
  rangeTop: 0x90,
  rangeBottom: 0x94,
  clipTop: 0x98,
  clipBottom: 0x9c,
  r2: 0x30c,
};

const readWith = ({o, crc, ...named}) => {
  const floats = Object.fromEntries(
    Object.entries(named).map(([name, value]) => [OFFSETS[name], value]),
  );
  const record = {...cameraInfo({floats, planckO: o}), crc};
  return readThermalData(buildFile({records: [rawData(), record]}));
};

const celsiusWith = changes =>
  equationsFor(
    readWith(changes).calibration,
    readWith({}).radiometry,
  ).celsiusOf(17_756);

test('a stale checksum on the calibration changes nothing', () => {
  expect(readWith({crc: 1})).toEqual(readWith({}));
});

test.each([
  [{b: 1}, 'Planck B is 1'],
  [{b: 1e6}, 'Planck B is 1000000'],
  [{f: 200}, 'Planck F is 200'],
  [{f: -1}, 'Planck F is -1'],
  [{r1: Infinity}, 'Planck R1 is Infinity'],
  [{r2: 0}, 'Planck R2 is 0'],
  [{o: 2 ** 24}, 'Planck O is 16777200'],
  [{alpha1: 1}, 'alpha1 is 1'],
  [{alpha2: NaN}, 'alpha2 is NaN'],
  [{beta1: -1}, 'beta1 is -1'],
  [{beta2: 1}, 'beta2 is 1'],
  [{x: 50}, 'X is 50'],
  [{window: 0}, 'the window transmission is 0'],
  [{window: 1.5}, 'the window transmission is 1.5'],
  [{window: 0.5, windowK: 0}, 'the window temperature in kelvin is 0'],
])('%p is refused by name', (changes, cause) => {
  expect(() => readWith(changes)).toThrow(
    `its calibration makes no sense (${cause})`,
  );
});

test.each([
  {b: 1290, f: 1, o: -7494, r1: 10_480, r2: 0.01, x: 0.73, window: 0.82},
  {b: 1502, f: 2.5, o: -72, r1: 385_517, r2: 1, x: 1.9, window: 1},
])("the ends of real cameras' spans are read, with room to spare: %p", ends => {
  for (const factor of [0.5, 1, 2]) {
    const changes = mapValues(ends, value => value * factor);
    const {calibration} = readWith({
      ...changes,
      window: Math.min(changes.window, 1),
    });
    expect(calibration).toMatchObject({b: changes.b, r1: changes.r1});
  }
});

test.each([
  [['rangeTop', 'rangeBottom', 'clipTop', 'clipBottom', 'emissivity'], {}],
  [['windowK'], {window: 1}],
  [['alpha1', 'beta1'], {x: 0}],
  [['alpha2', 'beta2'], {x: 1}],
])('nonsense in %p changes no reading of a file with %p', (unused, changes) => {
  const expected = celsiusWith(changes);
  expect(expected).toBeCloseTo(20, 0);
  for (const nonsense of [NaN, Infinity, -1e30]) {
    const spoilt = Object.fromEntries(unused.map(name => [name, nonsense]));
    expect(celsiusWith({...changes, ...spoilt})).toBe(expected);
  }
});
