import type {ExportRecord} from '../model/exportRecord';
import type {ProjectSummary} from '../model/project';
import type {Database} from './database';
import type {FileCheck} from './files';
import type {Housekeeper} from './housekeeper';
import type {ProjectImages} from './imageRows';
import {readChecks, readImages} from './imageRows';
import {readProject} from './projectRows';
import type {SqlValue} from './sql';
import {found} from './table';
import {EXPORTS} from './tables';

/** A project as it stood at one moment. */
export interface ProjectRows extends ProjectImages {
  project: ProjectSummary;
  /** By stored path. */
  checks: Map<string, FileCheck>;
}

export class ZipStore {
  constructor(
    private readonly database: Database,
    private readonly housekeeper: Housekeeper,
  ) {}

  readRows(projectId: string): Promise<ProjectRows> {
    return this.database.run(async query => ({
      project: await readProject(query, projectId),
      ...(await readImages(query, projectId)),
      checks: await readChecks(query, 'projectId', projectId),
    }));
  }

  /** The latest first. */
  list(projectId: string): Promise<ExportRecord[]> {
    return this.select('projectId = ? ORDER BY sequence DESC', [projectId]);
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

  /** Those from database 1, which did not record what a ZIP holds. */
  listUncounted(): Promise<ExportRecord[]> {
    return this.select('imageCount IS NULL');
  }

  /** Records the numbers of a ZIP's images, so that none is given again. */
  setImageNumbers(
    {id, projectId}: ExportRecord,
    numbers: number[],
  ): Promise<void> {
    return this.database.transact(async query => {
      await EXPORTS.update(query, id, {imageCount: numbers.length});
      await query(
        'UPDATE projects SET lastImageNumber = max(lastImageNumber, ?) WHERE id = ?',
        [Math.max(0, ...numbers), projectId],
      );
    });
  }

  private select(where: string, params?: SqlValue[]): Promise<ExportRecord[]> {
    return this.database.run(async query => {
      const rows = await query(`SELECT * FROM exports WHERE ${where}`, params);
      // Its other columns hold any value of their type.
      return rows.map(
        row => ({createdAt: null, ...EXPORTS.read(row).fields}) as ExportRecord,
      );
    });
  }
}
