import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {Unzip, unzipSync} from 'fflate';
import {assertFitsZip} from './zipRecords';
import {SLICE_BYTES, ZipWriter} from './zipWriter';

const NOON = new Date(2027, 0, 6, 12);

/** Runs `fill` on a writer, and gives the ZIP and the size of each write. */
const write = async fill => {
  let file = Buffer.alloc(0);
  const writes = [];
  const zip = new ZipWriter({
    write: async (bytes, position) => {
      expect(position).toBeLessThanOrEqual(file.length);
      const rest = file.subarray(position + bytes.length);
      file = Buffer.concat([file.subarray(0, position), bytes, rest]);
      writes.push(bytes.length);
    },
  });
  await fill(zip);
  expect(await zip.end()).toBe(file.length);
  return {file, writes};
};

/** Reads front to back by the local headers alone, as Java's streams do. */
const readStreaming = file => {
  const found = [];
  new Unzip(entry => {
    const chunks = [];
    entry.ondata = (_, chunk, isLast) => {
      chunks.push(chunk);
      if (isLast) {
        found.push([entry.name, Buffer.concat(chunks)]);
      }
    };
    entry.start();
  }).push(new Uint8Array(file), true);
  return found;
};

const piece = fc.oneof(
  fc.uint8Array({size: 'medium'}),
  // The signatures of the format itself.
  fc.constantFrom(...[3, 1, 5, 7].map(n => Uint8Array.of(80, 75, n, n + 1))),
);
const entries = fc.uniqueArray(
  fc.record({
    name: fc.stringMatching(/^f[ -~]{0,40}$/),
    pieces: fc.array(piece, {maxLength: 4}),
  }),
  {selector: entry => entry.name},
);

test('any entries come back whole, by the directory and by streaming', () =>
  fc.assert(
    fc.asyncProperty(entries, async list => {
      const written = [];
      const {file} = await write(async zip => {
        for (const {name, pieces} of list) {
          const entry = await zip.stream(name, NOON, async append => {
            for (const bytes of pieces) {
              await append(bytes);
            }
          });
          written.push(entry);
        }
      });
      const expected = list.map(e => [e.name, Buffer.concat(e.pieces)]);
      const read = Object.entries(unzipSync(file));
      expect(read.map(([n, data]) => [n, Buffer.from(data)])).toEqual(expected);
      expect(readStreaming(file)).toEqual(expected);
      // fflate checks no CRC.
      expect(written.map(({offset}) => file.readUInt32LE(offset + 14))).toEqual(
        expected.map(([, data]) => crc32(data)),
      );
    }),
  ));

test.each([SLICE_BYTES - 1, SLICE_BYTES, 3 * SLICE_BYTES + 1])(
  'an entry of %i bytes is written a slice at a time',
  async length => {
    const data = Buffer.alloc(length, 'thermal');
    const {file, writes} = await write(zip => zip.add('a', NOON, data));
    expect(Math.max(...writes)).toBeLessThanOrEqual(SLICE_BYTES);
    expect(data.equals(unzipSync(file).a)).toBe(true);
    expect(file.readUInt32LE(14)).toBe(crc32(data));
  },
);

test.each([
  [new Date(2027, 0, 6, 14, 5, 9), 0x5e26_70a4],
  [new Date(0), 0x0021_0000],
  [new Date(2200, 0, 1), 0xff9f_bf7d],
])('the date %s is stored as local time', async (date, stored) => {
  const {file} = await write(zip => zip.add('a', date, new Uint8Array(0)));
  expect(file.readUInt32LE(10)).toBe(stored);
});

test('a name that is not ASCII is refused', async () => {
  await expect(
    write(zip => zip.add('Süd', NOON, new Uint8Array(1))),
  ).rejects.toThrow('must be ASCII');
});

test('the limits of a plain ZIP are exact', async () => {
  const many = count => Array(count).fill({name: 'a', sizeBytes: 0});
  expect(() => assertFitsZip(many(65_535))).not.toThrow();
  expect(() => assertFitsZip(many(65_536))).toThrow('at most 65,535 files');

  const {file} = await write(zip => zip.add('a', NOON, new Uint8Array(0)));
  const room = 2 ** 32 - 1 - file.length;
  expect(() => assertFitsZip([{name: 'a', sizeBytes: room}])).not.toThrow();
  expect(() => assertFitsZip([{name: 'a', sizeBytes: room + 1}])).toThrow(
    'at most 4 GB',
  );
});
