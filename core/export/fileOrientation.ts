import clamp from 'lodash-es/clamp';
import sortBy from 'lodash-es/sortBy';
import times from 'lodash-es/times';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Counts} from '../radiometric/equations';
import {equationsFor} from '../radiometric/equations';
import {turnCounts, uprightCounts} from '../radiometric/orientation';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {unlessRefused} from '../radiometric/refusal';
import type {Grid, Size} from '../thermal/grid';
import {cellAt, toCelsius} from '../thermal/grid';

/** From a radiometric file to a picture: first a flip from left to right, then the turns. */
export interface FileOrientation {
  /** Null if an SDK's file could not be checked. The turns are then the expected ones. */
  mirrored: boolean | null;
  quarterTurns: number;
}

/** Square, so that every orientation of a file has the same places. */
const SAMPLES = {width: 48, height: 48};

const orientCounts = (
  counts: Counts,
  {mirrored, quarterTurns}: FileOrientation,
): Counts =>
  turnCounts(
    uprightCounts(counts, {swap: false, flipX: !!mirrored, flipY: false}),
    quarterTurns,
  );

const resample = (counts: Counts, {width, height}: Size): Counts => {
  const columns = times(width, x => cellAt((x + 0.5) / width, counts.width));
  const values = new Uint16Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = cellAt((y + 0.5) / height, counts.height) * counts.width;
    for (let x = 0; x < width; x++) {
      values[y * width + x] = counts.values[row + columns[x]];
    }
  }
  return {width, height, values};
};

/**
 * The orientation in which an SDK's file is most like the kept grid, if one
 * clearly is. `countsOnGrid` works out the file's count for each pixel of that grid.
 */
export const orientFile = (
  image: ThermalImage,
  file: Uint8Array,
  kept: Grid,
): (FileOrientation & {countsOnGrid(): Counts}) | undefined => {
  const data = unlessRefused(() => readThermalData(file));
  if (!data) {
    return undefined;
  }
  const {countFor} = equationsFor(data.calibration, capturedRendition(image));
  const {values} = resample({...kept, values: kept.codes}, SAMPLES);
  const keptC = Array.from(values, toCelsius);
  const figures = keptC.filter(Number.isFinite).map(countFor);
  const [low, high] = [Math.min(...figures), Math.max(...figures)];
  const expected = keptC.map(celsius =>
    Number.isFinite(celsius) ? countFor(celsius) : clamp(celsius, low, high),
  );
  const sampled = resample(data.counts, SAMPLES);
  const gapOf = (orientation: FileOrientation) =>
    orientCounts(sampled, orientation).values.reduce(
      (sum, count, i) => sum + Math.abs(clamp(count, low, high) - expected[i]),
      0,
    );
  const [best, next] = sortBy(
    [false, true].flatMap(mirrored =>
      [0, 1, 2, 3].map(quarterTurns => ({mirrored, quarterTurns})),
    ),
    gapOf,
  );
  const countsOnGrid = () => resample(orientCounts(data.counts, best), kept);
  return gapOf(best) < gapOf(next) / 2 ? {...best, countsOnGrid} : undefined;
};
