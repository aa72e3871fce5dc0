import type {Findings} from './findings';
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

/** What a camera does not vouch for. Readings that rest on it are approximate. */
export interface Doubts {
  /** Of the whole frame. */
  roughCalibration: boolean;
  /** Pixels beyond either end are outside what the camera is calibrated for. */
  exactRange?: Partial<TemperatureRange>;
  /** Pixels beyond either end are estimates, so even a bound on them is approximate. */
  measuredRange?: TemperatureRange;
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

/** Applies an edition's range. The limits themselves are in range. */
export const toReadings = (
  findings: Findings,
  {
    roughCalibration,
    exactRange: {lowC = -Infinity, highC = Infinity} = {},
    measuredRange = {lowC: -Infinity, highC: Infinity},
  }: Doubts,
  range: TemperatureRange,
): Readings => {
  const readings = {
    rangeStates: {},
    outOfRange: false,
    approximate: {},
    rangeLowC: range.lowC,
    rangeHighC: range.highC,
  } as Readings;
  for (const name of READING_NAMES) {
    const found = findings[name];
    const state = found && stateOf(found.celsius, range);
    readings[`${name}C`] = state === 'in' ? found!.celsius : null;
    if (found) {
      readings.rangeStates[name] = state;
      readings.outOfRange ||= state !== 'in';
      const {span} = found;
      const isUncalibrated = span.lowC < lowC || span.highC > highC;
      // A bound is certain only if all of its pixels are out of range.
      const isCertain = span.highC < range.lowC || span.lowC > range.highC;
      readings.approximate[name] =
        roughCalibration ||
        found.isPartial ||
        span.lowC < measuredRange.lowC ||
        span.highC > measuredRange.highC ||
        (isUncalibrated && !isCertain);
    }
  }
  return readings;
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
