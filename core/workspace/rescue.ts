// The way out after damage: one ZIP of files as they are, vouched for or not.
import {lightFormat} from 'date-fns/lightFormat';
import {strToU8} from 'fflate';
import intersection from 'lodash-es/intersection';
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
  /** The database, or a project's rows of it, as files by name. */
  readRecords: Host['readDatabase'];
}

export interface RescueZip {
  filePath: string;
  sizeBytes: number;
  /** What the disk would not give, or not in full. */
  unreadable: string[];
}

const zipsIn = async (files: Files, folders: string[]): Promise<string[]> =>
  (
    await Promise.all(
      folders.map(folder => listFilesUnder(files, folder).catch(() => [])),
    )
  ).flat();

/** Of every project. It needs no open database. */
export const findAllFiles = async ({
  files,
  readDatabase,
}: Pick<Host, 'files' | 'readDatabase'>): Promise<RescueContents> => ({
  zipName: `thermal-inspection-rescue-${lightFormat(new Date(), 'yyyyMMdd')}.zip`,
  imageFolders: await listImageFolders(files),
  storedZips: await zipsIn(files, await listZipFolders(files)),
  readRecords: readDatabase,
});

/** Nothing of any other project, and so not the database. */
export const findProjectFiles = async (
  {host: {files}, zips}: Workspace,
  id: string,
): Promise<RescueContents> => {
  const rows = await zips.readRawRows(id);
  const zipFolders = rows.exports.map(row => zipFolder(`${row.id}`));
  return {
    zipName: `rescue-${zipName({id, name: `${rows.project.name}`}, new Date())}`,
    imageFolders: intersection(
      await listImageFolders(files),
      rows.images.map(row => imageFolder(`${row.id}`)),
    ),
    storedZips: await zipsIn(
      files,
      intersection(await listZipFolders(files), zipFolders),
    ),
    readRecords: async () => ({
      'records.json': strToU8(JSON.stringify(rows, null, 2)),
    }),
  };
};

/** Changes nothing that it holds. It lasts until the next start or deletion. */
export const rescueFiles = async (
  files: Files,
  {zipName: name, imageFolders, storedZips, readRecords}: RescueContents,
): Promise<RescueZip> => {
  const now = new Date();
  // An earlier rescue may still be writing, with nobody waiting for it.
  const ownFolder = `${RESCUE_FOLDER}/${newId()}`;
  const filePath = `${ownFolder}/${name}`;
  const unreadable: string[] = [];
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
    const records = await orSkip(DATABASE_FILE, readRecords());
    for (const [recordsName, bytes] of Object.entries(records ?? {})) {
      await zip.add(recordsName, now, bytes);
    }
    const paths = [...storedZips];
    for (const folder of imageFolders) {
      paths.push(
        ...((await orSkip(folder, listFilesUnder(files, folder))) ?? []),
      );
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
