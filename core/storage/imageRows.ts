import partition from 'lodash-es/partition';
import pick from 'lodash-es/pick';
import type {ThermalImage, UnreadableImage} from '../model/image';
import {PATH_FIELDS} from '../model/image';
import type {Query} from './database';
import type {FileCheck} from './files';
import {found} from './table';
import {FILE_CHECKS, IMAGES} from './tables';

/** Each in capture order. */
export interface ProjectImages {
  images: ThermalImage[];
  unreadable: UnreadableImage[];
}

export const readImages = async (
  query: Query,
  projectId: string,
): Promise<ProjectImages> => {
  const rows = await query(
    'SELECT * FROM images WHERE projectId = ? ORDER BY sequence',
    [projectId],
  );
  const [sound, damaged] = partition(
    rows.map(row => IMAGES.read(row)),
    ({unreadable}) => unreadable.length === 0,
  );
  return {
    images: sound.map(({fields}) => fields as ThermalImage),
    unreadable: damaged.map(
      ({fields}) =>
        pick(
          fields,
          'id',
          'number',
          'notes',
          ...PATH_FIELDS,
        ) as UnreadableImage,
    ),
  };
};

export const readImage = async (
  query: Query,
  id: string,
): Promise<ThermalImage> => {
  const rows = await query('SELECT * FROM images WHERE id = ?', [id]);
  return found('image', IMAGES.readSound(rows));
};

/** What the files of an image, or of a project's images, measured when saved. */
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
