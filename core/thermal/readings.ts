import {fieldsFor} from './fieldsFor';
import type {Measurement} from './measure';
import type {Points} from './points';
import {POINT_NAMES} from './points';
import type {TemperatureRange} from './range';
import type {Unit} from './units';
import {formatNumber, formatTenths, toUnit, unitSign} from './units';

export const READING_NAMES = ['min', 'max', 'avg', ...POINT_NAMES] as const;
export type ReadingName = (typeof READING_NAMES)[number];
export type RangeState = 'below' | 'in' | 'above';

export const READING_LABELS: Record<ReadingName, string> = {
  min: 'MIN',
  max: 'MAX',
  avg: 'AVG',
  spot: 'SPOT',
  reference: 'REF',
};

/**
 * What is shown and stored of a frame. A value is null when it is out of range.
 * It is null too for a point that was not set, which has no state either.
 */
export interface Readings extends Record<`${ReadingName}C`, number | null> {
  rangeStates: Partial<Record<ReadingName, RangeState>>;
  outOfRange: boolean;
  approximate: Partial<Record<ReadingName, boolean>>;
  /** The range that was applied, which gives "below" and "above" their figures. */
  rangeLowC: number;
  rangeHighC: number;
}

const stateOf = (
  celsius: number,
  {lowC, highC}: TemperatureRange,
): RangeState => {
  if (celsius > highC) {
    return 'above';
  }
  return celsius >= lowC ? 'in' : 'below';
};

/** Applies an edition's range to a frame. The limits themselves are in range. */
export const toReadings = (
  frame: Measurement & {roughCalibration: boolean},
  points: Points,
  range: TemperatureRange,
): Readings => {
  const trueC = {
    min: frame.minC,
    max: frame.maxC,
    avg: frame.avgC,
    ...fieldsFor(
      POINT_NAMES,
      '',
      name => points[name] && frame.celsiusAt(points[name]),
    ),
  };
  const taken = READING_NAMES.filter(name => trueC[name] !== undefined);
  const rangeStates = fieldsFor(taken, '', name =>
    stateOf(trueC[name]!, range),
  );
  return {
    ...fieldsFor(READING_NAMES, 'C', name =>
      rangeStates[name] === 'in' ? trueC[name]! : null,
    ),
    rangeStates,
    outOfRange: taken.some(name => rangeStates[name] !== 'in'),
    approximate: fieldsFor(
      taken,
      '',
      name =>
        frame.roughCalibration || (name === 'avg' && frame.partialAverage),
    ),
    rangeLowC: range.lowC,
    rangeHighC: range.highC,
  };
};

/** A reading's value, or the limit that it lies beyond. */
export const nearestFigure = (readings: Readings, name: ReadingName): number =>
  readings[`${name}C`] ??
  (readings.rangeStates[name] === 'above'
    ? readings.rangeHighC
    : readings.rangeLowC);

/** "21.5", "≈21.5", ">120" or "<−20". */
export const formatReading = (
  readings: Readings,
  name: ReadingName,
  unit: Unit,
): string => {
  const value = toUnit(nearestFigure(readings, name), unit);
  const state = readings.rangeStates[name];
  const figure =
    state === 'in'
      ? formatTenths(value)
      : (state === 'above' ? '>' : '<') + formatNumber(value, 1);
  return readings.approximate[name] ? `≈${figure}` : figure;
};

export const formatReadingWithUnit = (
  readings: Readings,
  name: ReadingName,
  unit: Unit,
): string => `${formatReading(readings, name, unit)} ${unitSign(unit)}`;
