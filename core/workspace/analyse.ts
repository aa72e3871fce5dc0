import memoizeOne from 'memoize-one';
import type {Frame} from '../camera/camera';
import {measured} from '../camera/camera';
import type {Exposure} from '../camera/exposure';
import {frameOf} from '../camera/exposure';
import type {Choices} from '../thermal/choices';
import type {Places} from '../thermal/markers';
import type {PictureStyle} from '../thermal/painter';
import type {Radiometry} from '../thermal/radiometry';
import type {Readings} from '../thermal/readings';
import {toReadings} from '../thermal/readings';
import type {ScaleMode, TemperatureRange} from '../thermal/scale';
import {scaleFor} from '../thermal/scale';

/**
 * A camera's frame comes with its radiometry applied. An exposure, as a file
 * holds one, takes the radiometry that is chosen.
 */
export type Source = Frame | Exposure;

/** A frame's readings, and how its picture is drawn. */
export interface Analysis {
  frame: Frame;
  readings: Readings;
  places: Places;
  style: PictureStyle;
  scaleMode: ScaleMode;
}

export type Analyse = (source: Source, choices: Choices) => Analysis;

/**
 * The one way from a source and the user's choices to readings and a picture.
 * The function repeats only the steps whose input has changed since its last call.
 */
export const createAnalyser = (range: TemperatureRange): Analyse => {
  const frameUnder = memoizeOne((exposure: Exposure, radiometry: Radiometry) =>
    measured(frameOf(exposure, radiometry)),
  );
  const scaleOf = memoizeOne(scaleFor);

  return (source, {radiometry, points, scale, palette, mode}) => {
    const frame = 'grid' in source ? source : frameUnder(source, radiometry);
    return {
      frame,
      readings: toReadings(frame, points, range),
      places: {min: frame.coldest, max: frame.hottest, ...points},
      style: {
        mode: frame.photoJpeg ? mode : 'thermal',
        palette,
        scale: scaleOf(scale, frame, range),
      },
      scaleMode: scale.mode,
    };
  };
};
