import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import round from 'lodash-es/round';
import type {Base64} from '../../base64';
import {assertComplete, readSegments} from '../../radiometric/jpeg';
import type {Subject} from '../../thermal/painter';
import type {Radiometry} from '../../thermal/radiometry';
import {RADIOMETRY_QUANTITIES} from '../../thermal/radiometry';
import type {FrameRequest, NativeFrame} from './nativeCamera';

export interface DecodedFrame extends Subject {
  radiometry: Radiometry;
  /** Only where it was asked for. */
  radiometricJpeg: Uint8Array | null;
}

const DECIMALS = 3;

/**
 * The SDK hands 0.95 back as 0.949999988, and 0.01 as less than the lowest
 * emissivity allowed. A value that it really changed is kept, within limits.
 */
const tidyRadiometry = (readBack: Radiometry, sent: Radiometry): Radiometry =>
  mapValues(RADIOMETRY_QUANTITIES, ({label, min, max}, name) => {
    const key = name as keyof Radiometry;
    if (!Number.isFinite(readBack[key])) {
      throw new Error(`${label} is missing from the frame.`);
    }
    return round(readBack[key] - sent[key], DECIMALS) === 0
      ? sent[key]
      : clamp(round(readBack[key], DECIMALS), min, max);
  });

const wholeJpeg = (bytes: Uint8Array, what: string): Uint8Array => {
  try {
    assertComplete(bytes, readSegments(bytes));
  } catch {
    throw new Error(`The ${what} is not a whole JPEG.`);
  }
  return bytes;
};

/** Throws unless every part of the frame is whole. */
export const decodeFrame = (
  base64: Base64,
  frame: NativeFrame,
  request: FrameRequest,
): DecodedFrame => {
  const {width, height} = frame;
  const grid = base64.decode(frame.grid);
  if (grid.length === 0 || grid.length !== width * height * 2) {
    throw new Error('The temperatures are incomplete.');
  }
  return {
    grid: {width, height, codes: new Uint16Array(grid.buffer)},
    photoJpeg: wholeJpeg(base64.decode(frame.photo), 'photo'),
    radiometry: tidyRadiometry(frame.radiometry, request.radiometry),
    radiometricJpeg: request.withRadiometricJpeg
      ? wholeJpeg(
          base64.decode(frame.radiometricJpeg ?? ''),
          'radiometric file',
        )
      : null,
  };
};
