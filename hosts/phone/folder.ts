import {
  DocumentDirectoryPath,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {messageOf} from '../../core/errors';

/** All that the app stores, but for settings. share_download_paths.xml names it too. */
export const ROOT = `${DocumentDirectoryPath}/inspections`;

export const absolute = (path: string): string => `${ROOT}/${path}`;

export const parentOf = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const fileUri = (path: string): string =>
  `file://${absolute(path).split('/').map(encodeURIComponent).join('/')}`;

/** The free space that a phone reports includes a reserve that no app can use. */
const RESERVE_BYTES = 256 * 1024 * 1024;

/** Whether a write failed for lack of room. The libraries have no code for it. */
export const isDiskFull = async (error: unknown): Promise<boolean> =>
  messageOf(error).includes('ENOSPC') ||
  getFSInfo().then(
    ({freeSpace}) => freeSpace < RESERVE_BYTES,
    () => false,
  );

/**
 * iOS backs up every folder without this flag, which file operations can reset.
 * AsyncStorage lives in Application Support. On Android, the manifest opts out.
 */
export const excludeFromBackup = async (): Promise<void> => {
  if (Platform.OS === 'ios') {
    await Promise.all(
      [ROOT, `${LibraryDirectoryPath}/Application Support`].map(folder =>
        mkdir(folder, {NSURLIsExcludedFromBackupKey: true}),
      ),
    );
  }
};
