import {CODE_COLD, CODE_OVERFLOW} from '../thermal/grid';
import type {Tally} from '../thermal/tally';
import {tally} from '../thermal/tally';

/** Which counts a picture has. A large picture has some fifty pixels for each count. */
export interface Census {
  /** In the order in which they first appear. */
  distinct: Uint16Array;
  /** For each of those, the index of its first pixel. */
  firstPixels: Uint32Array;
  /** For each of those, its number of pixels. */
  frequencies: Uint32Array;
}

const POSSIBLE_COUNTS = 0x10000;

const takeCensus = (values: Uint16Array): Census => {
  const frequencyOf = new Uint32Array(POSSIBLE_COUNTS);
  const room = Math.min(values.length, POSSIBLE_COUNTS);
  const distinct = new Uint16Array(room);
  const firstPixels = new Uint32Array(room);
  let found = 0;
  for (let i = 0, end = +values.length; i < end; i += 1) {
    const count = values[i];
    if ((frequencyOf[count] += 1) === 1) {
      distinct[found] = count;
      firstPixels[found] = i;
      found += 1;
    }
  }
  const frequencies = firstPixels
    .slice(0, found)
    .map(pixel => frequencyOf[values[pixel]]);
  return {distinct: distinct.subarray(0, found), firstPixels, frequencies};
};

const taken = new WeakMap<Uint16Array, Census>();

/** Taken once for each array, which must not change afterwards. */
export const censusOf = (values: Uint16Array): Census => {
  const census = taken.get(values) ?? takeCensus(values);
  taken.set(values, census);
  return census;
};

/** A whole grid's tally, from just the `codes` of its distinct counts. */
export const tallyByCensus = (
  {firstPixels, frequencies}: Census,
  codes: Uint16Array,
): Tally => {
  const ofDistinct = tally(codes);
  const pixelsWith = (code: number) =>
    frequencies.reduce(
      (sum, pixels, i) => (codes[i] === code ? sum + pixels : sum),
      0,
    );
  const overflowed = ofDistinct.overflowed && pixelsWith(CODE_OVERFLOW);
  let sum = 0;
  for (let i = 0, end = +codes.length; i < end; i += 1) {
    sum += codes[i] * frequencies[i];
  }
  return {
    coldest: firstPixels[ofDistinct.coldest],
    hottest: firstPixels[ofDistinct.hottest],
    cold: ofDistinct.cold && pixelsWith(CODE_COLD),
    overflowed,
    // The cold code is 0, so only overflow must be taken out.
    sum: sum - overflowed * CODE_OVERFLOW,
  };
};
