import {strFromU8, unzipSync} from 'fflate';
import type {Manifest} from '../export/manifest';
import {MANIFEST_NAME} from '../export/manifest';
import type {Files} from '../storage/files';
import type {ZipStore} from '../storage/zipStore';

const numbersIn = (zip: Uint8Array): number[] => {
  const entries = unzipSync(zip, {filter: ({name}) => name === MANIFEST_NAME});
  const {images}: Manifest = JSON.parse(strFromU8(entries[MANIFEST_NAME]));
  return images.map(({number}) => number);
};

/** Ends the upgrade from database 1: only its ZIPs know which numbers they hold. */
export const countOldZips = async (
  files: Files,
  zips: ZipStore,
): Promise<void> => {
  for (const record of await zips.listUncounted().catch(() => [])) {
    try {
      const zip = await files.read(record.filePath);
      if (zip) {
        await zips.setImageNumbers(record, numbersIn(zip));
      }
    } catch {
      // A ZIP that cannot be read must not keep the projects shut.
    }
  }
};
