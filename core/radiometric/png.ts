import {strFromU8, strToU8, zlibSync} from 'fflate';
import {
  Z_FINISH,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';
import {crc32} from '../crc32';
import type {Size} from '../thermal/grid';
import {concat, viewOf} from './bytes';
import {FILTER_NONE, PIXEL_BYTES, UNFILTERS} from './pngFilters';
import {damaged, Refusal} from './refusal';

// Picture decoders cut samples to 8 bits, so counts need a PNG codec of their own.

export const PNG_START = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const HEADER_END = 33;
/** Depth 16, greyscale, deflate, adaptive filters, not interlaced. */
const GREY_16_FORMAT = [16, 0, 0, 0, 0];
/** With this much room to spare, pako stays on its fast path to the end. */
const LONGEST_MATCH = 258;
const ZLIB_HEAD_BYTES = 2;
/** The widest window, and by its sign no zlib head or checksum. */
const RAW_DEFLATE = -15;
/** Cameras write one for each 8 KB, and each one read takes memory. */
const MAX_CHUNKS = 10_000;

const brokenPng = (): Refusal => damaged('a PNG in it is broken');

/** Refuses a PNG with a chunk that is cut short or fails its checksum. */
export const readPng = (png: Uint8Array): Size & {compressed: Uint8Array} => {
  if (png.length < HEADER_END) {
    throw brokenPng();
  }
  const view = viewOf(png);
  const parts: Uint8Array[] = [];
  for (let at = PNG_START.length, chunks = 1; at + 12 <= png.length; chunks++) {
    if (chunks > MAX_CHUNKS) {
      throw new Refusal(`A PNG in it has over ${MAX_CHUNKS} chunks.`);
    }
    const end = at + 8 + view.getUint32(at);
    if (end + 4 > png.length) {
      throw brokenPng();
    }
    const type = strFromU8(png.subarray(at + 4, at + 8), true);
    if (type === 'IEND') {
      break;
    }
    if (view.getUint32(end) !== crc32(png.subarray(at + 4, end))) {
      throw brokenPng();
    }
    if (type === 'IDAT') {
      parts.push(png.subarray(at + 8, end));
    }
    at = end + 4;
  }
  return {
    width: view.getUint32(16),
    height: view.getUint32(20),
    compressed: concat(parts),
  };
};

/**
 * Stops where the data outgrows its stated size. Under Hermes pako takes half
 * of fflate's time, without zlib's checksum, which the chunks' own make needless.
 */
const inflateExactly = (compressed: Uint8Array, length: number): Uint8Array => {
  const input = compressed.subarray(ZLIB_HEAD_BYTES);
  const stream = Object.assign(new ZStream(), {
    input,
    avail_in: input.length,
    output: new Uint8Array(length + LONGEST_MATCH),
    avail_out: length + LONGEST_MATCH,
  });
  zlibInflateInit2(stream, RAW_DEFLATE);
  if (
    zlibInflate(stream, Z_FINISH) !== Z_STREAM_END ||
    stream.total_out !== length
  ) {
    throw brokenPng();
  }
  return stream.output;
};

/** The bytes of the samples, in the order stored. `size` is what they must fill. */
export const decodeGrey16 = (png: Uint8Array, size: Size): Uint8Array => {
  const {width, height, compressed} = readPng(png);
  if (width !== size.width || height !== size.height) {
    throw damaged('its temperature data has two different sizes');
  }
  if (GREY_16_FORMAT.some((value, i) => png[24 + i] !== value)) {
    throw new Refusal(
      'Its temperature data is in a kind of PNG that is not supported.',
    );
  }
  const stride = width * PIXEL_BYTES;
  const rows = inflateExactly(compressed, (stride + 1) * height);
  const samples = new Uint8Array(stride * height);
  let above = new Uint8Array(stride);
  for (let y = 0; y < height; y++) {
    const start = y * (stride + 1);
    const unfilter = UNFILTERS[rows[start]];
    if (!unfilter) {
      throw brokenPng();
    }
    const row = samples.subarray(y * stride, (y + 1) * stride);
    unfilter(rows.subarray(start + 1, start + 1 + stride), above, row);
    above = row;
  }
  return samples;
};

const bigEndianBytes = (value: number): Uint8Array =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

const writeChunk = (type: string, ...parts: Uint8Array[]): Uint8Array[] => {
  const body = concat([strToU8(type), ...parts]);
  return [
    bigEndianBytes(body.length - type.length),
    body,
    bigEndianBytes(crc32(body)),
  ];
};

/** Not compressed: that would save some 60 % of the size, but take ten times as long at the shutter. */
export const encodeGrey16 = (
  samples: Uint8Array,
  {width, height}: Size,
): Uint8Array => {
  const stride = width * PIXEL_BYTES;
  const rows = new Uint8Array((stride + 1) * height);
  for (let y = 0; y < height; y++) {
    const start = y * (stride + 1);
    rows[start] = FILTER_NONE;
    rows.set(samples.subarray(y * stride, (y + 1) * stride), start + 1);
  }
  return concat([
    PNG_START,
    ...writeChunk(
      'IHDR',
      bigEndianBytes(width),
      bigEndianBytes(height),
      Uint8Array.from(GREY_16_FORMAT),
    ),
    ...writeChunk('IDAT', zlibSync(rows, {level: 0})),
    ...writeChunk('IEND'),
  ]);
};
