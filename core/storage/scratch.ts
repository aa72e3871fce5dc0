import noop from 'lodash-es/noop';
import {newId} from '../model/stamps';
import type {Files} from './files';

// For files being written. Only names that were made here are cleared: on a
// desktop, the app's folder may be one in which the user has a tmp of their own.
const SCRATCH = 'tmp';
const SCRATCH_NAME = /^inspection-[-0-9a-f]{36}\.part$/;

/** Runs a job with a path that is removed afterwards, or else at the next start. */
export const withScratchFile = async <Result>(
  files: Files,
  job: (path: string) => Promise<Result>,
): Promise<Result> => {
  const path = `${SCRATCH}/inspection-${newId()}.part`;
  try {
    return await job(path);
  } finally {
    await files.remove(path).catch(noop);
  }
};

export const clearScratchFiles = async (files: Files): Promise<void> => {
  const names = await files.list(SCRATCH).catch(() => []);
  for (const name of names.filter(each => SCRATCH_NAME.test(each))) {
    await files.remove(`${SCRATCH}/${name}`).catch(noop);
  }
};
