import {startsWith} from '../bytes';
import {crc32} from '../crc32';
import type {Fault} from '../storage/checkedFiles';
import type {Files} from '../storage/files';
import type {ZipEntry} from './zipRecords';
import {
  directory,
  directoryOffsetIn,
  END_RECORD_BYTES,
  entriesIn,
  localHeader,
} from './zipRecords';
import {SLICE_BYTES} from './zipWriter';

type ReadSpan = (start: number, end: number) => Promise<Uint8Array>;

/** A directory of 65,535 entries is far smaller. */
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

const holdsEntry = async (read: ReadSpan, entry: ZipEntry, end: number) => {
  const header = localHeader(entry);
  if (entry.offset + header.length + entry.sizeBytes !== end) {
    return false;
  }
  let crc = 0;
  for (let at = entry.offset; at < end; at += SLICE_BYTES) {
    const slice = await read(at, Math.min(end, at + SLICE_BYTES));
    const start = at === entry.offset ? header.length : 0;
    if (start > 0 && !startsWith(slice, header)) {
      return false;
    }
    crc = crc32(slice.subarray(start), crc);
  }
  return crc === entry.crc32;
};

const isWhole = async (read: ReadSpan, size: number): Promise<boolean> => {
  const start = directoryOffsetIn(await read(size - END_RECORD_BYTES, size));
  if (start >= size || size - start > MAX_DIRECTORY_BYTES) {
    return false;
  }
  const stored = await read(start, size);
  const entries = entriesIn(stored);
  if (!startsWith(stored, directory(entries, start))) {
    return false;
  }
  for (const [index, entry] of entries.entries()) {
    const end = entries[index + 1]?.offset ?? start;
    if (!(await holdsEntry(read, entry, end))) {
      return false;
    }
  }
  return true;
};

/**
 * What is wrong with a ZIP that this app wrote, or null. Each byte is held
 * against the ZIP's own CRCs or its directory, one slice at a time.
 */
export const checkZip = async (
  files: Files,
  path: string,
): Promise<Fault | null> => {
  const read: ReadSpan = (start, end) =>
    files.readPart(path, start, end - start);
  try {
    const size = await files.sizeOf(path);
    if (size === null) {
      return 'is missing';
    }
    return size >= END_RECORD_BYTES && (await isWhole(read, size))
      ? null
      : 'is damaged';
  } catch {
    return 'cannot be read';
  }
};
