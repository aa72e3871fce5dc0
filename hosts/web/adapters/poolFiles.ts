import {strFromU8} from 'fflate';
import findKey from 'lodash-es/findKey';
import {DATABASE_FILE} from '../../../core/storage/folders';
import {unlessMissing} from './opfs';
import {isUnwritten, SLOT_HEADER_BYTES} from './poolSlot';

/** As op-sqlite and sqlite-wasm name them. */
const POOL_FOLDER = '.opsqlite-opfs-sahpool';
const SLOTS_FOLDER = '.opaque';

const FIRST_BYTES = {
  [DATABASE_FILE]: 'SQLite format 3\0',
  [`${DATABASE_FILE}-journal`]: '\xd9\xd5\x05\xf9\x20\xa1\x63\xd7',
};

const beginsWith = (bytes: Uint8Array, latin1: string): boolean =>
  strFromU8(bytes.subarray(0, latin1.length), true) === latin1;

/** Recognises a file by its content or by its slot's header, since either may be damaged. */
const nameOfFileIn = (slot: Uint8Array): string | undefined =>
  findKey(FIRST_BYTES, start =>
    beginsWith(slot.subarray(SLOT_HEADER_BYTES), start),
  ) ?? findKey(FIRST_BYTES, (_, name) => beginsWith(slot, `/${name}\0`));

/**
 * The pool's files that hold anything, read without SQLite and left as they are.
 * One that is damaged past recognition is named after its slot.
 */
export const readPoolFiles = async (): Promise<Record<string, Uint8Array>> => {
  const slots = await unlessMissing(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle(POOL_FOLDER);
    return pool.getDirectoryHandle(SLOTS_FOLDER);
  });
  const files: Record<string, Uint8Array> = {};
  for await (const handle of slots?.values() ?? []) {
    const file = await (handle as FileSystemFileHandle).getFile();
    const slot = new Uint8Array(await file.arrayBuffer());
    const content = slot.slice(SLOT_HEADER_BYTES);
    if (!isUnwritten(content)) {
      files[nameOfFileIn(slot) ?? `${DATABASE_FILE}-${handle.name}`] = content;
    }
  }
  return files;
};
