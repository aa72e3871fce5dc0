import inRange from 'lodash-es/inRange';
import {checked} from '../model/checked';
import type {ThermalImage} from '../model/image';
import type {Fix} from '../model/location';
import {timestamp} from '../model/stamps';
import {toPlaceFields} from '../thermal/markers';
import type {TemperatureRange} from '../thermal/scale';
import {fixedScaleSchema} from '../thermal/scale';
import {createAnalyser} from './analyse';
import type {CaptureRequest} from './workspace';

/** As much of a fix as makes sense: a bad one never costs the image. */
const positionOf = (fix: Fix | null) =>
  fix && Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180
    ? {
        lat: fix.lat,
        lon: fix.lon,
        gpsAccuracyM: inRange(fix.accuracyM ?? NaN, Infinity)
          ? fix.accuracyM
          : null,
      }
    : {lat: null, lon: null, gpsAccuracyM: null};

/** The record of an image taken now. All its figures come from the one frame. */
export const imageFromFrame = (
  {projectId, frame, choices, fix}: CaptureRequest,
  range: TemperatureRange,
  {id, folder}: {id: string; folder: string},
): ThermalImage => {
  if (choices.scale.mode === 'fix') {
    checked(fixedScaleSchema(range, 'C'), choices.scale);
  }
  const {readings, places, style, scaleMode} = createAnalyser(range)(
    frame,
    choices,
  );
  return {
    id,
    projectId,
    capturedAt: timestamp(),
    mode: style.mode,
    palette: style.palette,
    scaleMode,
    scaleLowC: style.scale.lowC,
    scaleHighC: style.scale.highC,
    ...readings,
    ...toPlaceFields(places),
    gridWidth: frame.grid.width,
    gridHeight: frame.grid.height,
    ...frame.radiometry,
    cameraModel: frame.model,
    cameraSerial: frame.serial,
    nucAtCapture: frame.lastNucAt,
    ...positionOf(fix),
    notes: '',
    tags: [],
    radiometricPath: `${folder}/radiometric.jpg`,
    thermalPngPath: `${folder}/thermal.png`,
    visualJpgPath: frame.photoJpeg && `${folder}/visual.jpg`,
  };
};
