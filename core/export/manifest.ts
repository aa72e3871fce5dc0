import pick from 'lodash-es/pick';
import type {NumberedImage} from '../model/image';
import type {Project} from '../model/project';
import {TEXT_FIELDS} from '../model/project';
import type {Unit} from '../thermal/units';

export interface ExportedProject extends Omit<Project, 'defaultRadiometry'> {
  defaultRadiometryJson: string;
}

/** project.json. Temperatures are in °C; `unit` is the one to show them in. */
export interface Manifest {
  formatVersion: 1;
  exportedAt: string;
  unit: Unit;
  project: ExportedProject;
  /** In capture order, with paths relative to the ZIP's root. */
  images: NumberedImage[];
}

/** An image's files, by the field that holds each one's path. */
export const IMAGE_FILES = {
  radiometricPath: {ending: 'radiometric.jpg', label: 'radiometric file'},
  thermalPngPath: {ending: 'thermal.png', label: 'thermal picture'},
  visualJpgPath: {ending: 'visual.jpg', label: 'photo'},
};
export type PathField = keyof typeof IMAGE_FILES;

/** "03". It starts the names of an image's files. */
export const fileNumber = ({number}: Pick<NumberedImage, 'number'>): string =>
  String(number).padStart(2, '0');

export const pathInZip = (image: NumberedImage, field: PathField): string =>
  `images/${fileNumber(image)}-${IMAGE_FILES[field].ending}`;

export const createManifest = (
  project: Project,
  images: NumberedImage[],
  exportedAt: string,
  unit: Unit,
): Manifest => ({
  formatVersion: 1,
  exportedAt,
  unit,
  project: {
    // Named one by one, since a project summary also holds a stored path.
    ...pick(project, 'id', 'name', 'status', ...TEXT_FIELDS),
    ...pick(project, 'inspectionType', 'inspectionDate'),
    defaultRadiometryJson: JSON.stringify(project.defaultRadiometry),
    ...pick(project, 'tags', 'createdAt', 'updatedAt'),
  },
  images: images.map(image => ({
    ...image,
    radiometricPath: pathInZip(image, 'radiometricPath'),
    thermalPngPath: pathInZip(image, 'thermalPngPath'),
    visualJpgPath: image.visualJpgPath && pathInZip(image, 'visualJpgPath'),
  })),
});
