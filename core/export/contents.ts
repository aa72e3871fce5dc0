import {strToU8} from 'fflate';
import sortBy from 'lodash-es/sortBy';
import {crc32} from '../crc32';
import type {PathField, ThermalImage} from '../model/image';
import {PATH_FIELDS} from '../model/image';
import {readChecked} from '../storage/checkedFiles';
import type {FileCheck, Files} from '../storage/files';
import {readKeptGrid} from '../storage/keptGrid';
import type {ProjectRows} from '../storage/zipStore';
import type {Unit} from '../thermal/units';
import type {FileOrientation} from './fileOrientation';
import {orientFile} from './fileOrientation';
import type {Damage, ExportedImage, Manifest} from './manifest';
import {exportedImage, exportedProject, fileNumber} from './manifest';

const FILE_KINDS: Record<PathField, {ending: string; label: string}> = {
  radiometricPath: {ending: 'radiometric.jpg', label: 'radiometric file'},
  thermalPngPath: {ending: 'thermal.png', label: 'thermal picture'},
  visualJpgPath: {ending: 'visual.jpg', label: 'photo'},
};

/** An intact file of an image. */
export interface ImageFile extends FileCheck {
  field: PathField;
  storedPath: string;
  /** Its name and date in the ZIP. */
  name: string;
  modifiedAt: string;
}

/** All that goes into a project's ZIP. */
export interface ZipContents {
  manifest: Manifest;
  imageFiles: ImageFile[];
}

export interface ContentsOptions {
  unit: Unit;
  exportedAt: string;
  /** The part of the work that is done, 0–1. */
  onProgress?: (fraction: number) => void;
}

/** Reads every file of a project, keeps the intact ones, and lists the damage. */
export const gatherContents = async (
  files: Files,
  {project, images, unreadable, checks}: ProjectRows,
  {unit, exportedAt, onProgress}: ContentsOptions,
): Promise<ZipContents> => {
  const imageFiles: ImageFile[] = [];
  const exported: ExportedImage[] = [];
  const damaged: Damage[] = [];
  const all = sortBy([...images, ...unreadable], 'number');

  for (const [done, image] of all.entries()) {
    onProgress?.(done / all.length);
    const sound = 'capturedAt' in image ? (image as ThermalImage) : null;
    const problems = sound
      ? []
      : [
          `its record cannot be read${image.notes ? ` (its note was “${image.notes}”)` : ''}`,
        ];
    const names: Partial<Record<PathField, string>> = {};
    let orientation: FileOrientation | undefined;
    for (const field of PATH_FIELDS.filter(each => image[each])) {
      const {ending, label} = FILE_KINDS[field];
      const storedPath = image[field]!;
      const check = checks.get(storedPath);
      const bytes = await readChecked(files, storedPath, check);
      if (typeof bytes === 'string') {
        problems.push(`its ${label} ${bytes}`);
      } else {
        const name = (names[field] = `images/${fileNumber(image)}-${ending}`);
        const modifiedAt = sound?.capturedAt ?? project.createdAt;
        imageFiles.push({...check!, field, storedPath, name, modifiedAt});
        if (sound?.gridNotes.stream && field === 'radiometricPath') {
          // The kept grid is no part of the ZIP, so its loss is no damage there.
          const kept = await readKeptGrid(files, sound, checks);
          if (typeof kept !== 'string') {
            orientation = orientFile(sound, bytes, kept);
          }
        }
      }
    }
    if (sound) {
      exported.push(
        exportedImage(sound, field => names[field] ?? null, orientation),
      );
    }
    if (problems.length > 0) {
      damaged.push({number: image.number, problem: problems.join(' and ')});
    }
  }

  return {
    manifest: {
      formatVersion: 3,
      exportedAt,
      unit,
      project: exportedProject(project),
      images: exported,
      damaged,
    },
    imageFiles,
  };
};

/** Equal for two ZIPs of one day that hold the same, even after a change that was undone. */
export const fingerprintOf = (
  {manifest, imageFiles}: ZipContents,
  viewerTemplate: string,
): string =>
  [
    manifest.exportedAt.slice(0, 10),
    ...[
      JSON.stringify({
        ...manifest,
        exportedAt: '',
        project: {...manifest.project, updatedAt: ''},
      }),
      JSON.stringify(imageFiles),
      viewerTemplate,
    ].map(text => crc32(strToU8(text)).toString(16)),
  ].join('-');
