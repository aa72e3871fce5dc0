import {storageFull} from '../../../core/errors';

/** Beside SQLite's own folder, so that no path can reach the database. */
const APP_FOLDER = 'files';

export const openFolder = async (
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> => {
  let folder = await navigator.storage.getDirectory();
  for (const name of [APP_FOLDER, ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
};

export const nameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const openParent = (
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> =>
  openFolder(path.slice(0, path.lastIndexOf('/') + 1), options);

export const openFile = async (
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> =>
  (await openParent(path, options)).getFileHandle(nameOf(path), options);

export const blobAt = async (path: string): Promise<Blob> =>
  (await openFile(path)).getFile();

const isNamed = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

/** The result, or null if the file or one of its folders does not exist. */
export const unlessMissing = <T>(work: () => Promise<T>): Promise<T | null> =>
  work().catch(error =>
    isNamed(error, 'NotFoundError') ? null : Promise.reject(error),
  );

/** Runs a write, and reports a spent quota as the app's own error. */
export const reportingFullQuota = <T>(work: () => Promise<T>): Promise<T> =>
  work().catch(error =>
    Promise.reject(
      isNamed(error, 'QuotaExceededError') ? storageFull() : error,
    ),
  );
