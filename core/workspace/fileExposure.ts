import isEqual from 'lodash-es/isEqual';
import type {Exposure} from '../camera/exposure';
import {choicesOf} from '../model/adjustments';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import {figuresOf} from '../thermal/figures';
import {findingsOf} from '../thermal/findings';
import {celsiusAt} from '../thermal/grid';
import {placesOf} from '../thermal/markers';
import {toReadings} from '../thermal/readings';
import type {Analyse} from './analyse';

/**
 * The exposure of an image for which no grid was kept. Null unless its file
 * gives the captured figures at their places: a file that the app wrote always
 * does, but one that FLIR's SDK wrote before version 1.2.0 need not.
 */
export const fileExposure = (
  image: ThermalImage,
  inFile: Exposure,
  analyse: Analyse,
): Exposure | null => {
  const captured = capturedRendition(image);
  const exposure = {...inFile, roughCalibration: captured.approximate.max};
  const {frame, points} = analyse(exposure, choicesOf(captured));
  const readings = toReadings(findingsOf(frame, points), frame, {
    lowC: captured.rangeLowC,
    highC: captured.rangeHighC,
  });
  const {min, max} = placesOf(captured);
  const isSame =
    frame.grid.width === captured.gridWidth &&
    frame.grid.height === captured.gridHeight &&
    celsiusAt(frame.grid, min!) === frame.minC &&
    celsiusAt(frame.grid, max!) === frame.maxC &&
    isEqual(figuresOf(readings, 'C'), figuresOf(captured, 'C'));
  return isSame ? exposure : null;
};
