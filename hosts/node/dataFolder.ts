import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {hasCode} from './disk';

export const LOCK_FILE = 'inspections.lock';
const RETRY_MS = 100;

const tryLock = (lock: Sqlite.Database): boolean => {
  try {
    // With no journal the file stays empty, so a full disk is no obstacle.
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE');
    return true;
  } catch (error) {
    if (hasCode(error, 'SQLITE_BUSY')) {
      return false;
    }
    throw error;
  }
};

/**
 * Waits until no other process holds a folder, and resolves to the function
 * that lets go of it. Node has no file locks, but SQLite has, and the system
 * frees them even when their process is killed.
 */
export const lockFolder = async (
  folder: string,
  onWait: () => void,
): Promise<() => void> => {
  const lock = new Sqlite(path.join(folder, LOCK_FILE), {timeout: 0});
  if (!tryLock(lock)) {
    onWait();
    do {
      await sleep(RETRY_MS);
    } while (!tryLock(lock));
  }
  return () => lock.close();
};
