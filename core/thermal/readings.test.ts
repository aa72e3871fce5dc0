import {demoReadingsOf, tinyFrame} from '../workspace/testing/samples';
import {figuresOf} from './figures';

const read = ({spotC = 25, ...frame}) =>
  demoReadingsOf(
    tinyFrame([spotC], {
      minC: 10,
      maxC: 30,
      avgC: 20,
      partialAverage: false,
      ...frame,
    }),
  );
const shown = (readings, unit) =>
  figuresOf(readings, unit).map(({text}) => text);

test('the limits themselves are in range', () => {
  expect(read({minC: -20, maxC: 120})).toMatchObject({
    minC: -20,
    maxC: 120,
    outOfRange: false,
  });
});

test('each reading has its own state, and out of range is stored as null', () => {
  const readings = read({minC: -20.02, maxC: 120.02});
  expect(readings).toMatchObject({
    minC: null,
    maxC: null,
    avgC: 20,
    outOfRange: true,
    rangeStates: {min: 'below', max: 'above', avg: 'in', spot: 'in'},
  });
  expect(shown(readings, 'C')).toEqual(['<−20', '>120', '20.0', '25.0']);
  expect(shown(readings, 'F')).toEqual(['<−4', '>248', '68.0', '77.0']);
});

test('pixels that cannot be measured make only the average approximate', () => {
  const readings = read({
    minC: -Infinity,
    maxC: Infinity,
    spotC: Infinity,
    partialAverage: true,
  });
  expect(shown(readings, 'C')).toEqual(['<−20', '>120', '≈20.0', '>120']);
});

test('a rough calibration marks every reading', () => {
  expect(shown(read({roughCalibration: true}), 'C')).toEqual([
    '≈10.0',
    '≈30.0',
    '≈20.0',
    '≈25.0',
  ]);
});
