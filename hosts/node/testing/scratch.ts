import {mkdtempSync, rmSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Gives a maker of empty folders, which are removed after the test file. */
export const scratchFolders = () => {
  let root;
  afterAll(() => root && rmSync(root, {recursive: true, force: true}));
  return () => {
    root ??= mkdtempSync(path.join(os.tmpdir(), 'thermal-test-'));
    return mkdtempSync(path.join(root, 'f'));
  };
};
