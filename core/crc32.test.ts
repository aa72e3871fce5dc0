import {crc32 as zlibCrc32} from 'node:zlib';
import fc from 'fast-check';
import {crc32} from './crc32';

const bytes = fc.uint8Array({maxLength: 3000, size: 'max'});

test('gives the published check value', () => {
  expect(crc32(Buffer.from('123456789'))).toBe(0xcbf43926);
});

test('agrees with zlib at every alignment and short length', () => {
  const buffer = Uint8Array.from({length: 48}, (_, i) => i * 97 + 13);
  for (let start = 0; start < 8; start++) {
    for (let end = start; end <= buffer.length; end++) {
      const view = buffer.subarray(start, end);
      expect(crc32(view)).toBe(zlibCrc32(view));
    }
  }
});

test('a sum can be carried on from any point', () => {
  fc.assert(
    fc.property(bytes, fc.nat(3000), (data, cut) => {
      const first = crc32(data.subarray(0, cut));
      expect(crc32(data.subarray(cut), first)).toBe(zlibCrc32(data));
    }),
  );
});
