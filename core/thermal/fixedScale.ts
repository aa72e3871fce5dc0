import clamp from 'lodash-es/clamp';
import round from 'lodash-es/round';
import {object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Grid} from './grid';
import {histogram, quantiles} from './histogram';
import type {Quantity} from './quantity';
import {quantitySchema} from './quantity';
import type {TemperatureRange} from './range';
import {MIN_SPAN_C, scaleEndsWithin} from './range';
import type {FixedScale} from './scale';
import type {Unit} from './units';
import {
  formatNumber,
  fromUnit,
  spanInUnit,
  toTenths,
  toUnit,
  unitSign,
} from './units';

const FIT_BINS = 1024;
const BULK_FRACTIONS = [0.05, 0.95];

export const scaleQuantities = ({
  lowC: min,
  highC: max,
}: TemperatureRange): Record<keyof TemperatureRange, Quantity> => ({
  lowC: {label: 'Low', suffix: 'temperature', min, max},
  highC: {label: 'High', suffix: 'temperature', min, max},
});

/** Checks the two ends of a FIX scale. */
export const fixedScaleSchema = (
  limits: TemperatureRange,
  unit: Unit,
): ObjectSchema<TemperatureRange> => {
  const {lowC, highC} = scaleQuantities(limits);
  const span = formatNumber(spanInUnit(MIN_SPAN_C, unit), 1);
  return object({
    lowC: quantitySchema(lowC, unit),
    highC: quantitySchema(highC, unit).test(
      'span',
      `High must be at least ${span} ${unitSign(unit)} above Low`,
      // An end that is no number has its own message, and compares false here.
      (high, {parent}) => !(round(high - parent.lowC, 6) < MIN_SPAN_C),
    ),
  });
};

/** The valid FIX scale nearest to `wanted` whose ends are whole tenths of `unit`. */
export const fixAt = (
  wanted: TemperatureRange,
  limits: TemperatureRange,
  unit: Unit,
): FixedScale => {
  const asShown = (celsius: number) =>
    fromUnit(toTenths(toUnit(celsius, unit)), unit);
  const ends = scaleEndsWithin(wanted, limits);
  const lowC = asShown(ends.lowC);
  // Each end may round its own way, which would leave the span too small.
  const highC = Math.max(asShown(ends.highC), asShown(lowC + MIN_SPAN_C));
  return {mode: 'fix', lowC, highC};
};

/** The range of the bulk of a grid's pixels between `ends`. */
export const bulkOf = (
  grid: Grid,
  ends: TemperatureRange,
): TemperatureRange => {
  const bins = histogram(grid, ends, FIT_BINS);
  const [lowC, highC] = quantiles(bins, ends, BULK_FRACTIONS);
  return bins.some(Boolean) ? {lowC, highC} : ends;
};

/** Where a scale bar is held: by an end, which sets the span, or the middle. */
export type ScaleGrip = keyof TemperatureRange | 'level';

/** `start` after its bar was dragged up by `travel`, in lengths of the bar. */
export const dragScale = (
  start: TemperatureRange,
  grip: ScaleGrip,
  travel: number,
  limits: TemperatureRange,
): TemperatureRange => {
  const {lowC, highC} = start;
  const shift = travel * (highC - lowC);
  switch (grip) {
    case 'lowC':
      return {lowC: Math.min(lowC + shift, highC - MIN_SPAN_C), highC};
    case 'highC':
      return {lowC, highC: Math.max(highC + shift, lowC + MIN_SPAN_C)};
    case 'level': {
      const allowed = clamp(shift, limits.lowC - lowC, limits.highC - highC);
      return {lowC: lowC + allowed, highC: highC + allowed};
    }
  }
};
