import clamp from 'lodash-es/clamp';
import round from 'lodash-es/round';
import {object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Measurement} from './measure';
import type {Quantity} from './quantity';
import {quantitySchema} from './quantity';
import type {Unit} from './units';
import {formatNumber, fromUnit, toUnit, unitSign} from './units';

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

export type ScaleSetting = {mode: 'auto'} | ({mode: 'fix'} & TemperatureRange);
export type ScaleMode = ScaleSetting['mode'];

const MIN_SPAN_C = 1;

/** The temperatures at the two ends of the palette, for one frame. */
export const scaleFor = (
  setting: ScaleSetting,
  {minC, maxC}: Pick<Measurement, 'minC' | 'maxC'>,
  limits: TemperatureRange,
): TemperatureRange => {
  if (setting.mode === 'fix') {
    return {lowC: setting.lowC, highC: setting.highC};
  }
  const lowC = clamp(minC, limits.lowC, limits.highC);
  const highC = clamp(maxC, limits.lowC, limits.highC);
  if (highC - lowC >= MIN_SPAN_C) {
    return {lowC, highC};
  }
  const widened = clamp(
    (lowC + highC - MIN_SPAN_C) / 2,
    limits.lowC,
    limits.highC - MIN_SPAN_C,
  );
  return {lowC: widened, highC: widened + MIN_SPAN_C};
};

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
  const span = formatNumber(toUnit(MIN_SPAN_C, unit) - toUnit(0, unit), 1);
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

/** A FIX scale at exactly the figures that `range` shows in `unit`. */
export const fixAt = (range: TemperatureRange, unit: Unit): ScaleSetting => {
  const shown = (celsius: number) =>
    fromUnit(round(toUnit(celsius, unit), 1), unit);
  return {mode: 'fix', lowC: shown(range.lowC), highC: shown(range.highC)};
};
