import type {RangeState, Readings} from './readings';
import {nearestFigure} from './readings';
import type {Unit} from './units';
import {formatTenths, spanInUnit} from './units';

export const DELTA_LABEL = 'ΔT';

/** SPOT minus REF. With a `bound`, the true difference lies beyond `celsius`. */
export interface Delta {
  celsius: number;
  bound: '' | '>' | '<';
  approximate: boolean;
}

const RANK: Record<RangeState, number> = {below: -1, in: 0, above: 1};

/** Null without a reference, or with both points out of range on one side. */
export const deltaOf = (readings: Readings): Delta | null => {
  const {spot, reference} = readings.rangeStates;
  if (!spot || !reference || (spot === reference && spot !== 'in')) {
    return null;
  }
  const lean = RANK[spot] - RANK[reference];
  const outwards = lean > 0 ? '>' : '<';
  return {
    celsius:
      nearestFigure(readings, 'spot') - nearestFigure(readings, 'reference'),
    bound: lean === 0 ? '' : outwards,
    approximate: Boolean(
      readings.approximate.spot || readings.approximate.reference,
    ),
  };
};

/** "12.4", "−3.0", "≈12.4" or ">48.0". */
export const formatDelta = (
  {celsius, bound, approximate}: Delta,
  unit: Unit,
): string =>
  (approximate ? '≈' : '') + bound + formatTenths(spanInUnit(celsius, unit));
