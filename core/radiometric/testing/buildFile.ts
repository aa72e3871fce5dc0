// Builds radiometric JPEGs in every variant of the format, without the app's writer.
import {crc32, deflateSync} from 'node:zlib';
import {TINY_JPEG} from '../../camera/testing/scene';

/** As in a FLIR E60 file, for which FLIR Tools agrees that count 17756 is 19.923 °C. */
export const EXAMPLE_FLOATS = {
  0x20: 0.95,
  0x24: 7.2664,
  0x28: 302.0289,
  0x2c: 293.15,
  0x30: 293.15,
  0x34: 1,
  0x3c: 0.25,
  0x58: 15396.009,
  0x5c: 1406.2,
  0x60: 1,
  0x70: 0.006569,
  0x74: 0.01262,
  0x78: -0.002276,
  0x7c: -0.00667,
  0x80: 1.9,
  0x30c: 0.011352558,
};

/** 3 × 2, and no two bytes alike. */
export const COUNTS = [0x4501, 0x46f2, 0x4703, 0x48e4, 0x4405, 0x43d6];

/** Numbers `[offset, type, value]` in a zeroed buffer. */
const pack = (length, little, fields) => {
  const bytes = Buffer.alloc(length);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  for (const [at, type, value] of fields) {
    view[`set${type}`](at, value, little);
  }
  return bytes;
};

const words = (values, little) =>
  pack(
    values.length * 2,
    little,
    values.map((value, i) => [i * 2, 'Uint16', value]),
  );

const head = (mark, width, height, little) =>
  Buffer.concat([words([mark, width, height], little)], 32);

const u32 = value => pack(4, false, [[0, 'Uint32', value]]);

export const pngChunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([u32(data.length), body, u32(crc32(body))]);
};

/** Its data is split over two IDAT chunks. */
export const png = (width, height, rows, depth = 16) => {
  const data = deflateSync(rows);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk(
      'IHDR',
      Buffer.concat([u32(width), u32(height), Buffer.of(depth)], 13),
    ),
    pngChunk('IDAT', data.subarray(0, 5)),
    pngChunk('IDAT', data.subarray(5)),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
};

const filtered = (samples, stride, filter) =>
  Buffer.from(
    [...samples].flatMap((byte, i) => {
      const left = i % stride >= 2 ? samples[i - 2] : 0;
      const up = samples[i - stride] ?? 0;
      const corner = i % stride >= 2 ? (samples[i - stride - 2] ?? 0) : 0;
      const miss = value => Math.abs(left + up - corner - value);
      const [nearest] = [left, up, corner].sort((a, b) => miss(a) - miss(b));
      const guess = [0, left, up, Math.floor((left + up) / 2), nearest][filter];
      return i % stride ? [byte - guess] : [filter, byte - guess];
    }),
  );

export const rawData = ({
  values = COUNTS,
  width = 3,
  height = 2,
  subtype = 2,
  little = subtype !== 1,
  filter = 0,
  body = subtype === 3
    ? png(width, height, filtered(words(values, little), width * 2, filter))
    : words(values, subtype === 2),
} = {}) => ({
  type: 0x01,
  subtype,
  bytes: Buffer.concat([head(2, width, height, little), body]),
});

export const cameraInfo = ({
  little = true,
  floats = {},
  planckO = -6395,
  model = 'E60',
} = {}) => {
  const bytes = pack(2108, little, [
    [0, 'Uint16', 2],
    [0x308, 'Int32', planckO],
    ...Object.entries({...EXAMPLE_FLOATS, ...floats}).map(([at, value]) => [
      Number(at),
      'Float32',
      value,
    ]),
  ]);
  bytes.write(model, 0xd4);
  bytes.write('4711', 0x104);
  return {type: 0x20, subtype: 1, bytes};
};

export const photo = encoded => ({
  type: 0x0e,
  subtype: 5,
  bytes: Buffer.concat([head(3, 1, 1, true), encoded]),
});

export const alignment = (zoom, x, y) => ({
  type: 0x2a,
  subtype: 1,
  bytes: pack(96, true, [
    [0, 'Float32', zoom],
    [4, 'Int16', x],
    [6, 'Int16', y],
  ]),
});

export const exif = (orientation, little = false) =>
  Buffer.concat([
    Buffer.from(little ? 'Exif\0\0II' : 'Exif\0\0MM'),
    pack(36, little, [
      [0, 'Uint16', 42],
      [2, 'Uint32', 8],
      [6, 'Uint16', 2],
      [8, 'Uint16', 0x010f],
      [20, 'Uint16', 0x0112],
      [28, 'Uint16', orientation],
    ]),
  ]);

const container = (records, little) => {
  // The first slot is an unused one.
  const headBytes = 96 + records.length * 32;
  let start = headBytes;
  const slots = records.flatMap((record, i) => {
    const {type, subtype, bytes, crc = 0, length = bytes.length} = record;
    const slot = 96 + i * 32;
    start += bytes.length;
    return [
      [slot, 'Uint16', type],
      [slot + 2, 'Uint16', subtype],
      [slot + 0x0c, 'Uint32', start - bytes.length],
      [slot + 0x10, 'Uint32', length],
      [slot + 0x1c, 'Uint32', crc],
    ];
  });
  const directory = pack(headBytes, little, [
    [0x14, 'Uint32', 101],
    [0x18, 'Uint32', 64],
    [0x1c, 'Uint32', records.length + 1],
    ...slots,
  ]);
  directory.write('FFF');
  return Buffer.concat([directory, ...records.map(({bytes}) => bytes)]);
};

/** `arrange` may reorder, drop or add to the bodies of the APP1 segments. */
export const buildFile = ({
  records = [rawData(), cameraInfo()],
  little = false,
  fillBytes = 0,
  arrange = bodies => bodies,
} = {}) => {
  const fff = container(records, little);
  const slice = Math.min(Math.ceil(fff.length / 3), 65_524);
  const count = Math.ceil(fff.length / slice);
  const bodies = Array.from({length: count}, (_, i) =>
    Buffer.concat([
      Buffer.from('FLIR\0'),
      Buffer.of(1, i, count - 1),
      fff.subarray(i * slice, (i + 1) * slice),
    ]),
  );
  return Buffer.concat([
    TINY_JPEG.subarray(0, 2),
    ...arrange(bodies).flatMap(body => [
      Buffer.alloc(fillBytes + 1, 0xff),
      Buffer.of(0xe1),
      words([body.length + 2], false),
      body,
    ]),
    TINY_JPEG.subarray(2),
  ]);
};

export const replayFile = (name, bytes) => ({
  name,
  size: bytes.length,
  read: async () => bytes,
});
