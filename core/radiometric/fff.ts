import {strToU8} from 'fflate';
import {crc32} from '../crc32';
import type {Size} from '../thermal/grid';
import {concat, startsWith, viewOf} from './bytes';
import {damaged} from './refusal';

// FFF is FLIR's container of records, which a radiometric JPEG carries.

const SIGNATURE = strToU8('FFF\0');
const VERSION = 100;
const HEADER = {version: 0x14, directory: 0x18, slots: 0x1c, nextId: 0x20};
const HEADER_BYTES = 64;
const SLOT = {
  type: 0,
  subtype: 2,
  version: 4,
  id: 8,
  start: 0x0c,
  length: 0x10,
  crc: 0x1c,
};
const SLOT_BYTES = 32;
export const RECORD_HEAD_BYTES = 32;

export const RECORD_TYPES = {
  rawData: 0x01,
  photo: 0x0e,
  cameraInfo: 0x20,
  alignment: 0x2a,
} as const;

export interface FffRecord {
  type: number;
  subtype: number;
  bytes: Uint8Array;
}

/** Finds the first record of a type. Only what is asked for has to be sound. */
export type FindRecord = (type: number) => FffRecord | undefined;

export const readFff = (fff: Uint8Array): FindRecord => {
  if (fff.length < HEADER_BYTES || !startsWith(fff, SIGNATURE)) {
    throw damaged('its temperature data has no header');
  }
  const view = viewOf(fff);
  const isLittleEndian = [false, true].find(
    order => Math.floor(view.getUint32(HEADER.version, order) / 100) === 1,
  );
  const uint32At = (at: number) => view.getUint32(at, isLittleEndian);
  const directory = uint32At(HEADER.directory);
  const end = directory + uint32At(HEADER.slots) * SLOT_BYTES;
  if (isLittleEndian === undefined || end > fff.length) {
    throw damaged('the header of its temperature data is broken');
  }
  return type => {
    let slot = directory;
    while (
      slot < end &&
      view.getUint16(slot + SLOT.type, isLittleEndian) !== type
    ) {
      slot += SLOT_BYTES;
    }
    if (slot === end) {
      return undefined;
    }
    const start = uint32At(slot + SLOT.start);
    const length = uint32At(slot + SLOT.length);
    if (start + length > fff.length) {
      throw damaged('a record is cut short');
    }
    const bytes = fff.subarray(start, start + length);
    const crc = uint32At(slot + SLOT.crc);
    // Good files come with a stale checksum on the calibration, so its values are judged instead.
    if (type !== RECORD_TYPES.cameraInfo && crc !== 0 && crc !== crc32(bytes)) {
      throw damaged('a record fails its checksum');
    }
    return {
      type,
      subtype: view.getUint16(slot + SLOT.subtype, isLittleEndian),
      bytes,
    };
  };
};

/** Big-endian, which some readers assume of the header and the directory. */
export const writeFff = (records: FffRecord[]): Uint8Array => {
  const head = new Uint8Array(HEADER_BYTES + records.length * SLOT_BYTES);
  const view = viewOf(head);
  head.set(SIGNATURE);
  view.setUint32(HEADER.version, VERSION);
  view.setUint32(HEADER.directory, HEADER_BYTES);
  view.setUint32(HEADER.slots, records.length);
  view.setUint32(HEADER.nextId, 2);
  let start = head.length;
  const bodies = records.flatMap(({type, subtype, bytes}, i) => {
    const slot = HEADER_BYTES + i * SLOT_BYTES;
    view.setUint16(slot + SLOT.type, type);
    view.setUint16(slot + SLOT.subtype, subtype);
    view.setUint32(slot + SLOT.version, VERSION);
    view.setUint32(slot + SLOT.id, 1);
    view.setUint32(slot + SLOT.start, start);
    view.setUint32(slot + SLOT.length, bytes.length);
    view.setUint32(slot + SLOT.crc, crc32(bytes));
    const padding = new Uint8Array(-bytes.length & 3);
    start += bytes.length + padding.length;
    return [bytes, padding];
  });
  return concat([head, ...bodies]);
};

/** A record starts with a small number, which shows its own byte order. */
export const readRecordHead = (
  bytes: Uint8Array,
): Size & {isLittleEndian: boolean} => {
  if (bytes.length < RECORD_HEAD_BYTES) {
    throw damaged('a record is cut short');
  }
  const view = viewOf(bytes);
  const isLittleEndian = bytes[0] !== 0;
  return {
    isLittleEndian,
    width: view.getUint16(2, isLittleEndian),
    height: view.getUint16(4, isLittleEndian),
  };
};

/** Little-endian, as in all recent cameras' files. */
export const writeRecordHead = (
  orderMark: number,
  {width, height}: Size,
): Uint8Array => {
  const head = new Uint8Array(RECORD_HEAD_BYTES);
  const view = viewOf(head);
  view.setUint16(0, orderMark, true);
  view.setUint16(2, width, true);
  view.setUint16(4, height, true);
  view.setUint16(0x0c, width - 1, true);
  view.setUint16(0x10, height - 1, true);
  return head;
};
