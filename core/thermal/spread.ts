import type {Grid} from './grid';
import {histogram, quantiles} from './histogram';
import type {TemperatureRange} from './range';
import type {ScaleStops} from './stops';

const BINS = 128;
/** A multiple of every palette's number of parts, so its colours fall on stops. */
const SCALE_PARTS = 16;
/** Where the stops lie on the palette, both ends included. */
export const STOP_FRACTIONS = Array.from(
  {length: SCALE_PARTS + 1},
  (_, i) => i / SCALE_PARTS,
);
const INNER_FRACTIONS = STOP_FRACTIONS.slice(1, -1);

/** At 1 this would be plain equalisation, in which a hot wire fades away. */
const EMPHASIS = 0.6;
/** No temperature gets less than this much of what a linear scale gives it. */
const LINEAR_PART = 0.26;
/** The whole palette never covers less, or an even wall would show its noise. */
const NARROWEST_C = 3;
const NARROWEST_PART_C = NARROWEST_C / SCALE_PARTS;

const weigh = (bins: Uint32Array): number[] => {
  const weights: number[] = [];
  let total = 0;
  for (let i = 0; i < BINS; i += 1) {
    const count = bins[i];
    total += weights[i] = count && count ** EMPHASIS;
  }
  const even = (total * LINEAR_PART) / (1 - LINEAR_PART) / BINS || 1;
  for (let i = 0; i < BINS; i += 1) {
    weights[i] += even;
  }
  return weights;
};

/** Pushes crowded stops apart, as far up as down. The ends stay. */
const spaceOut = (stops: number[]): number[] => {
  const last = SCALE_PARTS;
  const up = stops.slice();
  const down = stops.slice();
  for (let i = 1; i < last; i += 1) {
    const room = (last - i) * NARROWEST_PART_C;
    const above = Math.max(up[i], up[i - 1] + NARROWEST_PART_C);
    up[i] = Math.min(above, stops[last] - room);
    const below = Math.min(
      down[last - i],
      down[last - i + 1] - NARROWEST_PART_C,
    );
    down[last - i] = Math.max(below, stops[0] + room);
  }
  return up.map((celsius, i) => (celsius + down[i]) / 2);
};

/** Stops that give more of the palette to the temperatures that fill more of a grid. */
export const spreadStops = (grid: Grid, ends: TemperatureRange): ScaleStops => {
  const {lowC, highC} = ends;
  if (highC - lowC <= NARROWEST_C) {
    return [lowC, highC];
  }
  const weights = weigh(histogram(grid, ends, BINS));
  return spaceOut(
    [lowC].concat(quantiles(weights, ends, INNER_FRACTIONS), highC),
  );
};
