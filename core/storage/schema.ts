import {AppError} from '../errors';
import type {Database, Query} from './database';
import {unreadableDatabase} from './database';
import {MIGRATIONS} from './migrations';

const SETTINGS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  // On Apple's systems a plain fsync leaves the data in the drive's cache.
  'PRAGMA fullfsync = ON',
  // WAL needs room even to open, and DELETE does not flush the step that commits.
  'PRAGMA journal_mode = TRUNCATE',
  // What the user deletes is overwritten, and not left in free pages.
  'PRAGMA secure_delete = ON',
  // Older versions of Android give SQLite no folder for temporary files.
  'PRAGMA temp_store = MEMORY',
];

/** Only reads, so that a database which is refused stays as it was. */
const usableVersion = async (query: Query, latest: number): Promise<number> => {
  const [{user_version: version}] = await query<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (version > latest) {
    throw new AppError(
      'database_newer',
      'These projects were saved by a newer version of the app. Update the app to open them. Nothing was changed.',
    );
  }
  const tables = await query('SELECT 1 FROM sqlite_schema LIMIT 1');
  if (version <= 0 && tables.length > 0) {
    throw unreadableDatabase('another program made it');
  }
  const [{integrity_check: verdict}] = await query<{integrity_check: string}>(
    'PRAGMA integrity_check(1)',
  );
  if (verdict !== 'ok') {
    throw unreadableDatabase('it is damaged');
  }
  return version;
};

/** Checks a database, sets its connection up, and brings its schema up to date. */
export const prepareSchema = async (
  database: Database,
  migrations: string[][] = MIGRATIONS,
): Promise<void> => {
  const runAll = (statements: string[]) => async (query: Query) => {
    for (const statement of statements) {
      await query(statement);
    }
  };
  const found = await database.run(query =>
    usableVersion(query, migrations.length),
  );
  await database.run(runAll(SETTINGS));
  if (found === 1) {
    // Version 1 did not overwrite what was deleted.
    await database.run(runAll(['VACUUM']));
  }
  for (let version = found; version < migrations.length; version++) {
    await database.transact(
      runAll([...migrations[version], `PRAGMA user_version = ${version + 1}`]),
    );
  }
};
