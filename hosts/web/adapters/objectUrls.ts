import {blobAt, unlessMissing} from './opfs';

/** At most one object URL for each stored file. They hold none of its bytes. */
const urls = new Map<string, string>();

/** Null if there is no such file. */
export const objectUrlFor = (path: string): Promise<string | null> =>
  unlessMissing(async () => {
    const blob = await blobAt(path);
    const url = urls.get(path) ?? URL.createObjectURL(blob);
    urls.set(path, url);
    return url;
  });

/** Call when the file at `path`, or any under it, has changed or gone. */
export const revokeObjectUrls = (path: string): void => {
  for (const [storedPath, url] of urls) {
    if (storedPath === path || storedPath.startsWith(`${path}/`)) {
      URL.revokeObjectURL(url);
      urls.delete(storedPath);
    }
  }
};
