import {AppError, isStorageFull, messageOf} from '../errors';
import type {Limits} from '../model/edition';
import {Database, unreadableDatabase} from './database';
import type {Files} from './files';
import {Housekeeper} from './housekeeper';
import {ImageStore} from './imageStore';
import {ProjectStore} from './projectStore';
import {freeingReserveIfFull} from './reserve';
import {numberOldImages} from './rowUpgrades';
import {prepareSchema} from './schema';
import type {SqlDriver} from './sql';
import {ZipStore} from './zipStore';

/**
 * All that is stored. Each write is one transaction, which also checks its
 * input and the edition's limits. An expected failure is an `AppError`.
 */
export interface Repository {
  projects: ProjectStore;
  images: ImageStore;
  zips: ZipStore;
  housekeeper: Housekeeper;
  close(): Promise<void>;
}

export interface Storage {
  files: Files;
  openDatabase(): Promise<SqlDriver>;
}

const connect = async (storage: Storage): Promise<Database> => {
  let opened: Database | undefined;
  try {
    const database = (opened = new Database(await storage.openDatabase()));
    await freeingReserveIfFull(storage.files, async () => {
      await prepareSchema(database);
      await numberOldImages(database);
    });
    return database;
  } catch (error) {
    await opened?.close().catch(() => {});
    if (isStorageFull(error)) {
      throw new AppError(
        'storage_full',
        'Not enough storage to open the projects. Free a megabyte or two on this device, and try again. Nothing is lost.',
      );
    }
    throw error instanceof AppError
      ? error
      : unreadableDatabase(messageOf(error));
  }
};

/**
 * Also clears what an interrupted run left. No image is touched unless the
 * database opens. Only one repository at a time may be open on a folder.
 */
export const openRepository = async (
  storage: Storage,
  limits: Limits,
): Promise<Repository> => {
  const database = await connect(storage);
  const housekeeper = new Housekeeper(storage.files, database);
  await housekeeper.start();
  return {
    projects: new ProjectStore(database, housekeeper, limits),
    images: new ImageStore(database, housekeeper, limits),
    zips: new ZipStore(database, housekeeper),
    housekeeper,
    close: () => housekeeper.exclusively(() => database.close()),
  };
};
