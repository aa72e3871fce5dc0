import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import fc from 'fast-check';
import mean from 'lodash-es/mean';
import {
  describeNeeding,
  realFile,
  realFiles,
  SHARED,
} from '../../testing/needs';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {boxAround} from '../thermal/boxes';
import {CENTRE} from '../thermal/grid';
import {BOX_READS} from '../thermal/points';
import {turnPoint} from '../thermal/turns';
import {aimAt} from './testing/aimer';
import {tinyFrame} from './testing/samples';

const viewing = (source, choices) => aimAt(source, choices).viewfinder;

const viewingFile = name => {
  const data = readThermalData(readFileSync(realFile(name)));
  return viewing({...data, photoJpeg: null}, {radiometry: data.radiometry});
};

const hundredths = fc.integer({min: 0, max: 100}).map(value => value / 100);
const boxAt = (place, reads) => ({
  points: {spot: boxAround(place, {width: 0.15, height: 0.15}, reads)},
});

describe('a box follows the rules of the frame', () => {
  const read = (celsius, reads, right = 1) =>
    viewing(tinyFrame(celsius), {
      points: {spot: {reads, left: 0, top: 0, right, bottom: 1}},
    }).analysis;

  test('for pixels with no figure', () => {
    const celsius = [NaN, 10, 900, 30];
    expect(read(celsius, 'hottest').readings.rangeStates.spot).toBe('above');
    expect(read(celsius, 'coldest').readings.rangeStates.spot).toBe('below');
    expect(read(celsius, 'average').readings).toMatchObject({
      spotC: 20,
      approximate: {spot: true},
    });
    expect(read([10, 30, NaN, NaN], 'average', 0.5).readings).toMatchObject({
      spotC: 20,
      approximate: {spot: false, avg: true},
    });
  });

  test('and holds the pixels whose centres lie in it, and at least one', () => {
    expect(
      [0, 0.374, 0.375].map(
        right => read([1, 2, 3, 4], 'hottest', right).readings.spotC,
      ),
    ).toEqual([1, 1, 2]);
  });
});

describeNeeding(['../shared'], 'on real files', () => {
  const names = realFiles().map(([name]) => name);

  test.each(names)(
    'no turn of %s changes a figure or a marked pixel, and none converts it again',
    name => {
      const viewfinder = viewingFile(name);
      viewfinder.choose(boxAt(CENTRE, 'coldest'));
      const {frame, readings, places, style} = viewfinder.analysis;
      for (const turns of [1, 2, 3, 4]) {
        viewfinder.turn();
        expect(viewfinder.analysis).toMatchObject({readings, style});
        for (const marker of ['min', 'max', 'spot']) {
          expect(viewfinder.analysis.places[marker]).toEqual(
            turnPoint(frame.grid, places[marker], turns),
          );
        }
        expect(viewfinder.analysis.frame === frame).toBe(true);
      }
    },
  );

  test('dragging a box neither converts nor turns the grid again', () => {
    const viewfinder = viewingFile('c2-breaker-panel');
    viewfinder.turn();
    viewfinder.choose(boxAt(CENTRE, 'average'));
    const before = viewfinder.analysis;
    viewfinder.choose(boxAt({x: 0.2, y: 0.3}, 'average'));
    expect(viewfinder.readings.spotC).not.toBe(before.readings.spotC);
    expect(viewfinder.analysis.subject.grid.codes).toBe(
      before.subject.grid.codes,
    );
  });

  const tables = path.join(SHARED, 'reference/flir-tools');
  const turnRows = rows =>
    rows[0].map((_, x) => rows.map(row => row[x]).reverse());
  const sides = fc
    .tuple(hundredths, hundredths)
    .map(pair => pair.sort((a, b) => a - b))
    .filter(([from, to]) => to - from > 0.015);
  const between = (cells, [from, to]) =>
    cells.filter((_, i) => {
      const centre = 100 * (2 * i + 1);
      return (
        centre >= 2 * Math.round(100 * from) * cells.length &&
        centre <= 2 * Math.round(100 * to) * cells.length
      );
    });
  const FIGURES = {
    hottest: values => values.reduce((a, b) => Math.max(a, b)),
    coldest: values => values.reduce((a, b) => Math.min(a, b)),
    average: mean,
  };

  test.each(readdirSync(tables))('boxes match %s under every turn', file => {
    const viewfinder = viewingFile(file.replace('.tsv.gz', ''));
    let rows = gunzipSync(readFileSync(path.join(tables, file)))
      .toString()
      .trim()
      .split(/[\r\n]+/)
      .map(line => line.trim().split(/\s+/).map(Number));
    let compared = 0;
    for (let turns = 0; turns < 4; turns += 1) {
      for (const [across, down] of fc.sample(fc.tuple(sides, sides), 8)) {
        const values = between(rows, down).flatMap(row => between(row, across));
        // FLIR Tools clamps what is colder than −40 °C.
        for (const reads of BOX_READS.filter(
          each => FIGURES[each === 'hottest' ? each : 'coldest'](values) > -40,
        )) {
          const spot = {
            reads,
            left: across[0],
            right: across[1],
            top: down[0],
            bottom: down[1],
          };
          viewfinder.choose({points: {spot}});
          expect(
            Math.abs(viewfinder.readings.spotC - FIGURES[reads](values)),
          ).toBeLessThanOrEqual(0.02);
          compared += 1;
        }
      }
      viewfinder.turn();
      rows = turnRows(rows);
    }
    expect(compared).toBeGreaterThan(0);
  });
});
