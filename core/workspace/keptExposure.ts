// What a camera's SDK saves need not be what it measured, so such an image is
// measured again from the grid that was kept at the shutter.
import isEqual from 'lodash-es/isEqual';
import once from 'lodash-es/once';
import type {Frame} from '../camera/camera';
import {measured} from '../camera/camera';
import {CALIBRATION} from '../camera/simulated/sensor';
import {AppError} from '../errors';
import {orientFile} from '../export/fileOrientation';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {convertCounts, equationsFor} from '../radiometric/equations';
import {readCalibration} from '../radiometric/radiometricJpeg';
import {unlessRefused} from '../radiometric/refusal';
import type {Grid} from '../thermal/grid';
import {toCelsius, toCode} from '../thermal/grid';
import {measure} from '../thermal/measure';
import type {Radiometry} from '../thermal/radiometry';
import {radiometryOf} from '../thermal/radiometry';
import {fillCutOff, gridEndsOf, holdsCutOff, mayUncover} from './cutOff';

export interface KeptExposure {
  photoJpeg: Uint8Array | null;
  /** Why the image cannot be measured under these values. Null if it can. */
  refusalOf(radiometry: Radiometry): string | null;
  /** Throws that refusal. */
  frameFor(radiometry: Radiometry): Frame;
}

const CUT_OFF_REFUSAL =
  'These values need pixels that were out of range at capture, and the radiometric file cannot give them.';

/** A change that magnifies the grid's 1/64 °C steps more than this shows them in the tenths. */
const MAX_EXACT_MAGNIFICATION = 10;

/** Cameras differ little in what a change of radiometry does, but some stop at 120 °C. */
const TYPICAL_CALIBRATION = {...CALIBRATION, rangeTopK: 393.15};

export const keptExposure = (
  image: ThermalImage,
  kept: Grid,
  file: Uint8Array | null,
  photoJpeg: Uint8Array | null,
): KeptExposure => {
  const doubts = image.gridNotes.stream!;
  const captured = radiometryOf(capturedRendition(image));
  const ownCalibration = file && unlessRefused(() => readCalibration(file));
  const calibration = ownCalibration ?? TYPICAL_CALIBRATION;
  const before = equationsFor(calibration, captured);
  const ends = gridEndsOf(kept, calibration);
  // Decoding is slow, and only cut-off pixels need it.
  const fileCounts = once(
    () => file && orientFile(image, file, kept)?.countsOnGrid(),
  );

  const refusalOf = (radiometry: Radiometry) => {
    const after = equationsFor(calibration, radiometry);
    const canMeasure = ends
      .filter(end => mayUncover(end, before, after))
      .every(end => fileCounts() && holdsCutOff(fileCounts()!, end, before));
    return canMeasure ? null : CUT_OFF_REFUSAL;
  };

  const frameFor = (radiometry: Radiometry) => {
    const frame = {photoJpeg, photoAvailable: photoJpeg !== null, radiometry};
    if (isEqual(radiometry, captured)) {
      return measured({...frame, ...doubts, grid: kept});
    }
    if (refusalOf(radiometry)) {
      throw new AppError('not_adjustable', CUT_OFF_REFUSAL);
    }
    const after = equationsFor(calibration, radiometry);
    const shift = (celsius: number) =>
      after.celsiusOf(before.countFor(celsius));
    const {codes, tally} = convertCounts(
      {...kept, values: kept.codes},
      {celsiusOf: code => shift(toCelsius(code))},
    );
    const uncovered = ends.filter(end => mayUncover(end, before, after));
    const inFile = once(() => convertCounts(fileCounts()!, after));
    const [lowC, highC] = ends.map(end => {
      if (!uncovered.includes(end)) {
        return toCelsius(end.noFigure);
      }
      const inner = toCode(shift(toCelsius(end.inner)));
      fillCutOff(codes, kept, inFile(), end, inner);
      return toCelsius(inner);
    });
    const exact = doubts.exactRange;
    const exactLowC = exact.lowC === undefined ? -Infinity : shift(exact.lowC);
    const exactHighC =
      exact.highC === undefined ? Infinity : shift(exact.highC);
    const grid = {...kept, codes};
    return {
      ...frame,
      grid,
      ...measure(grid, uncovered.length > 0 ? undefined : tally),
      roughCalibration:
        doubts.roughCalibration ||
        !ownCalibration ||
        before.gain / after.gain > MAX_EXACT_MAGNIFICATION,
      // A fresh capture might cut off what the change has pushed past the grid's ends.
      exactRange: {
        lowC: Math.max(exactLowC, toCelsius(ends[0].inner)),
        highC: Math.min(exactHighC, toCelsius(ends[1].inner)),
      },
      measuredRange: {lowC, highC},
    };
  };

  return {photoJpeg, refusalOf, frameFor};
};
