import type {PlaceFields} from '../thermal/markers';
import type {ImageMode} from '../thermal/modes';
import type {PaletteName} from '../thermal/palettes';
import type {Radiometry} from '../thermal/radiometry';
import type {Readings} from '../thermal/readings';
import type {ScaleMode} from '../thermal/scale';

/** The part of an image that the user may edit. */
export interface Annotation {
  notes: string;
  tags: string[];
}

export interface ThermalImage
  extends Readings, PlaceFields, Radiometry, Annotation {
  id: string;
  projectId: string;
  /** ISO time with the UTC offset of the place of capture. */
  capturedAt: string;
  mode: ImageMode;
  palette: PaletteName;
  scaleMode: ScaleMode;
  scaleLowC: number;
  scaleHighC: number;
  gridWidth: number;
  gridHeight: number;
  cameraModel: string;
  cameraSerial: string;
  nucAtCapture: string | null;
  lat: number | null;
  lon: number | null;
  gpsAccuracyM: number | null;
  /** Relative to the app's folder, or in project.json to the ZIP's root. */
  radiometricPath: string;
  thermalPngPath: string;
  visualJpgPath: string | null;
}

export const SIMULATED_MODEL = 'Simulated';

/** Its temperatures were made up by the simulated camera. */
export const isSimulated = ({cameraModel}: ThermalImage): boolean =>
  cameraModel === SIMULATED_MODEL;

/** An image with its place in its project's capture order, from 1. */
export interface NumberedImage extends ThermalImage {
  number: number;
}

export interface DamagedImage {
  id: string;
  number: number;
  /** For the user: "its thermal picture is missing". */
  problem: string;
}
