import type {Grid, Point} from './grid';
import {CODE_COLD, CODE_OVERFLOW, pointAt, toCelsius} from './grid';
import type {Tally} from './tally';
import {tally} from './tally';

/**
 * A frame's true temperatures, before an edition's range is applied. A pixel
 * with no solution is −Infinity and an overflowed one Infinity. None is NaN.
 */
export interface Measurement {
  minC: number;
  maxC: number;
  avgC: number;
  coldest: Point;
  hottest: Point;
  /** The average leaves out cold or overflowed pixels. */
  partialAverage: boolean;
  /** The parts of the grid that are cold and that are overflowed, 0–1. */
  coldFraction: number;
  overflowedFraction: number;
}

/** Ties go to the first pixel. */
export const measure = (
  grid: Grid,
  counted: Tally = tally(grid.codes),
): Measurement => {
  const {codes} = grid;
  const {coldest, hottest, cold, overflowed, sum} = counted;
  const solved = codes.length - cold - overflowed;
  const commonest = overflowed > cold ? CODE_OVERFLOW : CODE_COLD;
  return {
    minC: toCelsius(codes[coldest]),
    maxC: toCelsius(codes[hottest]),
    avgC: toCelsius(solved > 0 ? sum / solved : commonest),
    coldest: pointAt(grid, coldest),
    hottest: pointAt(grid, hottest),
    partialAverage: solved < codes.length,
    coldFraction: cold / codes.length,
    overflowedFraction: overflowed / codes.length,
  };
};
