import {CODE_COLD, CODE_OVERFLOW} from './grid';

export interface Tally {
  /** Indexes of the first lowest and the first highest code. */
  coldest: number;
  hottest: number;
  /** Numbers of pixels. */
  cold: number;
  overflowed: number;
  /** Of all other codes. */
  sum: number;
}

/**
 * The only pass over a live frame, shaped for Hermes, where reading an array
 * costs more than all else: one read gives two pixels, the first in the low
 * half. An ordinary pixel takes no branch. After a cold pixel, `low` rests just
 * above the cold code, so that only other cold pixels enter that branch, to be
 * counted; `high` does the same for overflow.
 */
const tallyPairs = (pairs: Uint32Array): Tally => {
  // Locals, since each read of an import is a call or a property lookup.
  const coldCode = CODE_COLD;
  const overflowCode = CODE_OVERFLOW;
  const coldPair = CODE_COLD * 0x10001;
  // In an object, since Hermes copies every changing local at every branch.
  const found = {coldest: 0, hottest: 0, cold: 0, overflowed: 0, sum: 0};
  // Most pictures are warmer at one end. Starting just inside the last pixel's
  // code spares a new extreme at every step on the way there.
  const last = pairs[pairs.length - 1] >>> 16;
  let low = last + 1;
  let high = last - 1;
  let sum = 0;
  for (let i = 0, count = pairs.length; i < count; i += 1) {
    const pair = pairs[i];
    const first = pair & 0xffff;
    const second = pair >>> 16;
    sum += first + second;
    if (first > high) {
      if (first < overflowCode) {
        high = first;
        found.hottest = 2 * i;
      } else if (found.overflowed++ === 0) {
        high = overflowCode - 1;
        found.hottest = 2 * i;
      }
    }
    if (second > high) {
      if (second < overflowCode) {
        high = second;
        found.hottest = 2 * i + 1;
      } else if (found.overflowed++ === 0) {
        high = overflowCode - 1;
        found.hottest = 2 * i + 1;
      }
    }
    if (first < low) {
      if (first > coldCode) {
        low = first;
        found.coldest = 2 * i;
      } else if (found.cold++ === 0) {
        low = coldCode + 1;
        found.coldest = 2 * i;
      }
    }
    if (second < low) {
      if (second > coldCode) {
        low = second;
        found.coldest = 2 * i + 1;
      } else if (found.cold++ === 0) {
        low = coldCode + 1;
        found.coldest = 2 * i + 1;
      } else {
        // Sky comes in long runs.
        for (; pairs[i + 1] === coldPair; i += 1) {
          found.cold += 2;
        }
      }
    }
  }
  // Cold pixels added nothing.
  found.sum = sum - found.overflowed * overflowCode;
  return found;
};

export const tally = (codes: Uint16Array): Tally => {
  if (codes.length % 2 === 0) {
    return tallyPairs(new Uint32Array(codes.buffer));
  }
  // The odd pixel is paired with a copy of itself, which is then taken out.
  const last = codes[codes.length - 1];
  const padded = new Uint16Array(codes.length + 1).fill(last, -1);
  padded.set(codes);
  const result = tally(padded);
  if (last === CODE_COLD) {
    result.cold--;
  } else if (last === CODE_OVERFLOW) {
    result.overflowed--;
  } else {
    result.sum -= last;
  }
  return result;
};
