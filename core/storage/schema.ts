import {strToU8} from 'fflate';
import {crc32} from '../crc32';
import {AppError, isStorageFull} from '../errors';
import type {Database, Query} from './database';
import {unreadableDatabase} from './database';
import {MIGRATIONS} from './migrations';
import type {SqlValue} from './sql';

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

const readPragma = async (query: Query, name: string): Promise<SqlValue> =>
  Object.values((await query(`PRAGMA ${name}`))[0])[0];

/** A CRC of the schema, stored as the application id. SQLite misses a flipped bit in a name. */
const schemaCheck = async (query: Query): Promise<number> => {
  const rows = await query('SELECT sql FROM sqlite_schema ORDER BY name');
  return crc32(strToU8(rows.map(({sql}) => sql).join())) | 0;
};

/** Only reads, so that a database which is refused stays as it was. */
const usableVersion = async (query: Query, latest: number): Promise<number> => {
  const version = Number(await readPragma(query, 'user_version'));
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
  if ((await readPragma(query, 'integrity_check(1)')) !== 'ok') {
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
    // Version 1 left deleted text in free pages. Clearing them takes room for a
    // copy of the database, so it is skipped on a full disk.
    await database.run(runAll(['VACUUM'])).catch(error => {
      if (!isStorageFull(error)) {
        throw error;
      }
    });
  }
  for (let version = found; version < migrations.length; version++) {
    await database.transact(async query => {
      await runAll(migrations[version])(query);
      await query(`PRAGMA user_version = ${version + 1}`);
      await query(`PRAGMA application_id = ${await schemaCheck(query)}`);
    });
  }
  database.hasDamagedSchema = await database.run(
    async query =>
      (await readPragma(query, 'application_id')) !==
      (await schemaCheck(query)),
  );
};
