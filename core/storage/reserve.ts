// Deleting a row, or upgrading the database, takes room for SQLite's journal.
// This file holds that room back, so that both still work on a full disk. Both
// start with small transactions, so it need not grow with what is stored.
import {isStorageFull} from '../errors';
import type {Files} from './files';

const PATH = 'reserve/room';
const BYTES = 512 * 1024;
const STEP_BYTES = 64 * 1024;

/** Writes as much of the reserve as fits, and resolves to whether it is whole. */
export const keepReserve = async (files: Files): Promise<boolean> => {
  try {
    if ((await files.sizeOf(PATH)) !== BYTES) {
      const writer = await files.create(PATH);
      try {
        for (let at = 0; at < BYTES; at += STEP_BYTES) {
          await writer.write(new Uint8Array(STEP_BYTES), at);
        }
      } finally {
        await writer.finish();
      }
    }
    return true;
  } catch {
    // Each start and deletion tries again.
    return false;
  }
};

/** Runs a job, and once more with the reserve given up if the disk is full. */
export const freeingReserveIfFull = <Result>(
  files: Files,
  job: () => Promise<Result>,
): Promise<Result> =>
  job().catch(async error => {
    if (!isStorageFull(error)) {
      throw error;
    }
    await files.remove(PATH);
    return job();
  });
