import {MemoryFiles} from '../storage/testing/memoryFiles';
import {checkZip} from './checkZip';
import {SLICE_BYTES, writeZip} from './zipWriter';

const PATH = 'exports/a.zip';

const zipOf = async (...sizes) => {
  const files = new MemoryFiles();
  await writeZip(files, PATH, async zip => {
    for (const [index, size] of sizes.entries()) {
      const bytes = new Uint8Array(size).map((_, at) => at % 251);
      await zip.add(`images/${index}`, new Date(2050, 0, 6), bytes);
    }
  });
  return {files, bytes: files.contents.get(PATH)};
};

test('every flipped bit is found, in the headers and the directory too', async () => {
  const {files, bytes} = await zipOf(0, 5, 0, 9);
  expect(await checkZip(files, PATH)).toBeNull();
  const verdicts = new Set();
  for (let bit = 0; bit < bytes.length * 8; bit++) {
    bytes[bit >> 3] ^= 1 << (bit & 7);
    verdicts.add(await checkZip(files, PATH));
    bytes[bit >> 3] ^= 1 << (bit & 7);
  }
  expect([...verdicts]).toEqual(['is damaged']);
});

test('so is a ZIP that is cut short, blanked, gone or unreadable', async () => {
  const {files, bytes} = await zipOf(40, 40);
  const cuts = [...bytes.keys()].map(length => bytes.slice(0, length));
  for (const spoilt of [...cuts, new Uint8Array(bytes.length)]) {
    files.contents.set(PATH, spoilt);
    expect(await checkZip(files, PATH)).toBe('is damaged');
  }
  jest.spyOn(files, 'readPart').mockRejectedValue(new Error('EIO'));
  expect(await checkZip(files, PATH)).toBe('cannot be read');
  expect(await checkZip(files, 'exports/none.zip')).toBe('is missing');
});

test('a large ZIP is read to its end a slice at a time', async () => {
  const {files, bytes} = await zipOf(3 * SLICE_BYTES);
  const readPart = jest.spyOn(files, 'readPart');
  expect(await checkZip(files, PATH)).toBeNull();
  const lengths = readPart.mock.calls.map(([, , length]) => length);
  expect(Math.max(...lengths)).toBe(SLICE_BYTES);
  bytes[3 * SLICE_BYTES + 10] ^= 1;
  expect(await checkZip(files, PATH)).toBe('is damaged');
});
