import type {Files} from '../files';

const isUnder = (folder, path) => path.startsWith(`${folder}/`);

/** Files in memory, which know what has been flushed. */
export class MemoryFiles implements Files {
  /** By path. Tests may look in here, and damage what they find. */
  readonly contents = new Map<string, Uint8Array>();
  private readonly unflushed = new Set<string>();

  /** As after a power cut: a file that was not flushed keeps only its name. */
  loseUnflushed() {
    this.unflushed.forEach(path => this.contents.set(path, new Uint8Array()));
    this.unflushed.clear();
  }

  async create(path) {
    let bytes = new Uint8Array();
    this.contents.set(path, bytes);
    this.unflushed.add(path);
    return {
      write: async (piece, position) => {
        if (position > bytes.length) {
          throw new Error(`Write past the end of ${path}`);
        }
        const before = bytes;
        bytes = new Uint8Array(
          Math.max(before.length, position + piece.length),
        );
        bytes.set(before);
        bytes.set(piece, position);
        this.contents.set(path, bytes);
      },
      finish: async () => {
        this.unflushed.delete(path);
      },
      abandon: async () => {},
    };
  }

  async read(path) {
    return this.contents.get(path)?.slice() ?? null;
  }

  async readPart(path, position, length) {
    const bytes = this.contents.get(path);
    if (!(position >= 0 && length > 0 && position + length <= bytes?.length)) {
      throw new Error(`Read outside ${path}`);
    }
    return bytes.slice(position, position + length);
  }

  async sizeOf(path) {
    return this.contents.get(path)?.length ?? null;
  }

  async remove(target) {
    for (const path of [...this.contents.keys()]) {
      if (path === target || isUnder(target, path)) {
        this.contents.delete(path);
        this.unflushed.delete(path);
      }
    }
  }

  async list(folder) {
    const names = [...this.contents.keys()]
      .filter(path => isUnder(folder, path))
      .map(path => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  async uriFor(path) {
    return `memory:///${path}`;
  }
}
