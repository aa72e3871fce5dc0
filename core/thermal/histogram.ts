import type {Grid} from './grid';
import {toCode} from './grid';
import type {TemperatureRange} from './range';

/** Enough for the shape of a picture's temperatures, at any size of grid. */
const FEWEST_SAMPLES = 1000;

/** Primes, so that the samples do not line up in a few columns. */
const STEPS = [1231, 613, 307, 151, 73, 37, 19, 7, 3];

/** How many sampled pixels lie in each of `binCount` equal parts of a range. */
export const histogram = (
  {codes}: Grid,
  range: TemperatureRange,
  binCount: number,
): Uint32Array => {
  const low = toCode(range.lowC);
  const high = toCode(range.highC);
  const binsPerCode = binCount / (high - low + 1);
  const {length} = codes;
  const step = STEPS.find(each => each * FEWEST_SAMPLES <= length) ?? 1;
  const bins = new Uint32Array(binCount);
  for (let i = step >> 1; i < length; i += step) {
    const code = codes[i];
    if (code >= low && code <= high) {
      bins[((code - low) * binsPerCode) | 0] += 1;
    }
  }
  return bins;
};

/**
 * The temperatures below which each of `fractions`, in rising order, of the
 * whole weight lies. The weights divide `range` equally.
 */
export const quantiles = (
  weights: ArrayLike<number>,
  {lowC, highC}: TemperatureRange,
  fractions: number[],
): number[] => {
  const {length} = weights;
  let total = 0;
  for (let i = 0; i < length; i += 1) {
    total += weights[i];
  }
  let bin = 0;
  let below = 0;
  return fractions.map(fraction => {
    const wanted = fraction * total;
    while (bin < length - 1 && below + weights[bin] < wanted) {
      below += weights[bin++];
    }
    const within = (wanted - below) / (weights[bin] || 1);
    return lowC + ((bin + within) / length) * (highC - lowC);
  });
};
