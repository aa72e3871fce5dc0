// What a camera's SDK saves need not be what it measured. So the grid that was
// kept at the shutter decides, and the file's counts serve only if they repeat it.
import type {Exposure} from '../camera/exposure';
import {CALIBRATION as TYPICAL_CALIBRATION} from '../camera/simulated/sensor';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Calibration, Counts} from '../radiometric/equations';
import {
  blackBodySignal,
  COUNT_SATURATED,
  ZERO_C_IN_K,
} from '../radiometric/equations';
import {readWhatIsSound} from '../radiometric/radiometricJpeg';
import {turnCounts} from '../radiometric/turnCounts';
import type {Grid} from '../thermal/grid';
import {CODE_COLD, CODE_OVERFLOW, toCelsius, toCode} from '../thermal/grid';
import type {Analyse} from './analyse';
import {capturedConversion} from './capturedConversion';
import {choicesOf} from './rendition';

const codeOf = (kelvin: number) => toCode(kelvin - ZERO_C_IN_K);

/**
 * The grid's codes stand in for counts. Cameras differ little in what a change
 * of radiometry does, so without the file's calibration a typical one gives ≈.
 */
const exposureOfGrid = (
  image: ThermalImage,
  {codes, ...size}: Grid,
  known: Calibration | undefined,
  photoJpeg: Uint8Array | null,
): Exposure => {
  const calibration = known ?? TYPICAL_CALIBRATION;
  // A number on a clip limit was cut off there, and tells nothing more.
  const cutOff = new Map([
    [codeOf(calibration.clipBottomK), -Infinity],
    [codeOf(calibration.clipTopK), Infinity],
  ]);
  return {
    model: image.cameraModel,
    serial: image.cameraSerial,
    counts: {...size, values: codes},
    calibration,
    photoJpeg,
    conversionFor: radiometry => {
      const {shift, ...asCaptured} = capturedConversion(
        image,
        calibration,
        radiometry,
      );
      return shift
        ? {
            ...asCaptured,
            roughCalibration: asCaptured.roughCalibration || !known,
            celsiusOf: code => cutOff.get(code) ?? shift(toCelsius(code)),
          }
        : {...asCaptured, celsiusOf: toCelsius};
    },
  };
};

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
    codeOf(exposure.calibration.rangeBottomK),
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
const isSameGrid = ({codes}: Grid, {codes: others}: Grid): boolean => {
  for (let i = 0, end = +codes.length; i < end; i += 1) {
    const gap = codes[i] - others[i];
    if (gap > 1 || gap < -1) {
      return false;
    }
  }
  return true;
};

/**
 * The file's counts are finer than the grid, and still hold the pixels that the
 * radiometry at the shutter left without a figure.
 */
export const keptExposure = (
  image: ThermalImage,
  kept: Grid,
  file: Uint8Array | null,
  photoJpeg: Uint8Array | null,
  analyse: Analyse,
): Exposure => {
  const {calibration, counts} = file ? readWhatIsSound(file) : {};
  const ofGrid = exposureOfGrid(image, kept, calibration, photoJpeg);
  const {fileTurns, coldFraction, overflowedFraction} = image.gridNotes;
  const upright = counts && turnCounts(counts, fileTurns);
  if (
    !calibration ||
    upright?.width !== kept.width ||
    upright.height !== kept.height
  ) {
    return ofGrid;
  }
  const ofFile: Exposure = {
    ...ofGrid,
    counts:
      coldFraction + overflowedFraction > 0
        ? withoutUnmeasured(upright, kept, calibration)
        : upright,
    conversionFor: radiometry =>
      capturedConversion(image, calibration, radiometry),
  };
  const choices = choicesOf(capturedRendition(image));
  const ifItAgrees = (exposure: Exposure) =>
    isSameGrid(analyse(exposure, choices).frame.grid, kept) ? exposure : null;
  return ifItAgrees(ofFile) ?? ifItAgrees(cutOffLike(kept, ofFile)) ?? ofGrid;
};
