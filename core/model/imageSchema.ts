import {boolean, number, object, string} from 'yup';
import type {ObjectSchema, Schema} from 'yup';
import {IMAGE_MODES} from '../thermal/modes';
import {PALETTE_NAMES} from '../thermal/palettes';
import {radiometrySchema} from '../thermal/radiometry';
import {annotationSchema} from './annotationSchema';
import type {ThermalImage} from './image';

const between = (min: number, max: number) =>
  number().min(min).max(max).required();

const finite = between(-Number.MAX_VALUE, Number.MAX_VALUE);
const share = between(0, 1);
const pixels = finite.integer().min(1);
const text = string().required();

const perReading = <Value extends Schema>(value: Value) =>
  object({min: value, max: value, avg: value, spot: value});

export const positionSchema: ObjectSchema<
  Pick<ThermalImage, 'lat' | 'lon' | 'gpsAccuracyM'>
> = object({
  lat: between(-90, 90).nullable(),
  lon: between(-180, 180).nullable(),
  gpsAccuracyM: finite.min(0).nullable(),
});

/** Guards storage, where SQLite would silently turn NaN into "out of range". */
export const imageSchema: ObjectSchema<ThermalImage> = object({
  id: text,
  projectId: text,
  capturedAt: text,
  mode: text.oneOf(IMAGE_MODES),
  palette: text.oneOf(PALETTE_NAMES),
  scaleMode: text.oneOf(['auto', 'fix'] as const),
  scaleLowC: finite,
  scaleHighC: finite,
  minC: finite.nullable(),
  maxC: finite.nullable(),
  avgC: finite.nullable(),
  spotC: finite.nullable(),
  rangeStates: perReading(text.oneOf(['below', 'in', 'above'] as const)),
  outOfRange: boolean().required(),
  approximate: perReading(boolean().required()),
  rangeLowC: finite,
  rangeHighC: finite,
  spotX: share,
  spotY: share,
  minX: share,
  minY: share,
  maxX: share,
  maxY: share,
  gridWidth: pixels,
  gridHeight: pixels,
  cameraModel: string().defined(),
  cameraSerial: string().defined(),
  nucAtCapture: text.nullable(),
  radiometricPath: text,
  thermalPngPath: text,
  visualJpgPath: text.nullable(),
})
  .concat(positionSchema)
  .concat(radiometrySchema())
  .concat(annotationSchema);
