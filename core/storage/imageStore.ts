import pick from 'lodash-es/pick';
import {AppError} from '../errors';
import {choicesOf, differencesOf} from '../model/adjustments';
import {annotationSchema} from '../model/annotationSchema';
import {checked} from '../model/checked';
import type {Limits} from '../model/edition';
import {atImageLimit, imageLimitMessage} from '../model/edition';
import type {
  Annotation,
  NewImage,
  Rendition,
  ThermalImage,
} from '../model/image';
import {capturedRendition} from '../model/image';
import {ARCHIVED_MESSAGE} from '../model/project';
import {timestamp} from '../model/stamps';
import type {Database, Query} from './database';
import type {FileCheck, StoredFile} from './files';
import type {Housekeeper} from './housekeeper';
import type {ProjectImages} from './imageRows';
import {readChecks, readImage, selectImages, toImages} from './imageRows';
import {markChanged, readProject, takeImageNumber} from './projectRows';
import {writeRowCheck} from './rowCheck';
import {found} from './table';
import {FILE_CHECKS, IMAGE_TEXTS, IMAGES, RENDITION_FIELDS} from './tables';

/** A new folder, and the files that were flushed into it. */
export interface WrittenFolder {
  folder: string;
  checks: StoredFile[];
}

export interface AddedImage {
  image: ThermalImage;
  /** How many images its project now has. */
  imageCount: number;
}

type AnnotatedImage = Pick<ThermalImage, 'id' | 'projectId' | keyof Annotation>;

const projectIdOf = async (query: Query, id: string): Promise<string> =>
  found(
    'image',
    await query<{projectId: string}>(
      'SELECT projectId FROM images WHERE id = ?',
      [id],
    ),
  ).projectId;

const addChecks = async (
  query: Query,
  imageId: string,
  checks: StoredFile[],
) => {
  for (const check of checks) {
    await FILE_CHECKS.insert(query, check, {imageId});
  }
};

export class ImageStore {
  constructor(
    private readonly database: Database,
    private readonly housekeeper: Housekeeper,
    private readonly limits: Limits,
  ) {}

  ofProject(projectId: string): Promise<ProjectImages> {
    return this.database.run(async query =>
      toImages(await selectImages(query, projectId)),
    );
  }

  get(id: string): Promise<ThermalImage> {
    return this.database.run(query => readImage(query, id));
  }

  /** By stored path. */
  checksOf(id: string): Promise<Map<string, FileCheck>> {
    return this.database.run(query => readChecks(query, 'imageId', id));
  }

  /** Over every project, in capture order. */
  find(matches: (image: AnnotatedImage) => boolean): Promise<ThermalImage[]> {
    return this.database.run(async query => {
      // Whole rows are read only for the matches: they cost far more than the text.
      const texts = IMAGE_TEXTS.readSound(
        await query(`SELECT ${IMAGE_TEXTS.columnList} FROM images`),
      );
      const ids = texts.filter(matches).map(({id}) => id);
      const rows = await query(
        'SELECT * FROM images WHERE id IN (SELECT value FROM json_each(?)) ORDER BY sequence',
        [JSON.stringify(ids)],
      );
      return toImages(rows).images;
    });
  }

  /** Rejects as `add` would, so that nothing is drawn or written in vain. */
  async assertAddable(image: NewImage): Promise<void> {
    IMAGES.toRow(image);
    await this.database.run(query => this.countIfFree(query, image.projectId));
  }

  /** Numbers an image, which takes over its folder. */
  add(draft: NewImage, {folder, checks}: WrittenFolder): Promise<AddedImage> {
    const {id, projectId} = draft;
    return this.database.transact(async query => {
      const imageCount = (await this.countIfFree(query, projectId)) + 1;
      const image = {...draft, number: await takeImageNumber(query, projectId)};
      await IMAGES.insert(query, image, {folder});
      await writeRowCheck(query, id);
      await addChecks(query, id, checks);
      await markChanged(query, projectId);
      return {image, imageCount};
    });
  }

  /**
   * Gives an image the rendition that was written into a folder of its own, or
   * with null the one that it was captured with. An earlier adjustment's
   * folder becomes a leftover.
   */
  setRendition(
    id: string,
    adjustment: (WrittenFolder & {rendition: Rendition}) | null,
  ): Promise<ThermalImage> {
    return this.database.transact(async query => {
      const image = await readImage(query, id);
      if (!adjustment && !image.asCaptured) {
        return image;
      }
      const captured = pick(capturedRendition(image), RENDITION_FIELDS);
      const rendition = adjustment?.rendition ?? captured;
      // A lost picture that is drawn again is no adjustment.
      const isLike = (other: Rendition) =>
        differencesOf(choicesOf(rendition), other).length === 0;
      const changedAt = isLike(image) ? image.adjustedAt : timestamp();
      const change = {
        ...rendition,
        adjustedAt: isLike(captured) ? null : changedAt,
        asCaptured: adjustment && captured,
      };
      await query(
        `DELETE FROM imageFiles WHERE imageId = ? AND path LIKE
          (SELECT adjustedFolder || '/%' FROM images WHERE id = imageId)`,
        [id],
      );
      await addChecks(query, id, adjustment?.checks ?? []);
      await IMAGES.update(query, id, change, {
        adjustedFolder: adjustment?.folder ?? null,
      });
      await writeRowCheck(query, id);
      await markChanged(query, image.projectId);
      return {...image, ...change};
    });
  }

  /** Changes the notes, the tags or both. What is as it was is no change. */
  annotate(id: string, annotation: Partial<Annotation>): Promise<void> {
    return this.database.transact(async query => {
      const change = pick(
        checked(annotationSchema, annotation),
        Object.keys(annotation),
      );
      const projectId = await projectIdOf(query, id);
      if (await IMAGES.update(query, id, change)) {
        await markChanged(query, projectId);
      }
    });
  }

  remove(id: string): Promise<void> {
    return this.housekeeper.discard(async query => {
      await markChanged(query, await projectIdOf(query, id));
      await query('DELETE FROM images WHERE id = ?', [id]);
    });
  }

  /** How many images a project has, if it can take another. */
  private async countIfFree(query: Query, projectId: string): Promise<number> {
    const {status, imageCount} = await readProject(query, projectId);
    if (status === 'archived') {
      throw new AppError('project_archived', ARCHIVED_MESSAGE);
    }
    if (atImageLimit(imageCount, this.limits)) {
      throw new AppError('image_limit', imageLimitMessage(this.limits));
    }
    return imageCount;
  }
}
