import type {Size} from '../thermal/grid';
import type {PlaceFields} from '../thermal/markers';
import type {Measurement} from '../thermal/measure';
import type {ImageMode} from '../thermal/modes';
import type {PaletteName} from '../thermal/palettes';
import type {Radiometry} from '../thermal/radiometry';
import type {Doubts, Readings} from '../thermal/readings';
import type {ScaleMode} from '../thermal/scale';
import type {ScaleStops} from '../thermal/stops';

/** The part of an image that the user writes. */
export interface Annotation {
  notes: string;
  tags: string[];
}

/** An image as it is measured and drawn: all that an adjustment changes. */
export interface Rendition extends Readings, PlaceFields, Radiometry {
  mode: ImageMode;
  palette: PaletteName;
  scaleMode: ScaleMode;
  scaleLowC: number;
  scaleHighC: number;
  scaleStopsC: ScaleStops;
  gridWidth: number;
  gridHeight: number;
  /** Clockwise, from the picture as it was captured. */
  quarterTurns: number;
  /** Relative to the app's folder. */
  thermalPngPath: string;
  visualJpgPath: string | null;
}

/** What the camera knew of its grid, and its radiometric file may not tell. */
export interface GridNotes extends Pick<
  Measurement,
  'coldFraction' | 'overflowedFraction'
> {
  /** Clockwise quarter turns from the picture in the file to the captured grid. */
  fileTurns: number;
  /** Only where the camera's SDK made the file, and the grid was kept beside it. */
  stream?: Required<Omit<Doubts, 'measuredRange'>>;
}

export interface ThermalImage extends Rendition, Annotation {
  id: string;
  projectId: string;
  /** Given in capture order, from 1. It never changes, and is never given again. */
  number: number;
  /** ISO time with the UTC offset of the place of capture. */
  capturedAt: string;
  cameraModel: string;
  cameraSerial: string;
  nucAtCapture: string | null;
  lat: number | null;
  lon: number | null;
  gpsAccuracyM: number | null;
  /** The evidence, which is never rewritten. */
  radiometricPath: string;
  gridNotes: GridNotes;
  /** Null while the image is measured and drawn as it was captured. */
  adjustedAt: string | null;
  /** The rendition at the shutter. Null while the image still has those pictures. */
  asCaptured: Rendition | null;
}

export type NewImage = Omit<ThermalImage, 'number'>;

/** The fields that name an image's files. */
export const PATH_FIELDS = [
  'radiometricPath',
  'thermalPngPath',
  'visualJpgPath',
] as const;
export type PathField = (typeof PATH_FIELDS)[number];

/** What is left of an image whose record is damaged. */
export type UnreadableImage = Pick<ThermalImage, 'id' | 'number'> &
  Partial<Pick<ThermalImage, PathField | 'notes'>>;

export const capturedRendition = (image: ThermalImage): Rendition =>
  image.asCaptured ?? image;

export const gridSizeOf = ({
  gridWidth,
  gridHeight,
}: Pick<Rendition, 'gridWidth' | 'gridHeight'>): Size => ({
  width: gridWidth,
  height: gridHeight,
});

/** The picture that was on the screen when the image was saved. */
export const shownPath = ({
  mode,
  thermalPngPath,
  visualJpgPath,
}: Rendition): string => (mode === 'visual' && visualJpgPath) || thermalPngPath;

export const SIMULATED_MODEL = 'Simulated';

/** Its temperatures were made up by the simulated camera. */
export const isSimulated = ({
  cameraModel,
}: Pick<ThermalImage, 'cameraModel'>): boolean =>
  cameraModel === SIMULATED_MODEL;
