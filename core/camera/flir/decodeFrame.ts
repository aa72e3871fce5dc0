import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import round from 'lodash-es/round';
import type {
  FrameRequest,
  Frame as NativeFrame,
} from '../../../modules/vendor-camera/src/NativeVendorCamera';
import type {Base64} from '../../base64';
import {assertComplete, readSegments} from '../../radiometric/jpeg';
import {CODE_COLD, CODE_OVERFLOW, toCelsius} from '../../thermal/grid';
import type {Subject} from '../../thermal/painter';
import type {Radiometry} from '../../thermal/radiometry';
import {RADIOMETRY_QUANTITIES} from '../../thermal/radiometry';
import type {Doubts} from '../../thermal/readings';

export interface DecodedFrame
  extends
    Subject,
    Pick<Doubts, 'exactRange'>,
    Pick<NativeFrame, 'quality' | 'radiometry' | 'photoAvailable'> {
  /** The camera has a photo, which was asked for but did not come whole. */
  photoBroken: boolean;
  /** Null unless the request asked for it. */
  radiometricJpeg: Uint8Array | null;
}

const DECIMALS = 3;

/**
 * The SDK hands 0.95 back as 0.949999988, and 0.01 as less than the lowest
 * emissivity allowed. A value that it really changed is taken, within limits.
 */
const tidyRadiometry = (readBack: Radiometry, sent: Radiometry): Radiometry =>
  mapValues(RADIOMETRY_QUANTITIES, ({label, min, max}, name) => {
    const key = name as keyof Radiometry;
    if (!Number.isFinite(readBack[key])) {
      throw new Error(`${label} is missing from the frame.`);
    }
    return Math.abs(readBack[key] - sent[key]) < 0.5 / 10 ** DECIMALS
      ? sent[key]
      : clamp(round(readBack[key], DECIMALS), min, max);
  });

const wholeJpegOrNull = (base64: Base64, text?: string): Uint8Array | null => {
  if (!text) {
    return null;
  }
  try {
    const bytes = base64.decode(text);
    assertComplete(bytes, readSegments(bytes));
    return bytes;
  } catch {
    return null;
  }
};

/** Throws unless every part of the frame is whole, but for its photo. */
export const decodeFrame = (
  base64: Base64,
  frame: NativeFrame,
  request: FrameRequest,
): DecodedFrame => {
  const {width, height, quality, exactFrom, exactTo} = frame;
  const grid = base64.decode(frame.grid);
  if (grid.length === 0 || grid.length !== width * height * 2) {
    throw new Error('The temperatures are incomplete.');
  }
  const radiometricJpeg = wholeJpegOrNull(base64, frame.radiometricJpeg);
  if (request.withRadiometricJpeg && !radiometricJpeg) {
    throw new Error('The radiometric file is not a whole JPEG.');
  }
  const photoJpeg = wholeJpegOrNull(base64, frame.photo);
  const photoBroken = request.withPhoto && frame.photoAvailable && !photoJpeg;
  return {
    grid: {width, height, codes: new Uint16Array(grid.buffer)},
    quality,
    exactRange: {
      ...(exactFrom > CODE_COLD && {lowC: toCelsius(exactFrom)}),
      ...(exactTo < CODE_OVERFLOW && {highC: toCelsius(exactTo)}),
    },
    photoJpeg,
    photoAvailable: frame.photoAvailable && !photoBroken,
    photoBroken,
    radiometry: tidyRadiometry(frame.radiometry, request.radiometry),
    radiometricJpeg,
  };
};
