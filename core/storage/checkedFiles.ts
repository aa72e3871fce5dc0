import {crc32} from '../crc32';
import type {FileCheck, Files, StoredFile} from './files';
import {writeFile} from './writeFile';

export type Fault = 'is missing' | 'is damaged' | 'cannot be read';

/** Writes and flushes a file, and gives the size and CRC to check it by. */
export const writeChecked = async (
  files: Files,
  path: string,
  bytes: Uint8Array,
): Promise<StoredFile> => {
  await writeFile(files, path, bytes);
  return {path, sizeBytes: bytes.length, crc32: crc32(bytes)};
};

/** A file's bytes, if they are those that were saved. */
export const readChecked = async (
  files: Files,
  path: string,
  check: FileCheck | undefined,
): Promise<Uint8Array | Fault> => {
  try {
    const bytes = await files.read(path);
    if (!bytes) {
      return 'is missing';
    }
    return bytes.length === check?.sizeBytes && crc32(bytes) === check.crc32
      ? bytes
      : 'is damaged';
  } catch {
    // One bad sector must not hold back the other files.
    return 'cannot be read';
  }
};
