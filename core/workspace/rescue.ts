import {lightFormat} from 'date-fns/lightFormat';
import {writeZip} from '../export/zipWriter';
import type {Host} from '../host';
import {
  DATABASE_FILE,
  listFilesUnder,
  listImageFolders,
  RESCUE_FOLDER,
} from '../storage/folders';
import {withScratchFile} from '../storage/scratch';

export interface RescueZip {
  filePath: string;
  sizeBytes: number;
  imageCount: number;
  /** What the disk would not give. */
  unreadable: string[];
}

/**
 * One ZIP of every image file and the database, as they are. It needs no open
 * database, and changes neither. It lasts until the next start or deletion.
 */
export const rescueFiles = async ({
  files,
  readDatabase,
}: Pick<Host, 'files' | 'readDatabase'>): Promise<RescueZip> => {
  const now = new Date();
  const filePath = `${RESCUE_FOLDER}/thermal-inspection-rescue-${lightFormat(now, 'yyyyMMdd')}.zip`;
  const folders = await listImageFolders(files);
  const unreadable: string[] = [];
  const orSkip = <Value>(name: string, reading: Promise<Value>) =>
    reading.catch(() => {
      unreadable.push(name);
    });

  await files.remove(RESCUE_FOLDER);
  const sizeBytes = await withScratchFile(files, async draftPath => {
    const size = await writeZip(files, draftPath, async zip => {
      const database = await orSkip(DATABASE_FILE, readDatabase());
      for (const [name, bytes] of Object.entries(database ?? {})) {
        await zip.add(name, now, bytes);
      }
      for (const folder of folders) {
        for (const path of (await orSkip(
          folder,
          listFilesUnder(files, folder),
        )) ?? []) {
          const bytes = await orSkip(path, files.read(path));
          if (bytes) {
            await zip.add(encodeURI(path), now, bytes);
          }
        }
      }
    });
    await files.move(draftPath, filePath);
    return size;
  });
  return {filePath, sizeBytes, imageCount: folders.length, unreadable};
};
