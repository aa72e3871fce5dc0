import type {Grid, Point} from './grid';
import {CODE_COLD, CODE_OVERFLOW, indexAt, pointAt, toCelsius} from './grid';

/**
 * A frame's true temperatures, before an edition's range is applied. A pixel
 * with no solution is −Infinity and an overflowed one Infinity. None is NaN.
 */
export interface Measurement {
  minC: number;
  maxC: number;
  avgC: number;
  spotC: number;
  coldest: Point;
  hottest: Point;
  spot: Point;
  /** The average leaves out cold or overflowed pixels. */
  partialAverage: boolean;
}

export const measure = (grid: Grid, spot: Point): Measurement => {
  const {codes} = grid;
  let coldest = 0;
  let hottest = 0;
  let sum = 0;
  let count = 0;
  for (let i = 0; i < codes.length; i++) {
    const code = codes[i];
    coldest = code < codes[coldest] ? i : coldest;
    hottest = code > codes[hottest] ? i : hottest;
    if (code !== CODE_COLD && code !== CODE_OVERFLOW) {
      sum += code;
      count++;
    }
  }
  return {
    minC: toCelsius(codes[coldest]),
    maxC: toCelsius(codes[hottest]),
    avgC: toCelsius(count > 0 ? sum / count : codes[hottest]),
    spotC: toCelsius(codes[indexAt(grid, spot)]),
    coldest: pointAt(grid, coldest),
    hottest: pointAt(grid, hottest),
    spot,
    partialAverage: count < codes.length,
  };
};
