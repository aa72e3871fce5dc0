import omit from 'lodash-es/omit';
import type {ExportRecord} from '../model/exportRecord';
import type {NumberedImage} from '../model/image';
import type {Project} from '../model/project';
import type {Database} from './database';
import type {StoredFile} from './files';
import {readImages} from './imageStore';
import {readProject} from './projectStore';
import type {SqlRow} from './sql';
import {found, whole} from './table';
import {EXPORTS} from './tables';

/** A project as it stood at one moment. */
export interface ProjectRows {
  project: Project;
  images: NumberedImage[];
  /** By stored path. */
  checks: Map<string, StoredFile>;
}

export interface ExportStore {
  readRows(projectId: string): Promise<ProjectRows>;
  /** The latest first. */
  list(projectId: string): Promise<ExportRecord[]>;
  /** The record takes over `folder`, which must hold its ZIP. */
  add(record: ExportRecord, folder: string, imageIds: string[]): Promise<void>;
  remove(id: string): Promise<void>;
}

export const createExportStore = (database: Database): ExportStore => ({
  readRows: projectId =>
    database.run(async query => {
      const summary = await readProject(query, projectId);
      const checks = await query<StoredFile>(
        `SELECT path, sizeBytes, crc32 FROM imageFiles
          JOIN images ON images.id = imageId WHERE projectId = ?`,
        [projectId],
      );
      return {
        project: omit(summary, 'imageCount', 'coverPath'),
        images: await readImages(query, projectId),
        checks: new Map(checks.map(check => [check.path, check])),
      };
    }),
  list: projectId =>
    database.run(async query =>
      (
        await query<SqlRow>(
          'SELECT * FROM exports WHERE projectId = ? ORDER BY sequence DESC',
          [projectId],
        )
      ).map(row => whole(EXPORTS.read(row))),
    ),
  add: (record, folder, imageIds) =>
    database.transact(async query => {
      await EXPORTS.insert(query, record, {folder});
      for (const imageId of imageIds) {
        await query('INSERT INTO exportedImages VALUES (?, ?)', [
          imageId,
          record.id,
        ]);
      }
    }),
  remove: id =>
    database.transact(async query => {
      found('ZIP', await query('SELECT 1 FROM exports WHERE id = ?', [id]));
      await query('DELETE FROM exports WHERE id = ?', [id]);
    }),
});
