import type {Equations} from '../radiometric/equations';
import {convertCounts, equationsFor} from '../radiometric/equations';
import type {Thermogram} from '../radiometric/radiometricJpeg';
import {writeRadiometricJpeg} from '../radiometric/radiometricJpeg';
import {measure} from '../thermal/measure';
import type {Radiometry} from '../thermal/radiometry';
import type {Doubts} from '../thermal/readings';
import type {CameraStatus, Frame, GrabbedFrame} from './camera';

/** How counts read under some radiometry. */
export interface Conversion extends Pick<Equations, 'celsiusOf'>, Doubts {}

/** What a sensor saw, before any radiometry is applied. */
export interface Exposure extends Omit<Thermogram, 'radiometry'> {
  /** Without it, the counts follow the calibration's equations, and are exact. */
  conversionFor?(radiometry: Radiometry): Conversion;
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
  {counts, calibration, photoJpeg, conversionFor}: Exposure,
  radiometry: Radiometry,
): Frame => {
  const conversion: Conversion = conversionFor?.(radiometry) ?? {
    ...equationsFor(calibration, radiometry),
    roughCalibration: false,
  };
  const {tally, ...grid} = convertCounts(counts, conversion);
  return {
    grid,
    photoJpeg,
    photoAvailable: photoJpeg !== null,
    radiometry,
    roughCalibration: conversion.roughCalibration,
    exactRange: conversion.exactRange,
    ...measure(grid, tally),
  };
};

/** An exposure as a frame to keep, with a radiometric file of our own writing. */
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
