import type {Database} from './database';

/**
 * The folders that may be removed. One is listed here from before its first
 * file is written until its row is added, and again once that row is removed.
 */
export interface LeftoverStore {
  list(): Promise<string[]>;
  add(folder: string): Promise<void>;
  forget(folders: string[]): Promise<void>;
}

export const createLeftoverStore = (database: Database): LeftoverStore => ({
  list: () =>
    database.run(async query => {
      const rows = await query<{folder: string}>('SELECT * FROM leftovers');
      return rows.map(({folder}) => folder);
    }),
  add: folder =>
    database.transact(async query => {
      await query('INSERT INTO leftovers VALUES (?)', [folder]);
    }),
  forget: folders =>
    database.transact(async query => {
      for (const folder of folders) {
        await query('DELETE FROM leftovers WHERE folder = ?', [folder]);
      }
    }),
});
