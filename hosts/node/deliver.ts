import {createHash} from 'node:crypto';
import {createReadStream, existsSync} from 'node:fs';
import {
  copyFile,
  link,
  open,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {hasCode, makeFolder, syncFolder, writing} from './disk';

const draftName = (pid: number) => `.thermal-inspection-${pid}.part`;

const isRunning = (pid: number): boolean => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return hasCode(error, 'EPERM');
  }
};

/** Removes the half-made copies of commands that were killed. */
const removeDeadDrafts = async (folder: string): Promise<void> => {
  for (const name of await readdir(folder)) {
    const pid = Number(/\d+/.exec(name));
    if (name === draftName(pid) && !isRunning(pid)) {
      await rm(path.join(folder, name), {force: true});
    }
  }
};

/** Gives a file a name, unless that is taken. A link cannot replace a file. */
const claimName = async (draft: string, target: string): Promise<boolean> => {
  try {
    await link(draft, target);
  } catch {
    if (existsSync(target)) {
      return false;
    }
    // USB sticks and some network drives have no links.
    await rename(draft, target);
  }
  return true;
};

const digestOf = async (file: string): Promise<string> => {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
};

/** An earlier delivery of the very same bytes. */
const findCopy = async (
  file: string,
  folder: string,
): Promise<string | undefined> => {
  const {size} = await stat(file);
  for (const name of await readdir(folder)) {
    const other = path.join(folder, name);
    if (
      name.startsWith(path.parse(file).name) &&
      (await stat(other)).size === size &&
      (await digestOf(other)) === (await digestOf(file))
    ) {
      return other;
    }
  }
};

/**
 * Copies a file into a folder, where it appears whole or not at all. It never
 * replaces one: the second "a.zip" is "a-2.zip", unless it is the same.
 * Resolves to the copy's path.
 */
export const deliver = (file: string, folder: string): Promise<string> =>
  writing(async () => {
    await makeFolder(folder);
    await removeDeadDrafts(folder);
    const copy = await findCopy(file, folder);
    if (copy) {
      return copy;
    }
    const {name, ext} = path.parse(file);
    const draft = path.join(folder, draftName(process.pid));
    let target = path.join(folder, name + ext);
    try {
      // A draft left under this process's id may be a link to a delivered file.
      await rm(draft, {force: true});
      await copyFile(file, draft);
      const handle = await open(draft, 'r+');
      await handle.sync().finally(() => handle.close());
      for (let number = 2; !(await claimName(draft, target)); number++) {
        target = path.join(folder, `${name}-${number}${ext}`);
      }
    } finally {
      await rm(draft, {force: true});
    }
    await syncFolder(folder);
    return target;
  });
