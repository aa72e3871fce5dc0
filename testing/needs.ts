import {existsSync, readdirSync, writeSync} from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const SHARED = path.resolve(ROOT, '../shared');

export const capturePath = name => path.join(SHARED, 'captures', name);

/** The full path of a program on PATH, or undefined. */
export const findProgram = name =>
  process.env.PATH.split(path.delimiter)
    .map(folder => path.join(folder, name))
    .find(existsSync);

const isPresent = need =>
  need === '../shared' ? existsSync(SHARED) : Boolean(findProgram(need));

/**
 * `describe` for tests that need '../shared' or programs on PATH. Where one is
 * missing, the group is skipped and says so; under CI it fails instead.
 */
export const describeNeeding = (needs, name, tests) => {
  const missing = needs.filter(need => !isPresent(need)).join(', ');
  if (!missing) {
    describe(name, tests);
  } else if (process.env.CI) {
    test(name, () => {
      throw new Error(`CI may skip nothing, but this needs ${missing}.`);
    });
  } else {
    writeSync(2, `SKIPPED (needs ${missing}): ${name}\n`);
    test.todo(`${name} (skipped: needs ${missing})`);
  }
};

/** Every real radiometric file, as `[name, path]`. */
export const realFiles = () =>
  ['captures', 'edge'].flatMap(folder =>
    readdirSync(path.join(SHARED, folder))
      .filter(name => name.endsWith('.jpg'))
      .map(name => [name.replace('.jpg', ''), path.join(SHARED, folder, name)]),
  );

export const realFile = name => Object.fromEntries(realFiles())[name];
