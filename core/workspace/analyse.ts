import isEqual from 'lodash-es/isEqual';
import memoizeOne from 'memoize-one';
import type {Frame} from '../camera/camera';
import type {Exposure} from '../camera/exposure';
import {frameOf} from '../camera/exposure';
import {turnCounts} from '../radiometric/turnCounts';
import type {Choices} from '../thermal/choices';
import type {Places} from '../thermal/markers';
import type {PictureStyle, SkiaKit} from '../thermal/painter';
import type {TemperatureRange} from '../thermal/range';
import type {Readings} from '../thermal/readings';
import {toReadings} from '../thermal/readings';
import {scaleFor} from '../thermal/scale';
import {turnJpeg} from '../thermal/turns';

/**
 * A camera's frame comes upright, with its radiometry applied. An exposure, as
 * a file holds one, takes the radiometry and the turn that are chosen.
 */
export type Source = Frame | Exposure;

/** A frame's readings, and how its picture is drawn. */
export interface Analysis {
  frame: Frame;
  readings: Readings;
  places: Places;
  style: PictureStyle;
}

export type Analyse = (source: Source, choices: Choices) => Analysis;

/**
 * The one way from a source and the user's choices to readings and a picture.
 * The function repeats only the steps whose input has changed since its last call.
 */
export const createAnalyser = (
  skia: SkiaKit,
  range: TemperatureRange,
): Analyse => {
  const turn = memoizeOne(
    (exposure: Exposure, quarterTurns: number): Exposure => ({
      ...exposure,
      counts: turnCounts(exposure.counts, quarterTurns),
      photoJpeg:
        exposure.photoJpeg && turnJpeg(skia, exposure.photoJpeg, quarterTurns),
    }),
  );
  const convert = memoizeOne(
    frameOf,
    (next, last) => next[0] === last[0] && isEqual(next[1], last[1]),
  );
  const stopsFor = memoizeOne(scaleFor);

  return (source, {radiometry, points, scale, palette, mode, quarterTurns}) => {
    const frame =
      'grid' in source
        ? source
        : convert(turn(source, quarterTurns), radiometry);
    return {
      frame,
      readings: toReadings(frame, points, range),
      places: {min: frame.coldest, max: frame.hottest, ...points},
      style: {
        mode: frame.photoJpeg ? mode : 'thermal',
        palette,
        stopsC: stopsFor(scale, frame, range),
      },
    };
  };
};
