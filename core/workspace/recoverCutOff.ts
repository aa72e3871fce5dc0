// A low emissivity leaves cold pixels without a figure, or stopped at a limit.
// Only the counts in the file can give them back under the right one.
import type {Frame} from '../camera/camera';
import type {Exposure} from '../camera/exposure';
import type {Calibration, Counts} from '../radiometric/equations';
import {
  blackBodySignal,
  COUNT_SATURATED,
  ZERO_C_IN_K,
} from '../radiometric/equations';
import type {Grid} from '../thermal/grid';
import {CODE_COLD, CODE_OVERFLOW, toCelsius, toCode} from '../thermal/grid';

/** An SDK's limits are whole degrees. */
export const mayBeCutOff = ({minC}: Frame): boolean =>
  minC === Math.round(minC);

/** A file holds an ordinary count even where its sensor was past its limits. */
const withoutUnmeasured = (
  counts: Counts,
  {codes}: Grid,
  calibration: Calibration,
): Counts => {
  const lowestCount = blackBodySignal(calibration, calibration.clipBottomK + 1);
  const values = counts.values.map((count, i) => {
    if (codes[i] === CODE_OVERFLOW) {
      return COUNT_SATURATED;
    }
    return codes[i] === CODE_COLD && count < lowestCount ? 0 : count;
  });
  return {...counts, values};
};

/** As from an SDK that stops at some temperature below the camera's range. */
const cutOffLike = ({codes}: Grid, exposure: Exposure): Exposure => {
  const floor = codes.reduce(
    (lowest, code) => (code !== CODE_COLD && code < lowest ? code : lowest),
    toCode(exposure.calibration.rangeBottomK - ZERO_C_IN_K),
  );
  const belowFloorC = toCelsius(codes.includes(CODE_COLD) ? CODE_COLD : floor);
  return {
    ...exposure,
    conversionFor: radiometry => {
      const conversion = exposure.conversionFor!(radiometry);
      const celsiusOf = (count: number) => {
        const celsius = conversion.celsiusOf(count);
        return toCode(celsius) < floor ? belowFloorC : celsius;
      };
      return {...conversion, celsiusOf};
    },
  };
};

/** Rounding may leave two codes one apart. */
const isSameGrid = ({codes}: Grid, {codes: others}: Grid): boolean =>
  codes.every((code, i) => Math.abs(code - others[i]) <= 1);

/** The file's exposure, if `measure` makes the kept grid of it. */
export const recoverCutOff = (
  kept: Grid,
  inFile: Exposure,
  measure: (exposure: Exposure) => Frame,
): Exposure | undefined => {
  const {counts, calibration} = inFile;
  if (counts.width !== kept.width || counts.height !== kept.height) {
    return undefined;
  }
  const plain = {
    ...inFile,
    counts: withoutUnmeasured(counts, kept, calibration),
  };
  return [plain, cutOffLike(kept, plain)].find(exposure =>
    isSameGrid(measure(exposure).grid, kept),
  );
};
