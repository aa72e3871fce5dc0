import omit from 'lodash-es/omit';
import pick from 'lodash-es/pick';
import type {Adjustment} from '../model/adjustments';
import {adjustmentsOf} from '../model/adjustments';
import type {PathField, ThermalImage} from '../model/image';
import {capturedRendition, PATH_FIELDS} from '../model/image';
import type {Project, ProjectSummary} from '../model/project';
import {TEXT_FIELDS} from '../model/project';
import {deltaOf} from '../thermal/delta';
import {fieldsFor} from '../thermal/fieldsFor';
import type {Radiometry} from '../thermal/radiometry';
import {radiometryOf} from '../thermal/radiometry';
import type {Unit} from '../thermal/units';
import type {FileOrientation} from './fileOrientation';

/** Fields with no blank value, which are exported as null if they are damaged. */
type NeverBlank =
  'inspectionType' | 'inspectionDate' | 'createdAt' | 'updatedAt';

export type ExportedProject = Omit<
  Project,
  'defaultRadiometry' | 'liveRadiometry' | NeverBlank
> & {
  [Field in NeverBlank]: Project[Field] | null;
} & {defaultRadiometryJson: string | null};

const INTERNAL_FIELDS = ['gridNotes', 'asCaptured'] as const;

/** Paths are relative to the ZIP's root, and null for a file that it lacks. */
export interface ExportedImage
  extends
    Omit<ThermalImage, PathField | (typeof INTERNAL_FIELDS)[number]>,
    Record<PathField, string | null>,
    FileOrientation {
  deltaC: number | null;
  capturedRadiometry: Radiometry;
  adjustments: Adjustment[];
}

/** An image that is incomplete or missing. */
export interface Damage {
  number: number;
  /** For the user: "its photo is missing". */
  problem: string;
}

export const describeDamage = ({number, problem}: Damage): string =>
  `Image ${number}: ${problem}.`;

/** project.json. Temperatures are in °C; `unit` is the one to show them in. */
export interface Manifest {
  formatVersion: 3;
  exportedAt: string;
  unit: Unit;
  project: ExportedProject;
  /** In capture order. */
  images: ExportedImage[];
  damaged: Damage[];
}

export const MANIFEST_NAME = 'project.json';

/** "03". It starts the names of an image's files. */
export const fileNumber = ({number}: Pick<ThermalImage, 'number'>): string =>
  String(number).padStart(2, '0');

export const exportedProject = (project: ProjectSummary): ExportedProject => {
  const known = <Field extends keyof Project>(field: Field) =>
    project.unreadableFields.includes(field) ? null : project[field];
  const radiometry = known('defaultRadiometry');
  return {
    // Named one by one, since a project summary also holds a stored path.
    ...pick(project, 'id', 'name', 'status', ...TEXT_FIELDS),
    inspectionType: known('inspectionType'),
    inspectionDate: known('inspectionDate'),
    defaultRadiometryJson: radiometry && JSON.stringify(radiometry),
    tags: project.tags,
    createdAt: known('createdAt'),
    updatedAt: known('updatedAt'),
  };
};

export const exportedImage = (
  image: ThermalImage,
  pathOf: (field: PathField) => string | null,
  {mirrored, quarterTurns}: FileOrientation = {
    mirrored: image.gridNotes.stream ? null : false,
    quarterTurns: image.gridNotes.fileTurns,
  },
): ExportedImage => {
  const delta = deltaOf(image);
  return {
    ...omit(image, INTERNAL_FIELDS),
    mirrored,
    quarterTurns: (quarterTurns + image.quarterTurns) % 4,
    adjustments: adjustmentsOf(image),
    deltaC: delta && !delta.bound ? delta.celsius : null,
    capturedRadiometry: radiometryOf(capturedRendition(image)),
    ...fieldsFor(PATH_FIELDS, '', pathOf),
  };
};
