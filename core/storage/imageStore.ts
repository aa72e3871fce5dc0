import {AppError} from '../errors';
import {annotationSchema} from '../model/annotationSchema';
import {checked} from '../model/checked';
import type {Limits} from '../model/edition';
import {atImageLimit, imageLimitMessage} from '../model/edition';
import type {Annotation, NumberedImage, ThermalImage} from '../model/image';
import type {Database, Query} from './database';
import type {StoredFile} from './files';
import {markChanged, readProject} from './projectStore';
import type {SqlRow} from './sql';
import {found, whole} from './table';
import {FILE_CHECKS, IMAGES} from './tables';

type AnnotatedImage = Pick<
  NumberedImage,
  'id' | 'projectId' | keyof Annotation
>;

export interface ImageStore {
  /** In capture order. */
  list(projectId: string): Promise<NumberedImage[]>;
  /** Over every project, in capture order. */
  find(matches: (image: AnnotatedImage) => boolean): Promise<NumberedImage[]>;
  /** Rejects as `add` would, if a project can take no image now. */
  assertFreeSlot(projectId: string): Promise<void>;
  /** The image takes over `folder`, which must hold its files. */
  add(
    image: ThermalImage,
    folder: string,
    checks: StoredFile[],
  ): Promise<NumberedImage>;
  annotate(id: string, annotation: Annotation): Promise<void>;
  isExported(id: string): Promise<boolean>;
  remove(id: string): Promise<void>;
}

const NUMBER =
  'row_number() OVER (PARTITION BY projectId ORDER BY sequence) AS number';

const toImage = (row: SqlRow): NumberedImage => ({
  ...whole(IMAGES.read(row)),
  number: row.number as number,
});

export const readImages = async (
  query: Query,
  projectId: string,
): Promise<NumberedImage[]> => {
  const rows = await query<SqlRow>(
    `SELECT *, ${NUMBER} FROM images WHERE projectId = ? ORDER BY sequence`,
    [projectId],
  );
  return rows.map(toImage);
};

// Whole rows are read only for the matches: they cost far more than the text.
const findImages = async (
  query: Query,
  matches: (image: AnnotatedImage) => boolean,
): Promise<NumberedImage[]> => {
  const all = await query<SqlRow>(
    `SELECT id, projectId, notes, tagsJson, ${NUMBER} FROM images`,
  );
  const numbers = all
    .filter(row => matches(IMAGES.read(row).fields as AnnotatedImage))
    .map(({id, number}) => [id, number]);
  const rows = await query<SqlRow>(
    `SELECT images.*, wanted.value AS number FROM json_each(?) AS wanted
      JOIN images ON images.id = wanted.key ORDER BY sequence`,
    [JSON.stringify(Object.fromEntries(numbers))],
  );
  return rows.map(toImage);
};

const projectIdOf = async (query: Query, id: string): Promise<string> =>
  found(
    'image',
    await query<{projectId: string}>(
      'SELECT projectId FROM images WHERE id = ?',
      [id],
    ),
  ).projectId;

export const createImageStore = (
  database: Database,
  limits: Limits,
): ImageStore => {
  const nextNumber = async (query: Query, projectId: string) => {
    const {status, imageCount} = await readProject(query, projectId);
    if (status === 'archived') {
      throw new AppError(
        'project_archived',
        'This project is archived. Unarchive it to capture.',
      );
    }
    if (atImageLimit(imageCount, limits)) {
      throw new AppError('image_limit', imageLimitMessage(limits));
    }
    return imageCount + 1;
  };

  return {
    list: projectId => database.run(query => readImages(query, projectId)),
    find: matches => database.run(query => findImages(query, matches)),
    assertFreeSlot: async projectId => {
      await database.run(query => nextNumber(query, projectId));
    },
    add: (image, folder, checks) =>
      database.transact(async query => {
        const number = await nextNumber(query, image.projectId);
        await IMAGES.insert(query, image, {folder});
        for (const check of checks) {
          await FILE_CHECKS.insert(query, check, {imageId: image.id});
        }
        await markChanged(query, image.projectId);
        return {...image, number};
      }),
    annotate: (id, annotation) =>
      database.transact(async query => {
        const change = checked(annotationSchema, annotation);
        await markChanged(query, await projectIdOf(query, id));
        await IMAGES.update(query, id, change);
      }),
    isExported: id =>
      database.run(async query => {
        const zips = await query(
          'SELECT 1 FROM exportedImages WHERE imageId = ? LIMIT 1',
          [id],
        );
        return zips.length > 0;
      }),
    remove: id =>
      database.transact(async query => {
        await markChanged(query, await projectIdOf(query, id));
        await query('DELETE FROM images WHERE id = ?', [id]);
      }),
  };
};
