import {strFromU8, strToU8, Unzlib, zlibSync} from 'fflate';
import {crc32} from '../crc32';
import type {Size} from '../thermal/grid';
import {concat, viewOf} from './bytes';
import {damaged, Refusal} from './refusal';

// Picture decoders cut samples to 8 bits, so counts need a PNG codec of their own.

export const PNG_START = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
const HEADER_END = 33;
/** Depth 16, greyscale, deflate, adaptive filters, not interlaced. */
const GREY_16 = [16, 0, 0, 0, 0];
const PIXEL_BYTES = 2;
const FILTER_UP = 2;
/** Deflate expands at most a thousandfold, so one step yields at most 17 MB. */
const INFLATE_STEP = 16_384;

/** Cameras write one for each 8 KB, and each one read takes memory. */
const MAX_CHUNKS = 10_000;

const broken = (): Refusal => damaged('a PNG in it is broken');

/** Refuses a PNG with a chunk that is cut short or fails its checksum. */
export const readPng = (png: Uint8Array): Size & {compressed: Uint8Array} => {
  if (png.length < HEADER_END) {
    throw broken();
  }
  const view = viewOf(png);
  const parts: Uint8Array[] = [];
  for (let at = PNG_START.length, chunks = 1; at + 12 <= png.length; chunks++) {
    if (chunks > MAX_CHUNKS) {
      throw new Refusal(`A PNG in it has over ${MAX_CHUNKS} chunks.`);
    }
    const end = at + 8 + view.getUint32(at);
    if (end + 4 > png.length) {
      throw broken();
    }
    const type = strFromU8(png.subarray(at + 4, at + 8), true);
    if (type === 'IEND') {
      break;
    }
    if (view.getUint32(end) !== crc32(png.subarray(at + 4, end))) {
      throw broken();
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

/** Inflates in steps, to stop as soon as the data outgrows its stated size. */
const inflateExactly = (compressed: Uint8Array, length: number): Uint8Array => {
  const whole = new Uint8Array(length);
  let filled = 0;
  const stream = new Unzlib(part => {
    whole.set(part, filled);
    filled += part.length;
  });
  try {
    for (let at = 0; at < compressed.length; at += INFLATE_STEP) {
      const end = at + INFLATE_STEP;
      stream.push(compressed.subarray(at, end), end >= compressed.length);
    }
  } catch {
    throw broken();
  }
  if (filled !== length) {
    throw broken();
  }
  return whole;
};

const paeth = (left: number, up: number, corner: number): number => {
  const fromLeft = Math.abs(up - corner);
  const fromUp = Math.abs(left - corner);
  const fromCorner = Math.abs(left + up - 2 * corner);
  if (fromLeft <= fromUp && fromLeft <= fromCorner) {
    return left;
  }
  return fromUp <= fromCorner ? up : corner;
};

const PREDICTORS: (typeof paeth)[] = [
  () => 0,
  left => left,
  (_, up) => up,
  (left, up) => (left + up) >> 1,
  paeth,
];

/** The bytes of the samples, in the order stored. `size` is what they must fill. */
export const decodeGrey16 = (png: Uint8Array, size: Size): Uint8Array => {
  const {width, height, compressed} = readPng(png);
  if (width !== size.width || height !== size.height) {
    throw damaged('its temperature data has two different sizes');
  }
  if (GREY_16.some((value, i) => png[24 + i] !== value)) {
    throw new Refusal(
      'Its temperature data is in a kind of PNG that is not supported.',
    );
  }
  const stride = width * PIXEL_BYTES;
  const rows = inflateExactly(compressed, (stride + 1) * height);
  const samples = new Uint8Array(stride * height);
  for (let y = 0, from = 0, to = 0; y < height; y++) {
    const predict = PREDICTORS[rows[from++]];
    if (!predict) {
      throw broken();
    }
    for (let x = 0; x < stride; x++, to++) {
      const hasLeft = x >= PIXEL_BYTES;
      samples[to] =
        rows[from++] +
        predict(
          hasLeft ? samples[to - PIXEL_BYTES] : 0,
          y > 0 ? samples[to - stride] : 0,
          hasLeft && y > 0 ? samples[to - stride - PIXEL_BYTES] : 0,
        );
    }
  }
  return samples;
};

const u32 = (value: number): Uint8Array =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

const chunk = (type: string, ...parts: Uint8Array[]): Uint8Array[] => {
  const body = concat([strToU8(type), ...parts]);
  return [u32(body.length - type.length), body, u32(crc32(body))];
};

export const encodeGrey16 = (
  samples: Uint8Array,
  {width, height}: Size,
): Uint8Array => {
  const stride = width * PIXEL_BYTES;
  const rows = new Uint8Array((stride + 1) * height);
  for (let y = 0, from = 0, to = 0; y < height; y++) {
    rows[to++] = FILTER_UP;
    for (let x = 0; x < stride; x++, from++) {
      rows[to++] = samples[from] - (y > 0 ? samples[from - stride] : 0);
    }
  }
  return concat([
    PNG_START,
    ...chunk('IHDR', u32(width), u32(height), Uint8Array.from(GREY_16)),
    // Sensor noise leaves little for the slower levels to find.
    ...chunk('IDAT', zlibSync(rows, {level: 1})),
    ...chunk('IEND'),
  ]);
};
