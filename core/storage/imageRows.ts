import pick from 'lodash-es/pick';
import {AppError} from '../errors';
import type {ThermalImage, UnreadableImage} from '../model/image';
import {PATH_FIELDS} from '../model/image';
import type {Query} from './database';
import type {FileCheck} from './files';
import {passesRowCheck} from './rowCheck';
import type {SqlRow} from './sql';
import {found} from './table';
import {FILE_CHECKS, IMAGES} from './tables';

/** Both lists are in capture order. */
export interface ProjectImages {
  images: ThermalImage[];
  unreadable: UnreadableImage[];
}

export const toImages = (rows: SqlRow[]): ProjectImages => {
  const result: ProjectImages = {images: [], unreadable: []};
  for (const row of rows) {
    const {fields, unreadable} = IMAGES.read(row);
    if (unreadable.length === 0 && passesRowCheck(row)) {
      result.images.push(fields as ThermalImage);
    } else {
      const left = pick(fields, 'id', 'number', 'notes', ...PATH_FIELDS);
      result.unreadable.push(left as UnreadableImage);
    }
  }
  return result;
};

export const selectImages = (
  query: Query,
  projectId: string,
): Promise<SqlRow[]> =>
  query('SELECT * FROM images WHERE projectId = ? ORDER BY sequence', [
    projectId,
  ]);

export const readImage = async (
  query: Query,
  id: string,
): Promise<ThermalImage> => {
  const {images, unreadable} = toImages(
    await query('SELECT * FROM images WHERE id = ?', [id]),
  );
  if (unreadable.length > 0) {
    throw new AppError(
      'image_unreadable',
      'This image’s record is damaged. An export still takes its files.',
    );
  }
  return found('image', images);
};

/** The size and CRC of each file of an image or a project, by stored path. */
export const readChecks = async (
  query: Query,
  column: 'imageId' | 'projectId',
  id: string,
): Promise<Map<string, FileCheck>> => {
  const rows = await query(
    `SELECT path, sizeBytes, crc32 FROM imageFiles
      JOIN images ON images.id = imageId WHERE ${column} = ?`,
    [id],
  );
  return new Map(FILE_CHECKS.readSound(rows).map(check => [check.path, check]));
};
