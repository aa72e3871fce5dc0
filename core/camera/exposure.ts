import {convertCounts, equationsFor} from '../radiometric/equations';
import type {Thermogram} from '../radiometric/radiometricJpeg';
import {writeRadiometricJpeg} from '../radiometric/radiometricJpeg';
import {measure} from '../thermal/measure';
import type {Radiometry} from '../thermal/radiometry';
import type {CameraStatus, Frame, GrabbedFrame} from './camera';

/** What a sensor saw, before any radiometry is applied. */
export interface Exposure extends Omit<Thermogram, 'radiometry'> {
  roughCalibration?: boolean;
}

/** Some cameras leave a name empty, or write a lone asterisk. */
const named = (text: string): string => text.trim().replace(/^\*$/, '');

export const identityOf = ({
  model,
  serial,
}: Exposure): Pick<CameraStatus, 'model' | 'serial'> => ({
  model: named(model) || 'Unknown camera',
  serial: named(serial),
});

/** What a camera's SDK would make of an exposure. */
export const frameOf = (
  {counts, calibration, photoJpeg, roughCalibration = false}: Exposure,
  radiometry: Radiometry,
): Frame => {
  const equations = equationsFor(calibration, radiometry);
  const {tally, ...grid} = convertCounts(counts, equations);
  return {
    grid,
    photoJpeg,
    photoAvailable: photoJpeg !== null,
    radiometry,
    roughCalibration,
    ...measure(grid, tally),
  };
};

/** An exposure as a frame to capture, with a radiometric file that the app writes. */
export const grabExposure = (
  exposure: Exposure,
  radiometry: Radiometry,
): GrabbedFrame => {
  const takenAt = new Date();
  return {
    ...frameOf(exposure, radiometry),
    ...identityOf(exposure),
    lastNucAt: null,
    radiometricJpeg: preview =>
      writeRadiometricJpeg({...exposure, radiometry}, preview(), takenAt),
  };
};
