import type {Measurement} from './measure';
import type {TemperatureRange} from './scale';
import type {Unit} from './units';
import {formatDegrees, formatNumber, toUnit, unitSign} from './units';

export const READING_NAMES = ['min', 'max', 'avg', 'spot'] as const;
export type ReadingName = (typeof READING_NAMES)[number];
export type RangeState = 'below' | 'in' | 'above';

export const READING_LABELS: Record<ReadingName, string> = {
  min: 'MIN',
  max: 'MAX',
  avg: 'AVG',
  spot: 'SPOT',
};

/** What is shown and stored of a frame. A value out of range is null. */
export interface Readings {
  minC: number | null;
  maxC: number | null;
  avgC: number | null;
  spotC: number | null;
  rangeStates: Record<ReadingName, RangeState>;
  outOfRange: boolean;
  approximate: Record<ReadingName, boolean>;
  /** The range that was applied, which gives "below" and "above" their figures. */
  rangeLowC: number;
  rangeHighC: number;
}

const byName = <T>(
  value: (name: ReadingName) => T,
): Record<ReadingName, T> => ({
  min: value('min'),
  max: value('max'),
  avg: value('avg'),
  spot: value('spot'),
});

/** Applies an edition's range to a frame. The limits themselves are in range. */
export const toReadings = (
  frame: Measurement & {roughCalibration: boolean},
  {lowC, highC}: TemperatureRange,
): Readings => {
  const rangeStates = byName((name): RangeState => {
    const celsius = frame[`${name}C`];
    if (celsius > highC) {
      return 'above';
    }
    return celsius >= lowC ? 'in' : 'below';
  });
  const values = byName(name =>
    rangeStates[name] === 'in' ? frame[`${name}C`] : null,
  );
  return {
    minC: values.min,
    maxC: values.max,
    avgC: values.avg,
    spotC: values.spot,
    rangeStates,
    outOfRange: READING_NAMES.some(name => rangeStates[name] !== 'in'),
    approximate: byName(
      name =>
        frame.roughCalibration || (name === 'avg' && frame.partialAverage),
    ),
    rangeLowC: lowC,
    rangeHighC: highC,
  };
};

/** "21.5", "≈21.5", ">120" or "<−20". */
export const formatReading = (
  readings: Readings,
  name: ReadingName,
  unit: Unit,
): string => {
  const celsius = readings[`${name}C`];
  const limit = (limitC: number) => formatNumber(toUnit(limitC, unit), 1);
  const mark = readings.approximate[name] ? '≈' : '';
  if (celsius !== null) {
    return mark + formatDegrees(celsius, unit);
  }
  return readings.rangeStates[name] === 'above'
    ? `${mark}>${limit(readings.rangeHighC)}`
    : `${mark}<${limit(readings.rangeLowC)}`;
};

export const formatReadingWithUnit = (
  readings: Readings,
  name: ReadingName,
  unit: Unit,
): string => `${formatReading(readings, name, unit)} ${unitSign(unit)}`;
