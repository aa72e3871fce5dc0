import {strToU8, zlibSync} from 'fflate';
import {concat} from './bytes';
import {crc32} from './crc32';

export const PNG_START = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);

/** A header's depth and colour type, then: deflate, adaptive filters, not interlaced. */
export const GREY_16_FORMAT = [16, 0, 0, 0, 0];
const INDEXED_FORMAT = [8, 3, 0, 0, 0];

export interface PngPicture {
  width: number;
  height: number;
  /** Row by row: 16-bit grey, or with `colours` one index a pixel. */
  samples: Uint8Array;
  /** Red, green and blue for each index. */
  colours?: Uint8Array;
}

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

/** Not compressed: that would take ten times as long, at the shutter. */
export const writePng = ({
  width,
  height,
  samples,
  colours,
}: PngPicture): Uint8Array => {
  const stride = samples.length / height;
  // Each row starts with its filter, and 0 is none.
  const rows = new Uint8Array((stride + 1) * height);
  for (let y = 0; y < height; y++) {
    rows.set(
      samples.subarray(y * stride, (y + 1) * stride),
      y * (stride + 1) + 1,
    );
  }
  const format = Uint8Array.from(colours ? INDEXED_FORMAT : GREY_16_FORMAT);
  return concat([
    PNG_START,
    ...writeChunk(
      'IHDR',
      bigEndianBytes(width),
      bigEndianBytes(height),
      format,
    ),
    ...(colours ? writeChunk('PLTE', colours) : []),
    ...writeChunk('IDAT', zlibSync(rows, {level: 0})),
    ...writeChunk('IEND'),
  ]);
};
