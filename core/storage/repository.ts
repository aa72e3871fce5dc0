import {AppError, messageOf} from '../errors';
import type {Limits} from '../model/edition';
import {Database, unreadableDatabase} from './database';
import type {ExportStore} from './exportStore';
import {createExportStore} from './exportStore';
import type {ImageStore} from './imageStore';
import {createImageStore} from './imageStore';
import type {LeftoverStore} from './leftoverStore';
import {createLeftoverStore} from './leftoverStore';
import type {ProjectStore} from './projectStore';
import {createProjectStore} from './projectStore';
import {prepareSchema} from './schema';
import type {SqlDriver} from './sql';

/**
 * The database's half of what is stored. Each write is one transaction, which
 * also checks its input and the edition's limits.
 */
export interface Repository {
  projects: ProjectStore;
  images: ImageStore;
  exports: ExportStore;
  leftovers: LeftoverStore;
  close(): Promise<void>;
}

const connect = async (
  openDriver: () => Promise<SqlDriver>,
): Promise<Database> => {
  let database: Database | undefined;
  try {
    database = new Database(await openDriver());
    await prepareSchema(database);
    return database;
  } catch (error) {
    await database?.close().catch(() => {});
    throw error instanceof AppError
      ? error
      : unreadableDatabase(messageOf(error));
  }
};

export const openRepository = async (
  openDriver: () => Promise<SqlDriver>,
  limits: Limits,
): Promise<Repository> => {
  const database = await connect(openDriver);
  return {
    projects: createProjectStore(database, limits),
    images: createImageStore(database, limits),
    exports: createExportStore(database),
    leftovers: createLeftoverStore(database),
    close: () => database.close(),
  };
};
