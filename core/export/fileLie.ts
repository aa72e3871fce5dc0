import clamp from 'lodash-es/clamp';
import meanBy from 'lodash-es/meanBy';
import memoize from 'lodash-es/memoize';
import sortBy from 'lodash-es/sortBy';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Counts} from '../radiometric/equations';
import {equationsFor} from '../radiometric/equations';
import {uprightCounts} from '../radiometric/orientation';
import {readThermalData} from '../radiometric/radiometricJpeg';
import {unlessRefused} from '../radiometric/refusal';
import {turnCounts} from '../radiometric/turnCounts';
import type {Grid} from '../thermal/grid';
import {indexAt, pointAt, toCelsius} from '../thermal/grid';

/** From a radiometric file to a picture: first a flip from left to right, then the turns. */
export interface FileLie {
  /** Null if an SDK's file could not be checked. The turns are then the expected ones. */
  mirrored: boolean | null;
  quarterTurns: number;
}

/** Square, so that every way round of a file has the same places. */
const SAMPLES = {width: 32, height: 32};
const MIRROR = {swap: false, flipX: true, flipY: false};

const sample = (picture: Counts): Counts => ({
  ...SAMPLES,
  values: Uint16Array.from(
    {length: SAMPLES.width * SAMPLES.height},
    (_, i) => picture.values[indexAt(picture, pointAt(SAMPLES, i))],
  ),
});

/** The way round in which an SDK's file is most like the grid that was kept, if one clearly is. */
const compareLies = (
  image: ThermalImage,
  file: Uint8Array,
  kept: Grid,
): FileLie | undefined => {
  const data = unlessRefused(() => readThermalData(file));
  if (!data) {
    return undefined;
  }
  const {celsiusOf} = equationsFor(data.calibration, capturedRendition(image));
  const keptC = Array.from(
    sample({...kept, values: kept.codes}).values,
    toCelsius,
  );
  const figures = keptC.filter(Number.isFinite);
  const [lowC, highC] = [Math.min(...figures), Math.max(...figures)];
  const gapTo = ({values}: Counts) =>
    meanBy([...values.keys()], i =>
      Math.abs(
        clamp(celsiusOf(values[i]), lowC, highC) - clamp(keptC[i], lowC, highC),
      ),
    );
  const plain = sample(data.counts);
  const [best, next] = sortBy(
    [plain, uprightCounts(plain, MIRROR)].flatMap(side =>
      [0, 1, 2, 3].map(quarterTurns => ({
        lie: {mirrored: side !== plain, quarterTurns},
        gap: gapTo(turnCounts(side, quarterTurns)),
      })),
    ),
    'gap',
  );
  return best.gap < next.gap / 2 ? best.lie : undefined;
};

/** Once for each image, whose files never change: decoding one is slow. */
export const findLie: typeof compareLies = memoize(compareLies, ({id}) => id);
