import {openFile, unlessMissing} from './opfs';

/** As on a phone, a missing file has an address, which fails to load. */
export const MISSING_FILE_URL = 'data:,';

export interface ObjectUrls {
  get(path: string): Promise<string>;
  /** Call when the file at `path`, or any under it, has changed or gone. */
  release(path: string): void;
}

/** At most one object URL for each stored file. They hold none of its bytes. */
export const createObjectUrls = (): ObjectUrls => {
  const urls = new Map<string, string>();
  return {
    get: async path => {
      const file = await unlessMissing(async () =>
        (await openFile(path)).getFile(),
      );
      if (!file) {
        return MISSING_FILE_URL;
      }
      const url = urls.get(path) ?? URL.createObjectURL(file);
      urls.set(path, url);
      return url;
    },
    release: path => {
      for (const [storedPath, url] of urls) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) {
          URL.revokeObjectURL(url);
          urls.delete(storedPath);
        }
      }
    },
  };
};
