// Deleting a row, or upgrading the database, takes room for SQLite's journal.
// This file holds that room back, so that both still work on a full disk.
import {AppError} from '../errors';
import type {Files} from './files';
import {withScratchFile} from './scratch';
import {writeFile} from './writeFile';

const FOLDER = 'reserve';
const NAME = 'room';
const PATH = `${FOLDER}/${NAME}`;
const BYTES = 512 * 1024;

export const keepReserve = async (files: Files): Promise<void> => {
  try {
    if (!(await files.list(FOLDER)).includes(NAME)) {
      await withScratchFile(files, async path => {
        await writeFile(files, path, new Uint8Array(BYTES));
        await files.move(path, PATH);
      });
    }
  } catch {
    // There is no room to hold back now. Each start and deletion tries again.
  }
};

/** Runs a job, and once more with the reserve given up if the disk is full. */
export const drawingOnReserve = <Result>(
  files: Files,
  job: () => Promise<Result>,
): Promise<Result> =>
  job().catch(async error => {
    if (!(error instanceof AppError && error.code === 'storage_full')) {
      throw error;
    }
    await files.remove(PATH);
    return job();
  });
