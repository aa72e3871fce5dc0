import noop from 'lodash-es/noop';
import type {Files, FileWriter} from '../../../core/storage/files';
import {objectUrlFor, revokeObjectUrls} from './objectUrls';
import {
  blobAt,
  nameOf,
  openFile,
  openFolder,
  openParent,
  unlessMissing,
  reportingFullQuota,
} from './opfs';

const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

const remove = async (path: string): Promise<void> => {
  await unlessMissing(async () =>
    (await openParent(path)).removeEntry(nameOf(path), {recursive: true}),
  );
  revokeObjectUrls(path);
};

const create = async (path: string): Promise<FileWriter> => {
  // A stream leaves the old content in place until it is closed.
  await remove(path);
  const file = await openFile(path, {create: true});
  const stream = await file.createWritable();
  return {
    write: (bytes, position) =>
      reportingFullQuota(() =>
        stream.write({type: 'write', position, data: bytes as BufferSource}),
      ),
    finish: async () => {
      await reportingFullQuota(() => stream.close());
      revokeObjectUrls(path);
    },
    abandon: () => stream.abort().catch(noop),
  };
};

/** The app's folder on the origin's private file system. */
export const files: Files = {
  remove,
  create: path => reportingFullQuota(() => create(path)),
  read: path => unlessMissing(async () => bytesOf(await blobAt(path))),
  readPart: async (path, position, length) =>
    bytesOf((await blobAt(path)).slice(position, position + length)),
  sizeOf: path => unlessMissing(async () => (await blobAt(path)).size),
  list: async path => {
    const folder = await unlessMissing(() => openFolder(path));
    const names: string[] = [];
    for await (const name of folder?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },
  // As on a phone, a missing file has an address, which fails to load.
  uriFor: async path => (await objectUrlFor(path)) ?? 'data:,',
};
