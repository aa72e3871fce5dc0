import {AppError} from '../errors';
import {annotationSchema} from '../model/annotationSchema';
import {checked} from '../model/checked';
import type {Limits} from '../model/edition';
import {atImageLimit, imageLimitMessage} from '../model/edition';
import type {Annotation, NumberedImage, ThermalImage} from '../model/image';
import {imageSchema} from '../model/imageSchema';
import type {Database, Query} from './database';
import type {FileCheck} from './files';
import {markChanged, readProject} from './projectStore';
import {found, insert, select, update} from './rows';

export interface StoredFile extends FileCheck {
  path: string;
}

type AnnotatedImage = Pick<
  NumberedImage,
  'id' | 'projectId' | 'number' | keyof Annotation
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

export const readImages = (
  query: Query,
  projectId: string,
): Promise<NumberedImage[]> =>
  select(
    query,
    `SELECT *, ${NUMBER} FROM images WHERE projectId = ? ORDER BY sequence`,
    [projectId],
  );

// Whole rows are read only for the matches: they cost far more than the text.
const findImages = async (
  query: Query,
  matches: (image: AnnotatedImage) => boolean,
): Promise<NumberedImage[]> => {
  const all = await select<AnnotatedImage>(
    query,
    `SELECT id, projectId, notes, tagsJson, ${NUMBER} FROM images`,
  );
  const numbers = all.filter(matches).map(({id, number}) => [id, number]);
  return select(
    query,
    `SELECT images.*, wanted.value AS number FROM json_each(?) AS wanted
      JOIN images ON images.id = wanted.key ORDER BY sequence`,
    [JSON.stringify(Object.fromEntries(numbers))],
  );
};

const projectIdOf = async (query: Query, id: string): Promise<string> =>
  found(
    'images',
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
    add: (draft, folder, checks) =>
      database.transact(async query => {
        const image = checked(imageSchema, draft);
        const number = await nextNumber(query, image.projectId);
        await insert(query, 'images', {...image, folder});
        for (const check of checks) {
          await insert(query, 'imageFiles', {imageId: image.id, ...check});
        }
        await markChanged(query, image.projectId);
        return {...image, number};
      }),
    annotate: (id, annotation) =>
      database.transact(async query => {
        const change = checked(annotationSchema, annotation);
        await markChanged(query, await projectIdOf(query, id));
        await update(query, 'images', id, change);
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
