import type {Frame} from '../camera/camera';
import type {Exposure} from '../camera/exposure';
import {AppError} from '../errors';
import type {GridNotes, Rendition, ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Counts} from '../radiometric/equations';
import {COUNT_SATURATED} from '../radiometric/equations';
import {findingsOf} from '../thermal/findings';
import {celsiusAt} from '../thermal/grid';
import {placesOf, pointsOf} from '../thermal/markers';
import type {PointName} from '../thermal/points';
import type {ReadingName} from '../thermal/readings';
import {
  nearestFigure,
  READING_LABELS,
  READING_NAMES,
} from '../thermal/readings';
import type {Analyse} from './analyse';
import {exposureOfFile} from './capturedConversion';
import {choicesOf} from './rendition';

/** How far a file's readings may lie from those that the camera gave. */
const TOLERANCE_C = 0.2;

export const cannotAdjust = (why: string): AppError =>
  new AppError(
    'not_adjustable',
    `This image cannot be measured again: ${why}.`,
  );

/**
 * An SDK reports a pixel as beyond its sensor's range, yet its file may hold an
 * ordinary count there. As many of the most extreme counts are taken to the end.
 */
const clipAsCaptured = (
  counts: Counts,
  notes: GridNotes,
  frame: Frame,
): Counts => {
  const {length} = counts.values;
  const cold = notes.coldFraction > frame.coldFraction ? notes.coldFraction : 0;
  const overflowed =
    notes.overflowedFraction > frame.overflowedFraction
      ? notes.overflowedFraction
      : 0;
  if (cold === 0 && overflowed === 0) {
    return counts;
  }
  const sorted = counts.values.slice().sort();
  const pixelsIn = (fraction: number) =>
    Math.max(Math.round(fraction * length), 1);
  const floor = cold ? sorted[pixelsIn(cold) - 1] : 0;
  const ceiling = overflowed
    ? sorted[length - pixelsIn(overflowed)]
    : COUNT_SATURATED;
  const values = counts.values.map(count => {
    if (count >= ceiling) {
      return COUNT_SATURATED;
    }
    return count <= floor ? 0 : count;
  });
  return {...counts, values};
};

const agrees = (
  captured: Rendition,
  name: ReadingName,
  celsius: number,
): boolean => {
  const gap = celsius - nearestFigure(captured, name);
  const state = captured.rangeStates[name];
  return (
    (state === 'below' || gap >= -TOLERANCE_C) &&
    (state === 'above' || gap <= TOLERANCE_C)
  );
};

/** Each reading is checked at its place too, which shows a file that lies turned. */
const assertSameReadings = (image: ThermalImage, frame: Frame): void => {
  const captured = capturedRendition(image);
  const {gridWidth, gridHeight, approximate} = captured;
  if (
    Math.abs(frame.grid.width / frame.grid.height - gridWidth / gridHeight) >
    0.02
  ) {
    throw cannotAdjust(
      'its radiometric file has another shape than its picture',
    );
  }
  const findings = findingsOf(frame, pointsOf(captured));
  const wrong = READING_NAMES.find(name => {
    const found = findings[name];
    const isAverage =
      name === 'avg' ||
      captured[`${name as PointName}Box`]?.reads === 'average';
    const place = !isAverage && placesOf(captured)[name];
    return (
      (found && !agrees(captured, name, found.celsius)) ||
      (place && !agrees(captured, name, celsiusAt(frame.grid, place)))
    );
  });
  if (wrong) {
    throw cannotAdjust(
      `its radiometric file does not give the ${READING_LABELS[wrong]} that the camera showed`,
    );
  }
  // Database 1 kept no more of unmeasured pixels than this mark.
  if (
    !image.gridNotes.stream &&
    approximate.avg &&
    !approximate.max &&
    !frame.partialAverage
  ) {
    throw cannotAdjust(
      'its radiometric file does not show which pixels the camera could not measure',
    );
  }
};

/**
 * The exposure of an image that has no kept grid. Its file may still come from
 * a camera's SDK, so it must first give the readings that were stored.
 * `analyse` keeps the grid of that check for the first picture.
 */
export const trustedExposure = (
  image: ThermalImage,
  inFile: Exposure,
  analyse: Analyse,
): Exposure => {
  const choices = choicesOf(capturedRendition(image));
  const frameFrom = (exposure: Exposure) => analyse(exposure, choices).frame;
  const upright = exposureOfFile(image, inFile);
  const frame = frameFrom(upright);
  const counts = clipAsCaptured(upright.counts, image.gridNotes, frame);
  const exposure = counts === upright.counts ? upright : {...upright, counts};
  assertSameReadings(image, frameFrom(exposure));
  return exposure;
};
