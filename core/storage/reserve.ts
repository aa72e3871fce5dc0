// Deleting a row, or upgrading the database, takes room for SQLite's journal.
// This file holds that room back, so that both still work on a full disk. Both
// can be done in small steps, so it need not grow with what is stored.
import {isStorageFull} from '../errors';
import type {Files} from './files';
import {withScratchFile} from './scratch';
import {writeFile} from './writeFile';

const FOLDER = 'reserve';
const NAME = 'room';
const PATH = `${FOLDER}/${NAME}`;
const BYTES = 512 * 1024;

/** Resolves to whether the room is held. */
export const keepReserve = async (files: Files): Promise<boolean> => {
  try {
    if (!(await files.list(FOLDER)).includes(NAME)) {
      await withScratchFile(files, async path => {
        await writeFile(files, path, new Uint8Array(BYTES));
        await files.move(path, PATH);
      });
    }
    return true;
  } catch {
    // There is no room to hold back now. Each start and deletion tries again.
    return false;
  }
};

/** Runs a job, and once more with the reserve given up if the disk is full. */
export const drawingOnReserve = <Result>(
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
