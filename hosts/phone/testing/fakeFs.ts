// @dr.pogodin/react-native-fs over a real folder, with the results and errors of
// its ReactNativeFsModule.kt and ReactNativeFs.mm.
import fs from 'node:fs';
import {DOCUMENTS, LIBRARY, Platform} from './phone';

export const DocumentDirectoryPath = DOCUMENTS;
export const LibraryDirectoryPath = LIBRARY;

const MB = 1024 * 1024;

export const disk = {
  /** The calls that fail for lack of room. */
  fullFor: [] as string[],
  /** The calls that fail for another reason. */
  brokenFor: [] as string[],
  flushed: [] as string[],
  excludedFromBackup: [] as string[],
};

beforeEach(() => {
  for (const list of Object.values(disk)) {
    list.length = 0;
  }
});

const ios = () => Platform.OS === 'ios';
const failure = (code, message) => Object.assign(new Error(message), {code});
const fails = call => [...disk.fullFor, ...disk.brokenFor].includes(call);
const missing = file =>
  failure('ENOENT', `ENOENT: no such file or directory, open '${file}'`);

/** The library reads any text that is not marked as base64 as UTF-8. */
const bytesOf = (text, encoding) =>
  Buffer.from(text, encoding === 'base64' ? 'base64' : 'utf8');

/** A full disk still shows the blocks that are reserved for the system. */
export const getFSInfo = async () => ({
  freeSpace: disk.fullFor.length > 0 ? 128 * MB : 9000 * MB,
});

export const exists = async file => fs.existsSync(file);

export const mkdir = async (folder, options?) => {
  if (fails('mkdir')) {
    throw failure('RNFS', 'Directory could not be created');
  }
  fs.mkdirSync(folder, {recursive: true});
  if (ios() && options?.NSURLIsExcludedFromBackupKey) {
    disk.excludedFromBackup.push(folder);
  }
};

export const writeFile = async (file, text, encoding) => {
  if (fails('writeFile')) {
    throw missing(file);
  }
  fs.writeFileSync(file, bytesOf(text, encoding));
};

export const write = async (file, text, position, encoding) => {
  if (ios() && disk.brokenFor.includes('write')) {
    return; // The file's handle is nil, and messages to nil succeed.
  }
  if (fails('write')) {
    throw ios()
      ? failure('ENOENT', `ENOENT: error writing file: '${file}'`)
      : missing(file);
  }
  const bytes = bytesOf(text, encoding);
  const handle = fs.openSync(file, fs.existsSync(file) ? 'r+' : 'w');
  fs.writeSync(handle, bytes, 0, bytes.length, position);
  fs.closeSync(handle);
};

export const readFile = async (file, encoding) =>
  fs.readFileSync(file).toString(encoding === 'base64' ? 'base64' : 'utf8');

export const read = async (file, length, position, encoding) =>
  fs
    .readFileSync(file)
    .subarray(position, position + length)
    .toString(encoding === 'base64' ? 'base64' : 'utf8');

export const stat = async file => ({size: fs.statSync(file).size});

export const unlink = async file => {
  if (!fs.existsSync(file)) {
    throw missing(file);
  }
  fs.rmSync(file, {recursive: true});
};

export const readdir = async folder =>
  fs.readdirSync(folder).map(name => (ios() ? name.normalize('NFC') : name));

/** Our own module's `flush`, which the library lacks. */
export const flush = async file => {
  fs.accessSync(file);
  if (fails('flush')) {
    throw failure('DiskFlush', 'fsync failed');
  }
  disk.flushed.push(file);
};
