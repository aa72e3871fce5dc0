import {concat, startsWith} from './bytes';
import type {Counts} from './equations';
import type {FffRecord} from './fff';
import {
  readRecordHead,
  RECORD_HEAD_BYTES,
  RECORD_TYPES,
  writeRecordHead,
} from './fff';
import {decodeGrey16, encodeGrey16, PNG_START} from './png';
import {damaged, Refusal} from './refusal';

const MAX_PIXELS = 4_000_000;
/** The grid is drawn from a texture twice as wide, and 8192 is a common limit. */
const MAX_SIDE = 4096;
const ORDER_MARK = 2;
const SUBTYPES = {bigEndian: 1, littleEndian: 2, png: 3};
const JPEG_LS_START = Uint8Array.of(0xff, 0xd8, 0xff, 0xf7);

const toValues = (
  samples: Uint8Array,
  length: number,
  isLittleEndian: boolean,
) => {
  if (samples.length < length * 2) {
    throw damaged('its temperature data is cut short');
  }
  const values = new Uint16Array(length);
  // Typed arrays are little-endian on every phone and desktop.
  new Uint8Array(values.buffer).set(samples.subarray(0, length * 2));
  return isLittleEndian
    ? values
    : values.map(value => (value << 8) | (value >> 8));
};

export const readRawData = ({subtype, bytes}: FffRecord): Counts => {
  const {width, height, isLittleEndian} = readRecordHead(bytes);
  const length = width * height;
  if (length === 0) {
    throw damaged('its thermal picture has no pixels');
  }
  if (length > MAX_PIXELS || Math.max(width, height) > MAX_SIDE) {
    throw new Refusal(
      `Its thermal picture of ${width} × ${height} is too large: the limits are ${MAX_SIDE} pixels a side and ${MAX_PIXELS / 1e6} million in all.`,
    );
  }
  const body = bytes.subarray(RECORD_HEAD_BYTES);
  if (startsWith(body, PNG_START)) {
    // The samples follow the record's byte order, not the PNG standard's.
    const samples = decodeGrey16(body, {width, height});
    return {width, height, values: toValues(samples, length, isLittleEndian)};
  }
  if (startsWith(body, JPEG_LS_START)) {
    throw new Refusal(
      'Its temperature data is encoded as JPEG-LS, which is not supported.',
    );
  }
  if (subtype !== SUBTYPES.bigEndian && subtype !== SUBTYPES.littleEndian) {
    throw new Refusal(
      `Its temperature data has an unknown encoding (subtype ${subtype}).`,
    );
  }
  const values = toValues(body, length, subtype === SUBTYPES.littleEndian);
  return {width, height, values};
};

/** As a PNG with little-endian samples, the form that most tools accept. */
export const writeRawData = (counts: Counts): FffRecord => {
  const {buffer, byteOffset, byteLength} = counts.values;
  const samples = new Uint8Array(buffer, byteOffset, byteLength);
  return {
    type: RECORD_TYPES.rawData,
    subtype: SUBTYPES.png,
    bytes: concat([
      writeRecordHead(ORDER_MARK, counts),
      encodeGrey16(samples, counts),
    ]),
  };
};
