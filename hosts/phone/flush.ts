import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import DiskFlush from '../../modules/vendor-camera/src/NativeDiskFlush';
import {parentOf} from './folder';

/** Folders whose names this run of the app has flushed, and need no second flush. */
const safeFolders = new Set([DocumentDirectoryPath]);

/** A name is safe once its folder is flushed, and that folder's name is safe. */
export const flushName = async (path: string): Promise<void> => {
  const folder = parentOf(path);
  await DiskFlush.flush(folder);
  if (!safeFolders.has(folder)) {
    await flushName(folder);
    safeFolders.add(folder);
  }
};

/** A folder that is removed may be made anew, under a name that is not yet safe. */
export const forgetFoldersAt = (path: string): void => {
  for (const folder of safeFolders) {
    if (`${folder}/`.startsWith(`${path}/`)) {
      safeFolders.delete(folder);
    }
  }
};
