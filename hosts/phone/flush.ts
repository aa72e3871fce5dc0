import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import DiskFlush from '../../modules/vendor-camera/src/NativeDiskFlush';
import {parentOf} from './folder';

/** Folders whose names this run of the app has flushed, and need no second flush. */
const safeFolders = new Set([DocumentDirectoryPath]);

/** A name outlasts a power cut only once each folder above it is flushed. */
export const flushName = async (path: string): Promise<void> => {
  const folder = parentOf(path);
  await DiskFlush.flush(folder);
  if (!safeFolders.has(folder)) {
    await flushName(folder);
    safeFolders.add(folder);
  }
};

/** A removed folder may be made anew, and its name must then be flushed again. */
export const forgetFoldersAt = (path: string): void => {
  for (const folder of safeFolders) {
    if (`${folder}/`.startsWith(`${path}/`)) {
      safeFolders.delete(folder);
    }
  }
};
