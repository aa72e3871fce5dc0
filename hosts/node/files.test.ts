import fs from 'node:fs';
import path from 'node:path';
import {writeFile} from '../../core/storage/writeFile';
import {createFiles} from './files';
import {scratchFolders} from './testing/scratch';

const newFolder = scratchFolders();
const {open} = fs.promises;

/** Changes every file handle that is opened from now on. */
const onHandles = change =>
  jest.spyOn(fs.promises, 'open').mockImplementation(async (file, flags) => {
    const handle = await open(file, flags);
    change(handle, file);
    return handle;
  });

afterEach(() => jest.restoreAllMocks());

test('flushes a file, and every folder that gained or lost a name', async () => {
  const root = newFolder();
  const files = createFiles(root);
  const flushed = [];
  onHandles((handle, file) => {
    handle.sync = async () => flushed.push(path.relative(root, file));
  });
  const expectFlushed = (...paths) =>
    expect(flushed.splice(0).sort()).toEqual(paths);

  await writeFile(files, 'tmp/a/b', Uint8Array.of(1));
  expectFlushed('', 'tmp', 'tmp/a', 'tmp/a/b');
  await files.remove('tmp/a');
  expectFlushed('tmp');
});

test('a write that the system takes in parts is completed', async () => {
  const files = createFiles(newFolder());
  onHandles(handle => {
    const write = handle.write.bind(handle);
    handle.write = (bytes, offset, _, position) =>
      write(bytes, offset, 1, position);
  });
  await writeFile(files, 'a', Uint8Array.of(1, 2, 3));
  expect([...(await files.read('a'))]).toEqual([1, 2, 3]);
});

test.each(['write', 'sync'])(
  'ENOSPC from %s is "Not enough storage"',
  async step => {
    const handles = [];
    onHandles(handle => {
      handles.push(handle);
      handle[step] = () => Promise.reject({code: 'ENOSPC'});
    });
    await expect(
      writeFile(createFiles(newFolder()), 'a', Uint8Array.of(1)),
    ).rejects.toMatchObject({
      code: 'storage_full',
      message: 'Not enough storage',
    });
    expect(handles.map(({fd}) => fd)).toEqual([-1]);
  },
);
