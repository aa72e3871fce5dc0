import {checked} from '../model/checked';
import {timestamp} from '../model/stamps';
import {toReadings} from '../thermal/readings';
import type {TemperatureRange} from '../thermal/scale';
import {fixedScaleSchema, scaleFor} from '../thermal/scale';
import type {ThermalImage} from '../model/image';
import {imageSchema, positionSchema} from '../model/imageSchema';
import type {Fix} from '../model/location';
import type {CaptureRequest} from './workspace';

const NO_POSITION = {lat: null, lon: null, gpsAccuracyM: null};

/** As much of a fix as makes sense: a bad one never costs the image. */
const positionOf = (fix: Fix | null) =>
  (fix &&
    [fix.accuracyM, null]
      .map(gpsAccuracyM => ({lat: fix.lat, lon: fix.lon, gpsAccuracyM}))
      .find(position => positionSchema.isValidSync(position))) ??
  NO_POSITION;

/** The record of an image taken now. All its figures come from the one frame. */
export const imageFromFrame = (
  {projectId, frame, mode, palette, scale, fix}: CaptureRequest,
  range: TemperatureRange,
  {id, folder}: {id: string; folder: string},
): ThermalImage => {
  if (scale.mode === 'fix') {
    checked(fixedScaleSchema(range, 'C'), scale);
  }
  const {lowC, highC} = scaleFor(scale, frame, range);
  return checked(imageSchema, {
    id,
    projectId,
    capturedAt: timestamp(),
    mode: frame.photoJpeg ? mode : 'thermal',
    palette,
    scaleMode: scale.mode,
    scaleLowC: lowC,
    scaleHighC: highC,
    ...toReadings(frame, range),
    spotX: frame.spot.x,
    spotY: frame.spot.y,
    minX: frame.coldest.x,
    minY: frame.coldest.y,
    maxX: frame.hottest.x,
    maxY: frame.hottest.y,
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
  } satisfies ThermalImage);
};
