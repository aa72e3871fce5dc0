import {strFromU8} from 'fflate';
import {unlessMissing} from './opfs';
import {isUnwritten, SLOT_HEADER_BYTES} from './poolSlot';

/** As op-sqlite and sqlite-wasm name them. */
const POOL_FOLDER = '.opsqlite-opfs-sahpool';
const SLOTS_FOLDER = '.opaque';

const DATABASE_START = 'SQLite format 3\0';
const JOURNAL_START = '\xd9\xd5\x05\xf9\x20\xa1\x63\xd7';

const beginsWith = (bytes: Uint8Array, latin1: string): boolean =>
  strFromU8(bytes.subarray(0, latin1.length), true) === latin1;

/** By the content or else by the slot's header, since either may be damaged. */
const nameOfFileIn = (
  slot: Uint8Array,
  database: string,
): string | undefined => {
  const starts = {
    [database]: DATABASE_START,
    [`${database}-journal`]: JOURNAL_START,
  };
  const names = Object.keys(starts);
  return (
    names.find(name =>
      beginsWith(slot.subarray(SLOT_HEADER_BYTES), starts[name]),
    ) ?? names.find(name => beginsWith(slot, `/${name}\0`))
  );
};

/**
 * The pool's files that hold anything, read without SQLite and left as they are.
 * One that is damaged past recognition is named after its slot.
 */
export const readPoolFiles = async (
  database: string,
): Promise<Record<string, Uint8Array>> => {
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
      files[nameOfFileIn(slot, database) ?? `${database}-${handle.name}`] =
        content;
    }
  }
  return files;
};
