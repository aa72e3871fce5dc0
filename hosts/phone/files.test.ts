import './testing/mocks';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {writeFile} from '../../core/storage/writeFile';
import {describeFilesContract} from '../testing/filesContract';
import {files} from './files';
import {forgetFoldersAt} from './flush';
import {excludeFromBackup, ROOT} from './folder';
import * as fakeFs from './testing/fakeFs';
import {DOCUMENTS, LIBRARY, onPhone, PLATFORMS} from './testing/phone';

const {disk} = fakeFs;
const put = (name, ...values) =>
  writeFile(files, name, Uint8Array.from(values));
const flushed = () => disk.flushed.map(file => path.relative(ROOT, file));

describe.each(PLATFORMS)('%s', os => {
  onPhone(os);
  beforeEach(() => forgetFoldersAt(ROOT));

  describeFilesContract('phone', () => files);

  test('only Android refuses a file past 2 GiB, which it could not read back', async () => {
    const write = jest.spyOn(fakeFs, 'write').mockResolvedValue();
    const writer = await files.create('exports/a/b.zip');
    await writer.write(Uint8Array.of(1), 2 ** 31 - 2);
    const refusal = await writer
      .write(Uint8Array.of(1), 2 ** 31 - 1)
      .catch(({message}) => message);
    write.mockRestore();
    expect(refusal).toBe(
      os === 'android'
        ? 'This is too much to export: a ZIP holds at most 2 GB on Android.'
        : undefined,
    );
  });

  test('flushes a file, then each folder that leads to it', async () => {
    await put('images/a/b.png', 1);
    expect(flushed()).toEqual([
      'images/a/b.png',
      'images/a',
      'images',
      '',
      '..',
    ]);
  });

  test('a later capture flushes its three files, their names and its folder’s', async () => {
    await put('images/first/a', 1);
    disk.flushed.length = 0;
    for (const name of ['a', 'b', 'c']) {
      await put(`images/next/${name}`, 1);
    }
    expect(flushed()).toEqual([
      ...['images/next/a', 'images/next', 'images'],
      ...['images/next/b', 'images/next'],
      ...['images/next/c', 'images/next'],
    ]);
  });

  test('flushes the name of a new folder inside an old one', async () => {
    await put('images/a/b', 1);
    disk.flushed.length = 0;
    await put('images/a/new/b', 1);
    expect(flushed()).toEqual(['images/a/new/b', 'images/a/new', 'images/a']);
  });

  test('flushes the names of folders that were removed and made anew', async () => {
    await put('images/a/b/c', 1);
    await files.remove('images/a');
    disk.flushed.length = 0;
    await put('images/a/b/c', 1);
    expect(flushed()).toEqual([
      'images/a/b/c',
      'images/a/b',
      'images/a',
      'images',
    ]);
  });

  describe.each(['mkdir', 'writeFile', 'write', 'flush'])(
    'when %s fails',
    call => {
      const store = () => put('images/a', 1);

      test('on a full disk, storage is short', async () => {
        disk.fullFor.push(call);
        await expect(store()).rejects.toMatchObject({code: 'storage_full'});
      });

      test('with room to spare, it is some other error', async () => {
        disk.brokenFor.push(call);
        await expect(store()).rejects.not.toMatchObject({code: 'storage_full'});
      });
    },
  );

  test('an address leads to its file, whatever the names hold', async () => {
    await put('images/50% #щит?.png', 7);
    const uri = await files.uriFor('images/50% #щит?.png');
    expect(uri).toMatch(/^file:\/\/\/[!-~]+$/);
    expect([...readFileSync(new URL(uri))]).toEqual([7]);
  });

  test('iOS alone needs the stored folders marked as not for backup', async () => {
    await excludeFromBackup();
    expect(disk.excludedFromBackup).toEqual(
      os === 'ios'
        ? [`${DOCUMENTS}/inspections`, `${LIBRARY}/Application Support`]
        : [],
    );
  });
});
