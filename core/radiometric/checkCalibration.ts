import mapValues from 'lodash-es/mapValues';
import type {Calibration} from './equations';
import {damaged} from './refusal';

type Bounds = [label: string, min: number, max: number];

/** Far wider than real cameras' values, which the comments give. */
const BOUNDS: Record<keyof Calibration, Bounds> = {
  r1: ['Planck R1', 1000, 10_000_000], // 10,480 to 385,517
  r2: ['Planck R2', 0.001, 10], // 0.01 to 1
  b: ['Planck B', 500, 6000], // 1,290 to 1,502
  f: ['Planck F', 0, 10], // 1 to 2.5
  o: ['Planck O', -30_000, 10_000], // −7,494 to −72
  alpha1: ['alpha1', -0.1, 0.1],
  alpha2: ['alpha2', -0.1, 0.1],
  beta1: ['beta1', -0.1, 0.1],
  beta2: ['beta2', -0.1, 0.1],
  x: ['X', 0, 5], // 0.73 to 1.9
  windowK: ['the window temperature in kelvin', 150, 1000],
  windowTransmission: ['the window transmission', 0.05, 1], // 0.82 to 1
  rangeTopK: ['the top of the range', 0, 10_000],
  rangeBottomK: ['the bottom of the range', 0, 10_000],
  clipTopK: ['the upper clip limit', 0, 10_000],
  clipBottomK: ['the lower clip limit', 0, 10_000],
};

/** The constants that the equations leave out, or multiply by zero. */
const unusedIn = ({windowTransmission, x}: Calibration): string[] => [
  ...['rangeTopK', 'rangeBottomK', 'clipTopK', 'clipBottomK'],
  ...(windowTransmission === 1 ? ['windowK'] : []),
  ...(x === 0 ? ['alpha1', 'beta1'] : []),
  ...(x === 1 ? ['alpha2', 'beta2'] : []),
];

/**
 * Refuses a constant that no camera has. One that takes no part in the result
 * becomes 0 instead, since even zero times NaN would spoil every pixel.
 */
export const checkCalibration = (stored: Calibration): Calibration =>
  mapValues(BOUNDS, ([label, min, max], name) => {
    const value = stored[name as keyof Calibration];
    if (value >= min && value <= max) {
      return value;
    }
    if (unusedIn(stored).includes(name)) {
      return 0;
    }
    throw damaged(
      `its calibration makes no sense (${label} is ${Number(value.toPrecision(6))})`,
    );
  });
