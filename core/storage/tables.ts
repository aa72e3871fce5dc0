import mapValues from 'lodash-es/mapValues';
import type {ExportRecord} from '../model/exportRecord';
import type {GridNotes, Rendition, ThermalImage} from '../model/image';
import type {Project} from '../model/project';
import {INSPECTION_TYPES, TEXT_FIELDS} from '../model/project';
import {fieldsFor} from '../thermal/fieldsFor';
import {MARKER_NAMES} from '../thermal/markers';
import {IMAGE_MODES} from '../thermal/modes';
import {PALETTE_NAMES} from '../thermal/palettes';
import type {Box} from '../thermal/points';
import {BOX_READS, POINT_NAMES} from '../thermal/points';
import type {Radiometry} from '../thermal/radiometry';
import {RADIOMETRY_QUANTITIES} from '../thermal/radiometry';
import {READING_NAMES} from '../thermal/readings';
import type {Columns} from './columns';
import {
  between,
  BOOLEAN,
  FRACTION,
  json,
  listOf,
  MOMENT,
  NUMBER,
  oneOf,
  optional,
  orNull,
  recordOf,
  someOf,
  TEXT,
  TURNS,
} from './columns';
import type {StoredFile} from './files';
import {Table} from './table';

const TAGS = json(listOf(TEXT));

const RADIOMETRY: Columns<Radiometry> = mapValues(
  RADIOMETRY_QUANTITIES,
  ({min, max}) => between(min, max),
);

export const PROJECTS = new Table<Project>('projects', {
  id: TEXT,
  status: oneOf(['active', 'archived'] as const),
  name: TEXT,
  ...fieldsFor(TEXT_FIELDS, '', () => TEXT),
  inspectionType: oneOf(INSPECTION_TYPES),
  inspectionDate: MOMENT,
  defaultRadiometry: json(recordOf(RADIOMETRY)),
  liveRadiometry: json(orNull(recordOf(RADIOMETRY))),
  tags: TAGS,
  createdAt: MOMENT,
  updatedAt: MOMENT,
});

const BOX = json(
  orNull(
    recordOf<Box>({
      reads: oneOf(BOX_READS),
      left: FRACTION,
      top: FRACTION,
      right: FRACTION,
      bottom: FRACTION,
    }),
  ),
);

const RENDITION: Columns<Rendition> = {
  mode: oneOf(IMAGE_MODES),
  palette: oneOf(PALETTE_NAMES),
  scaleMode: oneOf(['auto', 'fix'] as const),
  scaleLowC: NUMBER,
  scaleHighC: NUMBER,
  scaleStopsC: json(listOf(NUMBER)),
  ...fieldsFor(READING_NAMES, 'C', () => orNull(NUMBER)),
  rangeStates: json(
    someOf(READING_NAMES, oneOf(['below', 'in', 'above'] as const)),
  ),
  outOfRange: json(BOOLEAN),
  approximate: json(someOf(READING_NAMES, BOOLEAN)),
  rangeLowC: NUMBER,
  rangeHighC: NUMBER,
  ...fieldsFor(MARKER_NAMES, 'X', () => orNull(FRACTION)),
  ...fieldsFor(MARKER_NAMES, 'Y', () => orNull(FRACTION)),
  ...fieldsFor(POINT_NAMES, 'Box', () => BOX),
  gridWidth: between(1, 0xffff),
  gridHeight: between(1, 0xffff),
  quarterTurns: TURNS,
  ...RADIOMETRY,
  thermalPngPath: TEXT,
  visualJpgPath: orNull(TEXT),
};
export const RENDITION_FIELDS = Object.keys(RENDITION) as (keyof Rendition)[];

/** The values of the fields that an `asCapturedJson` from an older version lacks. */
const LATER_RENDITION_FIELDS = {spotBox: null, referenceBox: null};

const GRID_NOTES = recordOf<GridNotes>({
  fileTurns: TURNS,
  coldFraction: FRACTION,
  overflowedFraction: FRACTION,
  stream: optional(
    recordOf({
      roughCalibration: BOOLEAN,
      exactRange: someOf(['lowC', 'highC'], NUMBER),
    }),
  ),
});

const TEXTS = {id: TEXT, projectId: TEXT, notes: TEXT, tags: TAGS};

/** The part of an image that Search looks through. */
export const IMAGE_TEXTS = new Table<Pick<ThermalImage, keyof typeof TEXTS>>(
  'images',
  TEXTS,
);

export const IMAGES = new Table<ThermalImage>('images', {
  ...TEXTS,
  number: NUMBER,
  capturedAt: MOMENT,
  ...RENDITION,
  cameraModel: TEXT,
  cameraSerial: TEXT,
  nucAtCapture: orNull(MOMENT),
  lat: orNull(between(-90, 90)),
  lon: orNull(between(-180, 180)),
  gpsAccuracyM: orNull(NUMBER),
  radiometricPath: TEXT,
  gridNotes: json(GRID_NOTES),
  adjustedAt: orNull(MOMENT),
  asCaptured: json(orNull(recordOf(RENDITION)), LATER_RENDITION_FIELDS),
});

export const FILE_CHECKS = new Table<StoredFile>('imageFiles', {
  path: TEXT,
  sizeBytes: NUMBER,
  crc32: NUMBER,
});

export const EXPORTS = new Table<ExportRecord>('exports', {
  id: TEXT,
  projectId: TEXT,
  filePath: TEXT,
  createdAt: orNull(MOMENT),
  sizeBytes: NUMBER,
  imageCount: orNull(NUMBER),
  fingerprint: orNull(TEXT),
});
