import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import type {Conversion, Exposure} from '../camera/exposure';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Calibration} from '../radiometric/equations';
import {equationsFor} from '../radiometric/equations';
import {turnCounts} from '../radiometric/turnCounts';
import type {Radiometry} from '../thermal/radiometry';
import {radiometryOf} from '../thermal/radiometry';

interface CapturedConversion extends Conversion {
  /** What a temperature of the capture becomes. Null where the radiometry is the same. */
  shift: ((celsius: number) => number) | null;
}

/** A stored image's counts under some radiometry, trusted as far as they were at the shutter. */
export const capturedConversion = (
  image: ThermalImage,
  calibration: Calibration,
  radiometry: Radiometry,
): CapturedConversion => {
  const captured = capturedRendition(image);
  const {roughCalibration = captured.approximate.max!, exactRange = {}} =
    image.gridNotes.stream ?? {};
  const {countFor} = equationsFor(calibration, radiometryOf(captured));
  const {celsiusOf} = equationsFor(calibration, radiometry);
  const shift = (celsius: number) => celsiusOf(countFor(celsius));
  return {
    celsiusOf,
    shift: isEqual(radiometry, radiometryOf(captured)) ? null : shift,
    roughCalibration,
    exactRange: mapValues(exactRange, shift),
  };
};

/** What a stored image's file holds, turned as its grid was. */
export const exposureOfFile = (
  image: ThermalImage,
  inFile: Exposure,
): Exposure => ({
  ...inFile,
  counts: turnCounts(inFile.counts, image.gridNotes.fileTurns),
  conversionFor: radiometry =>
    capturedConversion(image, inFile.calibration, radiometry),
});
