import {strFromU8} from 'fflate';
import {
  Z_FINISH,
  Z_STREAM_END,
  zlibInflate,
  zlibInflateInit2,
  ZStream,
} from 'pako';
import {concat, viewOf} from '../bytes';
import {crc32} from '../crc32';
import {GREY_16_FORMAT, PNG_START} from '../pngWriter';
import type {Size} from '../thermal/grid';
import {PIXEL_BYTES, UNFILTERS} from './pngFilters';
import {damaged, Refusal} from './refusal';

// Picture decoders cut samples to 8 bits, so counts need a PNG reader of their own.

const HEADER_END = 33;
/** With this much room to spare, pako stays on its fast path to the end. */
const LONGEST_MATCH = 258;
const ZLIB_HEAD_BYTES = 2;
/** The widest window, and by its sign no zlib head or checksum. */
const RAW_DEFLATE = -15;
/** Cameras write a chunk for each 8 KB. The limit bounds the memory that a file can take. */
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
