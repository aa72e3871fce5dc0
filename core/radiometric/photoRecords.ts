import {concat, startsWith, viewOf} from '../bytes';
import {PNG_START} from '../pngWriter';
import type {Size} from '../thermal/grid';
import type {FffRecord, FindRecord} from './fff';
import {RECORD_HEAD_BYTES, RECORD_TYPES, writeRecordHead} from './fff';
import {JPEG_START, jpegSize} from './jpeg';
import {readPng} from './png';
import {unlessRefused} from './refusal';

const MAX_PIXELS = 50_000_000;
const ORDER_MARK = 3;
const JPEG_SUBTYPE = 5;
const ALIGNMENT = {zoom: 0, offsetX: 4, offsetY: 6, right: 10, bottom: 14};
const ALIGNMENT_BYTES = 96;

/** Where the thermal picture lies on the photo. */
interface Alignment {
  /** The photo's width over the width that the thermal picture covers. */
  zoom: number;
  /** From the photo's centre to the thermal picture's, in photo pixels. */
  offsetX: number;
  offsetY: number;
}

const WHOLE_WIDTH: Alignment = {zoom: 1, offsetX: 0, offsetY: 0};

export interface StoredPhoto extends Alignment {
  encoded: Uint8Array;
  /** A PNG photo holds Y, Cb and Cr in its red, green and blue channels. */
  isYCbCr: boolean;
}

const readAlignment = (record: FffRecord | undefined): Alignment => {
  if (!record || record.bytes.length < ALIGNMENT.offsetY + 2) {
    return WHOLE_WIDTH;
  }
  const view = viewOf(record.bytes);
  const zoom = view.getFloat32(ALIGNMENT.zoom, true);
  return zoom > 0 && zoom < Infinity
    ? {
        zoom,
        offsetX: view.getInt16(ALIGNMENT.offsetX, true),
        offsetY: view.getInt16(ALIGNMENT.offsetY, true),
      }
    : WHOLE_WIDTH;
};

const readPhotoRecords = (findRecord: FindRecord): StoredPhoto | null => {
  const record = findRecord(RECORD_TYPES.photo);
  if (!record) {
    return null;
  }
  const body = record.bytes.subarray(RECORD_HEAD_BYTES);
  const isPng = startsWith(body, PNG_START);
  if (!isPng && !startsWith(body, JPEG_START)) {
    return null;
  }
  // A decoder takes memory by the picture's own header, whatever the record says.
  const {width, height} = isPng ? readPng(body) : jpegSize(body);
  return width * height > MAX_PIXELS
    ? null
    : {
        encoded: body.slice(),
        isYCbCr: isPng,
        ...readAlignment(findRecord(RECORD_TYPES.alignment)),
      };
};

/** Null for a photo that is missing, damaged or too large: the temperatures still count. */
export const readPhoto = (findRecord: FindRecord): StoredPhoto | null =>
  unlessRefused(() => readPhotoRecords(findRecord));

/** The records of a photo that covers exactly what the thermal picture covers. */
export const writePhoto = (jpeg: Uint8Array, thermal: Size): FffRecord[] => {
  const alignment = new Uint8Array(ALIGNMENT_BYTES);
  const view = viewOf(alignment);
  view.setFloat32(ALIGNMENT.zoom, WHOLE_WIDTH.zoom, true);
  view.setInt16(ALIGNMENT.right, thermal.width - 1, true);
  view.setInt16(ALIGNMENT.bottom, thermal.height - 1, true);
  return [
    {
      type: RECORD_TYPES.photo,
      subtype: JPEG_SUBTYPE,
      bytes: concat([writeRecordHead(ORDER_MARK, jpegSize(jpeg)), jpeg]),
    },
    {type: RECORD_TYPES.alignment, subtype: 1, bytes: alignment},
  ];
};
