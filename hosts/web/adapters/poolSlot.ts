// sqlite-wasm keeps each of SQLite's files in a slot of its pool: a file with a
// random name, whose header holds the real one. The patches in server/ call the
// functions that take a slot, inside SQLite's worker.

export const SLOT_HEADER_BYTES = 4096;

/** Enough for the journal of a deletion that changes some 120 pages. */
const JOURNAL_ROOM_BYTES = 512 * 1024;
const JOURNAL_HEADER_BYTES = 4096;

/** What is used of a worker's FileSystemSyncAccessHandle. */
interface Slot {
  getSize(): number;
  read(into: Uint8Array, place: {at: number}): number;
  write(bytes: Uint8Array, place: {at: number}): number;
  truncate(size: number): void;
  flush(): void;
}

export const isUnwritten = (content: Uint8Array): boolean =>
  content.every(byte => byte === 0);

/** To be called before a slot whose header names no file is erased. */
export const refuseUnlessBlank = (slot: Slot): void => {
  const content = new Uint8Array(
    Math.max(slot.getSize() - SLOT_HEADER_BYTES, 0),
  );
  slot.read(content, {at: SLOT_HEADER_BYTES});
  if (!isUnwritten(content)) {
    throw new Error("the browser's record of its file is damaged");
  }
};

/**
 * Ends a transaction by filling its journal with zeros, which SQLite takes for
 * no journal. The file keeps its room, so a deletion needs none of the quota.
 * Giving up another file would not do: Chromium grows an open file only by a
 * megabyte or more, and on a full disk its quota shrinks with what is stored.
 */
export const blankJournal = (slot: Slot): void => {
  const writeZeros = (length: number) =>
    slot.write(new Uint8Array(length), {at: SLOT_HEADER_BYTES});
  const contentBytes = () => slot.getSize() - SLOT_HEADER_BYTES;

  // Blanking the header commits. It goes first, or a crash could roll back half.
  writeZeros(Math.min(contentBytes(), JOURNAL_HEADER_BYTES));
  slot.flush();

  try {
    slot.truncate(SLOT_HEADER_BYTES + JOURNAL_ROOM_BYTES);
  } catch {
    // There is no room to take now. Each later commit tries again.
  }
  // The rest of the journal still holds the text that was deleted.
  writeZeros(contentBytes());
};
