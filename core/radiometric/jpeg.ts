import {strToU8} from 'fflate';
import type {Size} from '../thermal/grid';
import {concat, startsWith, viewOf} from '../bytes';
import {cutShort, damaged, noTemperatureData, Refusal} from './refusal';

export const JPEG_START = Uint8Array.of(0xff, 0xd8);
export const APP1 = 0xe1;
const APP0 = 0xe0;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

/** Real files have a few dozen segments. The limit bounds the memory that a file can take. */
const MAX_SEGMENTS = 1000;

const CHUNK_TAG = strToU8('FLIR\0');
const CHUNK_HEAD = 8;
const CHUNK_SLICE = 65_524;
const MAX_CHUNKS = 256;

export interface Segment {
  marker: number;
  body: Uint8Array;
  /** Where the next segment starts. */
  end: number;
}

/** The segments of a JPEG, up to and including the head of its first scan. */
export const readSegments = (jpeg: Uint8Array): Segment[] => {
  const view = viewOf(jpeg);
  const segments: Segment[] = [];
  let at = JPEG_START.length;
  let marker;
  do {
    if (segments.length === MAX_SEGMENTS) {
      throw new Refusal(`The file has over ${MAX_SEGMENTS} JPEG segments.`);
    }
    const start = at;
    while (jpeg[at] === 0xff) {
      at++;
    }
    if (at + 3 > jpeg.length) {
      throw cutShort();
    }
    marker = jpeg[at];
    const length = view.getUint16(at + 1);
    if (at === start || length < 2) {
      throw damaged('its JPEG structure is broken');
    }
    const end = at + 1 + length;
    if (end > jpeg.length) {
      throw cutShort();
    }
    segments.push({marker, body: jpeg.subarray(at + 3, end), end});
    at = end;
  } while (marker !== START_OF_SCAN);
  return segments;
};

/** Scans escape their own 0xFF bytes, so this pair can only be the end marker. */
export const assertComplete = (jpeg: Uint8Array, segments: Segment[]): void => {
  // From the end, where it nearly always is: this runs on every live frame.
  const scanStart = segments[segments.length - 1].end;
  let at = jpeg.length - 2;
  while (
    at >= scanStart &&
    (jpeg[at] !== 0xff || jpeg[at + 1] !== END_OF_IMAGE)
  ) {
    at--;
  }
  if (at < scanStart) {
    throw cutShort();
  }
};

/** Refuses a JPEG that is cut short. */
export const jpegSize = (jpeg: Uint8Array): Size => {
  const segments = readSegments(jpeg);
  assertComplete(jpeg, segments);
  const frame = segments.find(({marker}) => FRAME_MARKERS.includes(marker));
  if (!frame || frame.body.length < 5) {
    throw damaged('a JPEG in it has no size');
  }
  const view = viewOf(frame.body);
  return {width: view.getUint16(3), height: view.getUint16(1)};
};

/** The FFF container, which is cut into numbered APP1 segments. */
export const joinChunks = (segments: Segment[]): Uint8Array => {
  const chunks = segments
    .filter(({marker, body}) => marker === APP1 && startsWith(body, CHUNK_TAG))
    .map(({body}) => ({number: body[6], last: body[7], body}))
    .sort((a, b) => a.number - b.number);
  if (chunks.length === 0) {
    throw noTemperatureData(
      "this JPEG holds no FLIR temperature data. Either another maker's camera took it, or an editor or a chat app re-saved it",
    );
  }
  if (
    chunks.some(
      ({number, last}, i) => number !== i || last !== chunks.length - 1,
    )
  ) {
    throw damaged('part of its temperature data is missing');
  }
  return concat(chunks.map(({body}) => body.subarray(CHUNK_HEAD)));
};

/** Puts an FFF container into a plain JPEG, after its JFIF and EXIF segments. */
export const insertChunks = (jpeg: Uint8Array, fff: Uint8Array): Uint8Array => {
  const count = Math.ceil(fff.length / CHUNK_SLICE);
  if (count > MAX_CHUNKS) {
    throw new Error('The frame is too large for a radiometric JPEG.');
  }
  let at = JPEG_START.length;
  for (const {marker, end} of readSegments(jpeg)) {
    if (marker !== APP0 && marker !== APP1) {
      break;
    }
    at = end;
  }
  const chunks = Array.from({length: count}, (_, i) => {
    const slice = fff.subarray(i * CHUNK_SLICE, (i + 1) * CHUNK_SLICE);
    const length = 2 + CHUNK_HEAD + slice.length;
    return [
      Uint8Array.of(0xff, APP1, length >> 8, length & 0xff),
      CHUNK_TAG,
      Uint8Array.of(1, i, count - 1),
      slice,
    ];
  });
  return concat([jpeg.subarray(0, at), ...chunks.flat(), jpeg.subarray(at)]);
};
