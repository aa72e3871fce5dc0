// What a camera's SDK saves need not be what it measured, so such an image is
// measured again from the grid that was kept at the shutter.
import type {Exposure} from '../camera/exposure';
import {CALIBRATION as TYPICAL_CALIBRATION} from '../camera/simulated/sensor';
import type {ThermalImage} from '../model/image';
import {capturedRendition} from '../model/image';
import type {Calibration} from '../radiometric/equations';
import {ZERO_C_IN_K} from '../radiometric/equations';
import {readCalibration, readThermalData} from '../radiometric/radiometricJpeg';
import {unlessRefused} from '../radiometric/refusal';
import type {Grid} from '../thermal/grid';
import {toCelsius, toCode} from '../thermal/grid';
import {tally} from '../thermal/tally';
import type {Analyse} from './analyse';
import {capturedConversion, exposureOfFile} from './capturedConversion';
import {mayBeCutOff, recoverCutOff} from './recoverCutOff';
import {choicesOf} from './rendition';

/** An extreme that lies on one of the camera's limits was cut off there, and tells nothing more. */
const cutOffCodes = (grid: Grid, calibration: Calibration) => {
  const {clipBottomK, rangeBottomK, rangeTopK, clipTopK} = calibration;
  const {coldest, hottest} = tally(grid.codes);
  const cutOff = (pixel: number, limitsK: number[], celsius: number) =>
    limitsK
      .map(kelvin => [toCode(kelvin - ZERO_C_IN_K), celsius] as const)
      .filter(([code]) => code === grid.codes[pixel]);
  return new Map([
    ...cutOff(coldest, [clipBottomK, rangeBottomK], -Infinity),
    ...cutOff(hottest, [clipTopK, rangeTopK], Infinity),
  ]);
};

/**
 * The grid's codes stand in for counts. Cameras differ little in what a change
 * of radiometry does, so without the file's calibration a typical one gives ≈.
 */
const exposureOfGrid = (
  image: ThermalImage,
  grid: Grid,
  known: Calibration | null,
  photoJpeg: Uint8Array | null,
): Exposure => {
  const calibration = known ?? TYPICAL_CALIBRATION;
  const cutOff = cutOffCodes(grid, calibration);
  return {
    model: image.cameraModel,
    serial: image.cameraSerial,
    counts: {...grid, values: grid.codes},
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

/** The file's counts are read only where the grid may lack something. */
export const keptExposure = (
  image: ThermalImage,
  kept: Grid,
  file: Uint8Array | null,
  photoJpeg: Uint8Array | null,
  analyse: Analyse,
): Exposure => {
  const choices = choicesOf(capturedRendition(image));
  const measure = (exposure: Exposure) => analyse(exposure, choices).frame;
  const calibration = file && unlessRefused(() => readCalibration(file));
  const ofGrid = exposureOfGrid(image, kept, calibration, photoJpeg);
  if (!file || !mayBeCutOff(measure(ofGrid))) {
    return ofGrid;
  }
  const inFile = unlessRefused(() =>
    exposureOfFile(image, {...readThermalData(file), photoJpeg}),
  );
  return (inFile && recoverCutOff(kept, inFile, measure)) ?? ofGrid;
};
