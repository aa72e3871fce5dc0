import type {ExportRecord} from '../model/exportRecord';
import type {ProjectSummary} from '../model/project';
import type {Database, Query} from './database';
import type {FileCheck} from './files';
import type {Housekeeper} from './housekeeper';
import type {ProjectImages} from './imageRows';
import {readChecks, selectImages, toImages} from './imageRows';
import {readProject} from './projectRows';
import type {SqlRow} from './sql';
import {found} from './table';
import {EXPORTS} from './tables';

/** A project as it stood at one moment. */
export interface ProjectRows extends ProjectImages {
  project: ProjectSummary;
  /** By stored path. */
  checks: Map<string, FileCheck>;
}

/** A project's rows as SQLite gives them, damaged or not. */
interface RawRows {
  project: SqlRow;
  images: SqlRow[];
  exports: SqlRow[];
}

const selectZips = (query: Query, projectId: string) =>
  query('SELECT * FROM exports WHERE projectId = ? ORDER BY sequence DESC', [
    projectId,
  ]);

export class ZipStore {
  constructor(
    private readonly database: Database,
    private readonly housekeeper: Housekeeper,
  ) {}

  readRows(projectId: string): Promise<ProjectRows> {
    return this.database.run(async query => ({
      project: await readProject(query, projectId),
      ...toImages(await selectImages(query, projectId)),
      checks: await readChecks(query, 'projectId', projectId),
    }));
  }

  readRawRows(id: string): Promise<RawRows> {
    return this.database.run(async query => ({
      project: found(
        'project',
        await query('SELECT * FROM projects WHERE id = ?', [id]),
      ),
      images: await selectImages(query, id),
      exports: await selectZips(query, id),
    }));
  }

  /** The latest first. */
  list(projectId: string): Promise<ExportRecord[]> {
    return this.database.run(async query => {
      const rows = await selectZips(query, projectId);
      // Only the date can be unreadable: the other columns take any text or number.
      return rows.map(
        row => ({createdAt: null, ...EXPORTS.read(row).fields}) as ExportRecord,
      );
    });
  }

  /** The record takes over `folder`, which must hold its ZIP. */
  add(record: ExportRecord, folder: string): Promise<void> {
    return this.database.transact(query =>
      EXPORTS.insert(query, record, {folder}),
    );
  }

  remove(id: string): Promise<void> {
    return this.housekeeper.discard(async query => {
      found('ZIP', await query('SELECT 1 FROM exports WHERE id = ?', [id]));
      await query('DELETE FROM exports WHERE id = ?', [id]);
    });
  }
}
