import {closeSync, openSync, readSync} from 'node:fs';
import {open, readFile, readdir, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {FileWriter, Files} from '../../core/storage/files';
import {makeFolder, syncFolder, unlessMissing, writing} from './disk';

/** A Buffer may be a slice of Node's shared pool. */
export const wholeBytes = (buffer: Buffer): Uint8Array =>
  buffer.length === buffer.buffer.byteLength
    ? new Uint8Array(buffer.buffer)
    : new Uint8Array(buffer);

const createWriter = async (file: string): Promise<FileWriter> => {
  await makeFolder(path.dirname(file));
  const handle = await open(file, 'w');
  return {
    write: (bytes, position) =>
      writing(async () => {
        // A disk that is nearly full takes a part, and fails only the next write.
        for (let done = 0; done < bytes.length;) {
          const rest = bytes.length - done;
          const step = await handle.write(bytes, done, rest, position + done);
          done += step.bytesWritten;
        }
      }),
    finish: () =>
      writing(async () => {
        await handle.sync().finally(() => handle.close());
        await syncFolder(path.dirname(file));
      }),
    abandon: () => handle.close().catch(() => {}),
  };
};

export const createFiles = (root: string): Files => {
  const locate = (stored: string) => path.resolve(root, stored);
  return {
    create: stored => writing(() => createWriter(locate(stored))),
    read: stored =>
      unlessMissing(readFile(locate(stored)).then(wholeBytes), null),
    // Synchronous, since awaiting open, read and close takes longer than the read.
    readPart: async (stored, position, length) => {
      const file = openSync(locate(stored), 'r');
      try {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(file, bytes, 0, length, position));
      } finally {
        closeSync(file);
      }
    },
    sizeOf: stored =>
      unlessMissing(
        stat(locate(stored)).then(({size}) => size),
        null,
      ),
    remove: stored =>
      unlessMissing(
        rm(locate(stored), {recursive: true}).then(() =>
          syncFolder(path.dirname(locate(stored))),
        ),
        undefined,
      ),
    list: folder => unlessMissing(readdir(locate(folder)), []),
    uriFor: async stored => pathToFileURL(locate(stored)).href,
  };
};
