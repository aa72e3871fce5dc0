import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {storageFull, zipTooLarge} from '../../core/errors';
import type {Files, FileWriter} from '../../core/storage/files';
import DiskFlush from '../../modules/vendor-camera/src/NativeDiskFlush';
import {base64} from './base64';
import {flushName, forgetFoldersAt} from './flush';
import {absolute, fileUri, isDiskFull, parentOf} from './folder';

/** On Android the library reads at a 32-bit position, so a longer ZIP could not be checked. */
const ANDROID_MAX_BYTES = 2 ** 31 - 1;

const writing = async (work: () => Promise<void>): Promise<void> => {
  try {
    await work();
  } catch (error) {
    throw (await isDiskFull(error)) ? storageFull() : error;
  }
};

/** The library opens the file anew for each write, so there is nothing to close. */
const writerFor = (file: string): FileWriter => {
  let length = 0;
  return {
    write: async (bytes, position) => {
      length = Math.max(length, position + bytes.length);
      if (Platform.OS === 'android' && length > ANDROID_MAX_BYTES) {
        throw zipTooLarge('2 GB on Android');
      }
      await writing(() =>
        fs.write(file, base64.encode(bytes), position, 'base64'),
      );
    },
    finish: () =>
      writing(async () => {
        await DiskFlush.flush(file);
        // On iOS a write to a file that cannot be opened reports success.
        if ((await fs.stat(file)).size !== length) {
          throw new Error('The file was not written in full.');
        }
        await flushName(file);
      }),
    abandon: async () => {},
  };
};

export const files: Files = {
  create: async path => {
    const file = absolute(path);
    await writing(async () => {
      await fs.mkdir(parentOf(file));
      await fs.writeFile(file, '', 'base64');
    });
    return writerFor(file);
  },

  read: async path =>
    (await fs.exists(absolute(path)))
      ? base64.decode(await fs.readFile(absolute(path), 'base64'))
      : null,

  readPart: async (path, position, length) =>
    base64.decode(await fs.read(absolute(path), length, position, 'base64')),

  sizeOf: async path =>
    (await fs.exists(absolute(path)))
      ? (await fs.stat(absolute(path))).size
      : null,

  remove: async path => {
    forgetFoldersAt(absolute(path));
    if (await fs.exists(absolute(path))) {
      await fs.unlink(absolute(path));
    }
  },

  list: async folder =>
    (await fs.exists(absolute(folder))) ? fs.readdir(absolute(folder)) : [],

  uriFor: async path => fileUri(path),
};
