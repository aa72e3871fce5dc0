import {mkdtempSync, rmSync} from 'node:fs';
import {mkdir, open} from 'node:fs/promises';
import {constants, tmpdir} from 'node:os';
import path from 'node:path';
import attempt from 'lodash-es/attempt';
import {storageFull} from '../../core/errors';

/** A full disk, a used-up quota, and a limit on the size of files. */
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG'];

export const hasCode = (error: unknown, ...codes: string[]): boolean =>
  codes.includes((error as NodeJS.ErrnoException).code ?? '');

/** Runs a job that writes, and reports a lack of room in the app's words. */
export const writing = <Result>(job: () => Promise<Result>): Promise<Result> =>
  job().catch(error => {
    throw hasCode(error, ...NO_ROOM) ? storageFull() : error;
  });

/** Resolves to `fallback` where a job finds no such file or folder. */
export const unlessMissing = <Result, Fallback>(
  job: Promise<Result>,
  fallback: Fallback,
): Promise<Result | Fallback> =>
  job.catch(error =>
    hasCode(error, 'ENOENT') ? fallback : Promise.reject(error),
  );

/** Flushes the names in a folder, which flushing its files does not do. */
export const syncFolder = async (folder: string): Promise<void> => {
  if (process.platform === 'win32') {
    // Windows cannot flush a folder, and NTFS journals names by itself.
    return;
  }
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
};

/** Makes a folder and those above it, and flushes each new name. */
export const makeFolder = async (folder: string): Promise<void> => {
  const topmost = await mkdir(folder, {recursive: true});
  let made = path.resolve(folder);
  while (topmost && made.length >= path.resolve(topmost).length) {
    made = path.dirname(made);
    await syncFolder(made);
  }
};

/** A new folder, which is removed when the process ends. */
export const temporaryFolder = (prefix: string): string => {
  const folder = mkdtempSync(path.join(tmpdir(), prefix));
  const remove = () => rmSync(folder, {recursive: true, force: true});
  // A write that is still under way can add a file during the first try.
  process.on('exit', () => {
    attempt(remove);
    remove();
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return folder;
};
