// The records of a plain ZIP (no ZIP64) whose entries are stored, not deflated.
import {clamp} from 'date-fns/clamp';
import {strFromU8, strToU8} from 'fflate';
import sumBy from 'lodash-es/sumBy';
import {viewOf} from '../bytes';
import {zipTooLarge} from '../errors';

export interface ZipEntry {
  /** ASCII, which every reader decodes alike. */
  name: string;
  /** As `dosTime` gives it. */
  modified: number;
  sizeBytes: number;
  crc32: number;
  /** Where its local header starts. */
  offset: number;
}

const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_HEADER_BYTES = 46;
export const END_RECORD_BYTES = 22;
const MAX_ENTRIES = 0xffff;
const MAX_BYTES = 0xffffffff;
/** 1.0, and as "made by" also MS-DOS, whose attributes may all be zero. */
const VERSION = 10;

type Sized = Pick<ZipEntry, 'name' | 'sizeBytes'>;

/** Refuses entries that a plain ZIP cannot hold. */
export const assertFitsZip = (entries: Sized[]): void => {
  if (entries.length > MAX_ENTRIES) {
    throw zipTooLarge('65,535 files');
  }
  const sizeBytes = sumBy(
    entries,
    entry =>
      LOCAL_HEADER_BYTES +
      DIRECTORY_HEADER_BYTES +
      2 * entry.name.length +
      entry.sizeBytes,
  );
  if (sizeBytes + END_RECORD_BYTES > MAX_BYTES) {
    throw zipTooLarge('4 GB');
  }
};

/** Local time in steps of two seconds, within the years that the field holds. */
export const dosTime = (moment: Date): number => {
  const date = clamp(moment, {
    start: new Date(1980, 0, 1),
    end: new Date(2107, 11, 31, 23, 59, 58),
  });
  return (
    ((date.getFullYear() - 1980) << 25) |
    ((date.getMonth() + 1) << 21) |
    (date.getDate() << 16) |
    (date.getHours() << 11) |
    (date.getMinutes() << 5) |
    (date.getSeconds() >> 1)
  );
};

/** The fields that both headers share start at `at`. Flags and method are 0. */
const header = (
  entry: ZipEntry,
  signature: number,
  length: number,
  at: number,
): Uint8Array => {
  const {name} = entry;
  const bytes = new Uint8Array(length + name.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, signature, true);
  view.setUint16(at, VERSION, true);
  view.setUint32(at + 6, entry.modified, true);
  view.setUint32(at + 10, entry.crc32, true);
  view.setUint32(at + 14, entry.sizeBytes, true);
  view.setUint32(at + 18, entry.sizeBytes, true);
  view.setUint16(at + 22, name.length, true);
  bytes.set(strToU8(name, true), length);
  return bytes;
};

export const localHeaderLength = (name: string): number =>
  LOCAL_HEADER_BYTES + name.length;

export const localHeader = (entry: ZipEntry): Uint8Array =>
  header(entry, 0x04034b50, LOCAL_HEADER_BYTES, 4);

/** The central directory, to be written at `offset`, and the end record. */
export const directory = (entries: ZipEntry[], offset: number): Uint8Array => {
  const length = sumBy(entries, e => DIRECTORY_HEADER_BYTES + e.name.length);
  const bytes = new Uint8Array(length + END_RECORD_BYTES);
  const view = new DataView(bytes.buffer);
  let at = 0;
  for (const entry of entries) {
    const record = header(entry, 0x02014b50, DIRECTORY_HEADER_BYTES, 6);
    bytes.set(record, at);
    view.setUint16(at + 4, VERSION, true);
    view.setUint32(at + 42, entry.offset, true);
    at += record.length;
  }
  view.setUint32(at, 0x06054b50, true);
  view.setUint16(at + 8, entries.length, true);
  view.setUint16(at + 10, entries.length, true);
  view.setUint32(at + 12, length, true);
  view.setUint32(at + 16, offset, true);
  return bytes;
};

export const directoryOffsetIn = (endRecord: Uint8Array): number =>
  viewOf(endRecord).getUint32(16, true);

/** What `directory` was made from. Damaged bytes give entries that make other bytes. */
export const entriesIn = (bytes: Uint8Array): ZipEntry[] => {
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];
  for (let at = 0; at + DIRECTORY_HEADER_BYTES < bytes.length;) {
    const nameAt = at + DIRECTORY_HEADER_BYTES;
    const end = nameAt + view.getUint16(at + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(nameAt, end), true),
      modified: view.getInt32(at + 12, true),
      crc32: view.getUint32(at + 16, true),
      sizeBytes: view.getUint32(at + 20, true),
      offset: view.getUint32(at + 42, true),
    });
    at = end;
  }
  return entries;
};
