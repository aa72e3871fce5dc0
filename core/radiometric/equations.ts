import type {Grid, Size} from '../thermal/grid';
import {CODE_COLD, CODE_OVERFLOW, toCode} from '../thermal/grid';
import type {Radiometry} from '../thermal/radiometry';
import type {Tally} from '../thermal/tally';
import {censusOf, tallyByCensus} from './census';
import {lookUp} from './lookUp';

export const ZERO_C_IN_K = 273.15;
/** The highest count, at which a sensor is saturated. */
export const COUNT_SATURATED = 0xffff;

/**
 * What a sensor measured, row by row from the top left. `values` spans its
 * whole buffer, and does not change once it has been converted.
 */
export interface Counts extends Size {
  values: Uint16Array;
}

/** One camera's constants. None of them is the same on all cameras. */
export interface Calibration {
  r1: number;
  r2: number;
  b: number;
  f: number;
  o: number;
  alpha1: number;
  alpha2: number;
  beta1: number;
  beta2: number;
  x: number;
  windowK: number;
  windowTransmission: number;
  /** The range and clip limits take no part in the equations. */
  rangeTopK: number;
  rangeBottomK: number;
  clipTopK: number;
  clipBottomK: number;
}

/** Radiometry in the units of the equations and of a file. */
export interface Conditions {
  emissivity: number;
  distanceM: number;
  reflectedK: number;
  airK: number;
  humidity: number;
}

export const toConditions = (radiometry: Radiometry): Conditions => ({
  emissivity: radiometry.emissivity,
  distanceM: radiometry.distanceM,
  reflectedK: radiometry.reflectedC + ZERO_C_IN_K,
  airK: radiometry.airC + ZERO_C_IN_K,
  humidity: radiometry.humidityPct / 100,
});

/** The counts that a black body would give. */
const blackBodySignal = (
  {r1, r2, b, f, o}: Calibration,
  kelvin: number,
): number => r1 / (r2 * (Math.exp(b / kelvin) - f)) - o;

/** One value over the whole distance, as in FLIR's own software. */
const airTransmission = (
  {alpha1, alpha2, beta1, beta2, x}: Calibration,
  {distanceM, airK, humidity}: Conditions,
): number => {
  const airC = airK - ZERO_C_IN_K;
  const vapour =
    humidity *
    Math.exp(
      1.5587 + 0.06939 * airC - 2.7816e-4 * airC ** 2 + 6.8455e-7 * airC ** 3,
    );
  const fractionPassed = (alpha: number, beta: number) =>
    Math.exp(-Math.sqrt(distanceM) * (alpha + beta * Math.sqrt(vapour)));
  return (
    x * fractionPassed(alpha1, beta1) + (1 - x) * fractionPassed(alpha2, beta2)
  );
};

/** A count is `gain` times the object's own signal, plus `straySignal`. */
interface LightPath {
  gain: number;
  /** What the window, the air and reflection add. */
  straySignal: number;
}

export const lightPathFor = (
  calibration: Calibration,
  radiometry: Radiometry,
): LightPath => {
  const {windowK, windowTransmission: throughWindow} = calibration;
  const conditions = toConditions(radiometry);
  const {emissivity, reflectedK, airK} = conditions;
  const throughAir = airTransmission(calibration, conditions);
  return {
    gain: throughWindow * throughAir * emissivity,
    straySignal:
      (1 - throughWindow) * blackBodySignal(calibration, windowK) +
      throughWindow * (1 - throughAir) * blackBodySignal(calibration, airK) +
      throughWindow *
        throughAir *
        (1 - emissivity) *
        blackBodySignal(calibration, reflectedK),
  };
};

export interface Equations extends Pick<LightPath, 'gain'> {
  /** −Infinity or Infinity where a count is too low or too high to explain. */
  celsiusOf(count: number): number;
  /** Not rounded, nor limited to what a sensor can count. */
  countFor(celsius: number): number;
}

export const equationsFor = (
  calibration: Calibration,
  radiometry: Radiometry,
): Equations => {
  const {r1, r2, b, f, o} = calibration;
  const {gain, straySignal} = lightPathFor(calibration, radiometry);
  return {
    gain,
    celsiusOf: count => {
      const radiance = (count - straySignal) / gain + o;
      if (!(radiance > 0)) {
        return -Infinity;
      }
      const log = Math.log(r1 / (r2 * radiance) + f);
      return log > 0 ? b / log - ZERO_C_IN_K : Infinity;
    },
    countFor: celsius =>
      gain * blackBodySignal(calibration, celsius + ZERO_C_IN_K) + straySignal,
  };
};

/**
 * Solves only the counts that occur, once each, so that a pixel costs one
 * lookup. The tally spares a second pass over the grid.
 */
export const convertCounts = (
  {width, height, values}: Counts,
  {celsiusOf}: Pick<Equations, 'celsiusOf'>,
): Grid & {tally: Tally} => {
  const codeByCount = new Uint16Array(COUNT_SATURATED + 1);
  const census = censusOf(values);
  const {distinct} = census;
  for (let i = 0, end = distinct.length; i < end; i += 1) {
    const count = distinct[i];
    codeByCount[count] = toCode(celsiusOf(count));
  }
  // At either end of what it can count, a sensor has measured nothing.
  codeByCount[0] = CODE_COLD;
  codeByCount[COUNT_SATURATED] = CODE_OVERFLOW;
  return {
    width,
    height,
    codes: lookUp(values, codeByCount),
    tally: tallyByCensus(census, lookUp(distinct, codeByCount)),
  };
};
