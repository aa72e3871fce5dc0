import {exportedImage} from '../export/manifest';
import {
  demoReadingsOf,
  imageRecord,
  tinyFrame,
} from '../workspace/testing/samples';
import {figuresOf} from './figures';

const readingsWith = (spotC, referenceC, roughCalibration = false) =>
  demoReadingsOf(
    {...tinyFrame([spotC, referenceC]), roughCalibration},
    {spot: {x: 0, y: 0}, reference: {x: 1, y: 0}},
  );
const shown = (readings, unit) => figuresOf(readings, unit).at(-1).text;
const exported = readings =>
  exportedImage({...imageRecord('p', 'i'), ...readings}, () => null).deltaC;

test.each([
  [72, 42.5, '29.5', '53.1', 29.5],
  [10, 13, '−3.0', '−5.4', -3],
  [120, -20, '140.0', '252.0', 140],
  [150, 72, '>48.0', '>86.4', null],
  [72, 150, '<−48.0', '<−86.4', null],
  [-30, 5, '<−25.0', '<−45.0', null],
  [5, NaN, '>25.0', '>45.0', null],
  [Infinity, -30, '>140.0', '>252.0', null],
  [-30, 150, '<−140.0', '<−252.0', null],
  [150, 130, null, null, null],
  [-30, NaN, null, null, null],
])(
  'SPOT %d and REF %d give ΔT %s in °C and %s in °F',
  (spotC, referenceC, inC, inF, deltaC) => {
    const readings = readingsWith(spotC, referenceC);
    expect([
      shown(readings, 'C'),
      shown(readings, 'F'),
      exported(readings),
    ]).toEqual([inC, inF, deltaC]);
  },
);

test('ΔT is approximate when its sides are', () => {
  expect(shown(readingsWith(30, 20, true), 'C')).toBe('≈10.0');
  expect(shown(readingsWith(150, 20, true), 'C')).toBe('≈>100.0');
});

test('without a reference there is no REF and no ΔT', () => {
  const readings = demoReadingsOf(tinyFrame());
  expect(figuresOf(readings, 'C').map(({label}) => label)).toEqual([
    'MIN',
    'MAX',
    'AVG',
    'SPOT',
  ]);
  expect([readings.referenceC, exported(readings)]).toEqual([null, null]);
});
