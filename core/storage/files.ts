/** A file being written. Exactly one of `finish` and `abandon` ends it. */
export interface FileWriter {
  /** Writes at `position`, which is at most the file's current length. */
  write(bytes: Uint8Array, position: number): Promise<void>;
  /** Closes the file, and resolves once it and its name are flushed to disk. */
  finish(): Promise<void>;
  /** Lets go of the file without flushing or removing it. Never rejects. */
  abandon(): Promise<void>;
}

/**
 * The app's private folder. Paths are relative to it, with `/` between names.
 * A write that fails for lack of room rejects with `storageFull()`.
 */
export interface Files {
  /** Starts an empty file, replacing any that is there, and makes its folders. */
  create(path: string): Promise<FileWriter>;
  /** The whole file, spanning its whole buffer, or null if there is none. */
  read(path: string): Promise<Uint8Array | null>;
  /** So many bytes from `position`, which must all lie within the file. */
  readPart(path: string, position: number, length: number): Promise<Uint8Array>;
  /** In bytes, or null if there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The names directly in a folder, in any order. A missing one has none. */
  list(folder: string): Promise<string[]>;
  /** An address from which an `Image` can show the file. */
  uriFor(path: string): Promise<string>;
}

/** A file's size and CRC when it was saved. */
export interface FileCheck {
  sizeBytes: number;
  crc32: number;
}

export interface StoredFile extends FileCheck {
  path: string;
}
