import type {Files} from '../../core/storage/files';
import {writeFile} from '../../core/storage/writeFile';

const bytes = (...values) => Uint8Array.from(values);

/** What every `Files` must do. `createFiles` gives an empty folder each time. */
export const describeFilesContract = (
  name: string,
  createFiles: () => Files | Promise<Files>,
) =>
  describe(`files contract: ${name}`, () => {
    let files: Files;
    const put = (path, ...values) => writeFile(files, path, bytes(...values));
    const contentOf = async path => {
      const content = await files.read(path);
      return content && [...content];
    };
    const namesIn = async folder => (await files.list(folder)).sort();

    beforeEach(async () => {
      files = await createFiles();
    });

    test('makes folders, and reads back every byte value', async () => {
      const all = Array.from({length: 256}, (_, value) => value);
      await put('images/a/b.bin', ...all);
      expect(await contentOf('images/a/b.bin')).toEqual(all);
    });

    test('what is read spans its whole buffer', async () => {
      await put('tmp/a', 1, 2, 3);
      expect((await files.read('tmp/a')).buffer.byteLength).toBe(3);
    });

    test('reads a part of a file, and gives its size', async () => {
      await put('tmp/a', 1, 2, 3, 4, 5);
      expect([...(await files.readPart('tmp/a', 1, 2))]).toEqual([2, 3]);
      expect([...(await files.readPart('tmp/a', 3, 2))]).toEqual([4, 5]);
      await expect(files.readPart('tmp/none', 0, 1)).rejects.toBeDefined();
      expect(await files.sizeOf('tmp/a')).toBe(5);
      expect(await files.sizeOf('tmp/none')).toBeNull();
    });

    test('tells a missing file from an empty one', async () => {
      await (await files.create('tmp/empty')).finish();
      expect(await contentOf('tmp/empty')).toEqual([]);
      expect(await files.read('tmp/none')).toBeNull();
      expect(await files.read('no/such/folder')).toBeNull();
    });

    test('appends, and overwrites in place without cutting short', async () => {
      const writer = await files.create('tmp/a');
      await writer.write(bytes(1, 2, 3, 4), 0);
      await writer.write(bytes(5, 6), 4);
      await writer.write(bytes(9), 1);
      await writer.write(bytes(7, 8), 5);
      await writer.finish();
      expect(await contentOf('tmp/a')).toEqual([1, 9, 3, 4, 5, 7, 8]);
    });

    test('writes only the part that a view shows, and leaves it usable', async () => {
      const whole = bytes(1, 2, 3, 4);
      await writeFile(files, 'tmp/a', whole.subarray(1, 3));
      expect(await contentOf('tmp/a')).toEqual([2, 3]);
      expect([...whole]).toEqual([1, 2, 3, 4]);
    });

    test('keeps a file of over a megabyte', async () => {
      const large = new Uint8Array(1_200_001).map((_, index) => index % 251);
      await writeFile(files, 'tmp/large', large);
      expect(Buffer.compare(await files.read('tmp/large'), large)).toBe(0);
    });

    test('replaces a file that is there', async () => {
      await put('tmp/a', 1, 2, 3);
      await put('tmp/a', 4);
      expect(await contentOf('tmp/a')).toEqual([4]);
    });

    test('an abandoned file can be removed', async () => {
      const writer = await files.create('tmp/a');
      await writer.write(bytes(1), 0);
      await writer.abandon();
      await files.remove('tmp/a');
      expect(await namesIn('tmp')).toEqual([]);
    });

    test('takes a name in any script', async () => {
      await put('exports/1/project-配电柜-щит.zip', 1);
      expect(await namesIn('exports/1')).toEqual(['project-配电柜-щит.zip']);
      expect(await contentOf('exports/1/project-配电柜-щит.zip')).toEqual([1]);
    });

    test('lists only what is directly in a folder', async () => {
      await put('images/a/deep', 1);
      await put('images/b', 2);
      expect(await namesIn('images')).toEqual(['a', 'b']);
      expect(await namesIn('no/such/folder')).toEqual([]);
    });

    test('removes a folder with all in it, and nothing beside it', async () => {
      await put('images/a/b/c', 1);
      await put('images/ab/c', 2);
      await files.remove('images/a');
      await files.remove('images/a');
      await files.remove('no/such/folder');
      expect(await namesIn('images')).toEqual(['ab']);
      expect(await contentOf('images/ab/c')).toEqual([2]);
    });

    test('gives each file an address of its own', async () => {
      await put('images/a.png', 1);
      await put('images/b.png', 2);
      const uri = await files.uriFor('images/a.png');
      expect(uri).toMatch(/^[a-z]+:/);
      expect(await files.uriFor('images/b.png')).not.toBe(uri);
    });
  });
