import type {Files} from './files';

type Lister = Pick<Files, 'list'>;

const ID = /^[-0-9a-f]{36}$/;

export const DATABASE_FILE = 'inspections.db';

export const imageFolder = (id: string): string => `images/${id}`;
export const zipFolder = (id: string): string => `exports/${id}`;

/** Beside the other ZIPs, since a phone may share only from there. */
export const RESCUE_FOLDER = zipFolder('rescue');

/** Only names that are ids: on a desktop, the user's own files may lie among them. */
const listOwnFolders = async (files: Lister, parent: string) =>
  (await files.list(parent)).filter(name => ID.test(name)).sort();

export const listImageFolders = async (files: Lister): Promise<string[]> =>
  (await listOwnFolders(files, 'images')).map(imageFolder);

export const listZipFolders = async (files: Lister): Promise<string[]> =>
  (await listOwnFolders(files, 'exports')).map(zipFolder);

/** Up to version 1.1.0 a ZIP was written in tmp/ first, where a crash left it. */
export const listOldZipDrafts = async (files: Lister): Promise<string[]> =>
  (await files.list('tmp'))
    .filter(name => /^inspection-[-0-9a-f]{36}\.part$/.test(name))
    .map(name => `tmp/${name}`);

/** Includes the subfolder of an image's adjustment. */
export const listFilesUnder = async (
  files: Lister,
  folder: string,
): Promise<string[]> => {
  const paths: string[] = [];
  for (const name of (await files.list(folder)).sort()) {
    const path = `${folder}/${name}`;
    paths.push(...(ID.test(name) ? await listFilesUnder(files, path) : [path]));
  }
  return paths;
};

/** `Host.readDatabase`, where SQLite keeps its files in the app's folder. */
export const readDatabaseFiles = async (
  files: Files,
): Promise<Record<string, Uint8Array>> => {
  const contents: Record<string, Uint8Array> = {};
  for (const name of [DATABASE_FILE, `${DATABASE_FILE}-journal`]) {
    const bytes = await files.read(name);
    if (bytes?.length) {
      contents[name] = bytes;
    }
  }
  return contents;
};
