import {crc32} from '../crc32';
import type {Files, FileWriter} from '../storage/files';
import {fillFile} from '../storage/writeFile';
import type {ZipEntry} from './zipRecords';
import {
  assertFitsZip,
  directory,
  dosTime,
  localHeader,
  localHeaderLength,
} from './zipRecords';

/**
 * A slice's CRC takes some 20 ms on Hermes, and the screen draws while the host
 * writes or reads the next. A timer between slices would stall in the background.
 */
export const SLICE_BYTES = 1024 * 1024;

/**
 * Writes a ZIP of stored entries, one call at a time, keeping none of their
 * bytes. An entry's header is filled in afterwards, so it holds the real size
 * and CRC: streaming readers cannot find the end of a stored entry otherwise.
 */
export class ZipWriter {
  private readonly entries: ZipEntry[] = [];
  private length = 0;

  constructor(private readonly file: Pick<FileWriter, 'write'>) {}

  add(name: string, modified: Date, bytes: Uint8Array): Promise<ZipEntry> {
    return this.stream(name, modified, append => append(bytes));
  }

  /** For an entry that `produce` makes piece by piece. */
  async stream(
    name: string,
    modified: Date,
    produce: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
  ): Promise<ZipEntry> {
    if (!/^[ -~]+$/.test(name)) {
      throw new Error(`A name in the ZIP must be ASCII: "${name}"`);
    }
    const entry = {
      name,
      modified: dosTime(modified),
      sizeBytes: 0,
      crc32: 0,
      offset: this.length,
    };
    await this.append(new Uint8Array(localHeaderLength(name)));
    await produce(async bytes => {
      for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        const slice = bytes.subarray(at, at + SLICE_BYTES);
        entry.crc32 = crc32(slice, entry.crc32);
        entry.sizeBytes += slice.length;
        await this.append(slice);
      }
    });
    await this.file.write(localHeader(entry), entry.offset);
    this.entries.push(entry);
    return entry;
  }

  /** Writes the directory, and gives the ZIP's size. The file stays open. */
  async end(): Promise<number> {
    assertFitsZip(this.entries);
    await this.append(directory(this.entries, this.length));
    return this.length;
  }

  private async append(bytes: Uint8Array): Promise<void> {
    await this.file.write(bytes, this.length);
    this.length += bytes.length;
  }
}

/** Makes a ZIP of what `addEntries` adds, flushes it, and resolves to its size. */
export const writeZip = (
  files: Files,
  path: string,
  addEntries: (zip: ZipWriter) => Promise<void>,
): Promise<number> =>
  fillFile(files, path, async file => {
    const zip = new ZipWriter(file);
    await addEntries(zip);
    return zip.end();
  });
