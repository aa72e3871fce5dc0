// A real file as what an SDK saved, and a stream that differs from it.
import {readFileSync} from 'node:fs';
import {measured} from '../../camera/camera';
import {TINY_JPEG} from '../../camera/testing/scene';
import {equationsFor, ZERO_C_IN_K} from '../../radiometric/equations';
import {
  readFff,
  RECORD_HEAD_BYTES,
  RECORD_TYPES,
  writeFff,
} from '../../radiometric/fff';
import {insertChunks, joinChunks, readSegments} from '../../radiometric/jpeg';
import {readThermalData} from '../../radiometric/radiometricJpeg';
import {toCode} from '../../thermal/grid';
import {tinyFrame} from './samples';

const CLAMP_C = -40;
const SENSOR_PIXELS = 120 * 160;

const redraw = (width, height, countAt) => ({
  width,
  height,
  values: Array.from({length: width * height}, (_, i) =>
    countAt(i % width, Math.floor(i / width)),
  ),
});

/** What the stream's sensor counted, from the file's counts. */
const COUNT_FLAWS = {
  size: ({width, height, values}) => {
    const step = Math.max(
      Math.round(Math.sqrt(values.length / SENSOR_PIXELS)),
      2,
    );
    return redraw(width / step, height / step, (x, y) => {
      const at = (y * width + x) * step;
      return (values[at] + values[at + 1] + values[at + width]) / 3;
    });
  },
  shift: ({width, height, values}) =>
    redraw(width, height, (x, y) => values[y * width + Math.max(x - 1, 0)]),
  mirror: ({width, height, values}) =>
    redraw(width, height, (x, y) => values[y * width + width - 1 - x]),
  turn: ({width, height, values}) =>
    redraw(height, width, (x, y) => values[(height - 1 - x) * width + y]),
  noise: ({width, height, values}, countsPerDegree) =>
    redraw(
      width,
      height,
      (x, y) =>
        values[y * width + x] +
        0.1 * countsPerDegree * Math.sin(x * 12.9 + y * y * 78.2),
    ),
};

/** What the stream makes of a temperature. */
const CELSIUS_FLAWS = {
  clamp: celsius => Math.max(celsius, CLAMP_C),
  underflow: celsius => (celsius < CLAMP_C ? -Infinity : celsius),
  overflow: (celsius, topC) => (celsius > topC ? Infinity : celsius),
  clampTop: (celsius, topC) => Math.min(celsius, topC),
};

/** What is saved. */
const FILE_FLAWS = {
  encoding: file => {
    const find = readFff(joinChunks(readSegments(file)));
    const raw = find(RECORD_TYPES.rawData);
    const bytes = raw.bytes.slice().fill(7, RECORD_HEAD_BYTES);
    return insertChunks(
      TINY_JPEG,
      writeFff([find(RECORD_TYPES.cameraInfo), {...raw, subtype: 9, bytes}]),
    );
  },
  container: () => TINY_JPEG,
};

/** Each flaw is a key of one of the three tables above. */
export const imitateSdk = (path, ...flaws) => {
  const flawed = (table, start, ...rest) =>
    flaws.reduce(
      (value, flaw) => table[flaw]?.(value, ...rest) ?? value,
      start,
    );
  const file = new Uint8Array(readFileSync(path));
  const {counts, calibration, radiometry: saved} = readThermalData(file);
  const {countFor} = equationsFor(calibration, saved);
  const {width, height, values} = flawed(
    COUNT_FLAWS,
    counts,
    countFor(21) - countFor(20),
  );

  const temperatures = radiometry => {
    const {celsiusOf} = equationsFor(calibration, radiometry);
    const celsius = Array.from(values, count =>
      flawed(
        CELSIUS_FLAWS,
        celsiusOf(count),
        calibration.clipTopK - ZERO_C_IN_K,
      ),
    );
    return {width, height, celsius};
  };
  const grab = radiometry => {
    const codes = Uint16Array.from(temperatures(radiometry).celsius, toCode);
    return {
      ...tinyFrame(),
      ...measured({grid: {width, height, codes}, radiometry}),
      sdkFile: {turns: 0},
      radiometricJpeg: () => flawed(FILE_FLAWS, file),
    };
  };
  return {temperatures, grab};
};
