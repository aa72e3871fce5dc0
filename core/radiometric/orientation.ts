import {strToU8} from 'fflate';
import type {Size} from '../thermal/grid';
import {turnSize} from '../thermal/turns';
import {startsWith, viewOf} from '../bytes';
import type {Counts} from './equations';
import type {Segment} from './jpeg';
import {APP1} from './jpeg';

const EXIF_TAG = strToU8('Exif\0\0');
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

/** What makes a stored picture upright: first the swap of axes, then the flips. */
export interface Orientation {
  swap: boolean;
  flipX: boolean;
  flipY: boolean;
}

/** EXIF's orientations 1 to 8. */
const ORIENTATIONS: Orientation[] = [
  {swap: false, flipX: false, flipY: false},
  {swap: false, flipX: true, flipY: false},
  {swap: false, flipX: true, flipY: true},
  {swap: false, flipX: false, flipY: true},
  {swap: true, flipX: false, flipY: false},
  {swap: true, flipX: true, flipY: false},
  {swap: true, flipX: true, flipY: true},
  {swap: true, flipX: false, flipY: true},
];
const [UPRIGHT] = ORIENTATIONS;
/** The EXIF orientation of each number of clockwise quarter turns. */
const TURNS = [1, 6, 3, 8];

/** Upright where EXIF is missing or broken, as in any picture viewer. */
export const readOrientation = (segments: Segment[]): Orientation => {
  const tiff = segments
    .find(({marker, body}) => marker === APP1 && startsWith(body, EXIF_TAG))
    ?.body.subarray(EXIF_TAG.length);
  if (!tiff || tiff.length < 8) {
    return UPRIGHT;
  }
  const view = viewOf(tiff);
  const isLittleEndian = tiff[0] === 0x49;
  const first = view.getUint32(4, isLittleEndian) + 2;
  const count =
    first <= tiff.length ? view.getUint16(first - 2, isLittleEndian) : 0;
  const end = Math.min(first + count * ENTRY_BYTES, tiff.length);
  for (let at = first; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at, isLittleEndian) === ORIENTATION_TAG) {
      return (
        ORIENTATIONS[view.getUint16(at + 8, isLittleEndian) - 1] ?? UPRIGHT
      );
    }
  }
  return UPRIGHT;
};

/** From stored to upright, or back. */
export const turnedSize = (size: Size, {swap}: Orientation): Size =>
  turnSize(size, swap ? 1 : 0);

/** Counts that are upright already are returned as they are, not copied. */
export const uprightCounts = (
  counts: Counts,
  orientation: Orientation,
): Counts => {
  const {swap, flipX, flipY} = orientation;
  if (!swap && !flipX && !flipY) {
    return counts;
  }
  const {width, height} = turnedSize(counts, orientation);
  const [columnStep, rowStep] = swap ? [height, 1] : [1, width];
  const firstColumn = flipX ? width - 1 : 0;
  const step = flipX ? -columnStep : columnStep;
  const stored = counts.values;
  const values = new Uint16Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    let from =
      (flipY ? height - 1 - y : y) * rowStep + firstColumn * columnStep;
    for (const end = to + width; to < end; to += 1, from += step) {
      values[to] = stored[from];
    }
  }
  return {width, height, values};
};

export const turnCounts = (counts: Counts, quarterTurns: number): Counts =>
  uprightCounts(counts, ORIENTATIONS[TURNS[quarterTurns] - 1]);
