// The way out after damage: one ZIP of files as they are, with no checks.
import {lightFormat} from 'date-fns/lightFormat';
import {strToU8} from 'fflate';
import {zipName} from '../export/zipName';
import type {ZipWriter} from '../export/zipWriter';
import {SLICE_BYTES, writeZip} from '../export/zipWriter';
import type {Host} from '../host';
import {newId} from '../model/stamps';
import type {Files} from '../storage/files';
import {
  DATABASE_FILE,
  imageFolder,
  listFilesUnder,
  listImageFolders,
  listZipFolders,
  RESCUE_FOLDER,
  zipFolder,
} from '../storage/folders';
import type {Workspace} from './workspace';

export interface RescueContents {
  zipName: string;
  imageFolders: string[];
  /** After a lost database, these are the last copy of notes and readings. */
  storedZips: string[];
  /** Folders that could not be listed. */
  unreadable: string[];
  /** One project's rows as JSON, which then take the database's place. */
  records?: string;
}

export interface RescueZip {
  filePath: string;
  sizeBytes: number;
  /** What the disk would not give, or not in full. */
  unreadable: string[];
}

/** Takes a folder that cannot be listed as empty, and adds it to `unreadable`. */
const skippingUnreadable = (files: Files, unreadable: string[]) => ({
  list: (folder: string) =>
    files.list(folder).catch(() => {
      unreadable.push(folder);
      return [];
    }),
});

/** Finds every project's files, or those in the wanted folders, without the database. */
export const findAllFiles = async (
  {files}: Pick<Host, 'files'>,
  isWanted: (folder: string) => boolean = () => true,
): Promise<RescueContents> => {
  const unreadable: string[] = [];
  const disk = skippingUnreadable(files, unreadable);
  const zipFolders = (await listZipFolders(disk)).filter(isWanted);
  const zips = zipFolders.map(folder => listFilesUnder(disk, folder));
  return {
    zipName: `thermal-inspection-rescue-${lightFormat(new Date(), 'yyyyMMdd')}.zip`,
    imageFolders: (await listImageFolders(disk)).filter(isWanted),
    storedZips: (await Promise.all(zips)).flat(),
    unreadable,
  };
};

/** Leaves out the database, which holds the other projects too. */
export const findProjectFiles = async (
  {host, zips}: Workspace,
  id: string,
): Promise<RescueContents> => {
  const rows = await zips.readRawRows(id);
  const folders = new Set([
    ...rows.images.map(row => imageFolder(`${row.id}`)),
    ...rows.exports.map(row => zipFolder(`${row.id}`)),
  ]);
  return {
    ...(await findAllFiles(host, folder => folders.has(folder))),
    zipName: `rescue-${zipName({id, name: `${rows.project.name}`}, new Date())}`,
    records: JSON.stringify(rows, null, 2),
  };
};

/** Copies the contents into a ZIP, which lasts until the next start or deletion. */
export const rescueFiles = async (
  {files, readDatabase}: Pick<Host, 'files' | 'readDatabase'>,
  contents: RescueContents,
): Promise<RescueZip> => {
  const now = new Date();
  // An earlier rescue may still be writing, with nobody waiting for it.
  const ownFolder = `${RESCUE_FOLDER}/${newId()}`;
  const filePath = `${ownFolder}/${contents.zipName}`;
  const unreadable = [...contents.unreadable];
  const orSkip = <Value>(what: string, reading: Promise<Value>) =>
    reading.catch(() => {
      unreadable.push(what);
    });

  const addFile = async (zip: ZipWriter, path: string) => {
    const size = (await orSkip(path, files.sizeOf(path))) ?? 0;
    const sliceAt = async (at: number) =>
      at < size &&
      orSkip(path, files.readPart(path, at, Math.min(SLICE_BYTES, size - at)));
    let slice = await sliceAt(0);
    if (slice) {
      await zip.stream(path.replace(/[^ -~]/g, '_'), now, async append => {
        for (let at = SLICE_BYTES; slice; at += SLICE_BYTES) {
          await append(slice);
          slice = await sliceAt(at);
        }
      });
    }
  };

  const addAll = async (zip: ZipWriter) => {
    const records = contents.records
      ? {'records.json': strToU8(contents.records)}
      : await orSkip(DATABASE_FILE, readDatabase());
    for (const [name, bytes] of Object.entries(records ?? {})) {
      await zip.add(name, now, bytes);
    }
    const disk = skippingUnreadable(files, unreadable);
    const paths = [...contents.storedZips];
    for (const folder of contents.imageFolders) {
      paths.push(...(await listFilesUnder(disk, folder)));
    }
    for (const path of paths) {
      await addFile(zip, path);
    }
  };

  await files.remove(RESCUE_FOLDER);
  try {
    const sizeBytes = await writeZip(files, filePath, addAll);
    return {filePath, sizeBytes, unreadable};
  } catch (error) {
    await files.remove(ownFolder);
    throw error;
  }
};
