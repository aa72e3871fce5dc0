import type {Grid} from './grid';
import type {Measurement} from './measure';
import type {TemperatureRange} from './range';
import {scaleEndsWithin} from './range';
import {spreadStops} from './spread';
import type {ScaleStops} from './stops';

export interface FixedScale extends TemperatureRange {
  mode: 'fix';
}

/** AUTO remembers the FIX that it replaced. */
export type ScaleSetting = {mode: 'auto'; lastFixed?: FixedScale} | FixedScale;
export type ScaleMode = ScaleSetting['mode'];

/** AUTO's ends: the frame's own, as far as the limits allow. */
export const autoEnds = (
  {minC, maxC}: Pick<Measurement, 'minC' | 'maxC'>,
  limits: TemperatureRange,
): TemperatureRange => scaleEndsWithin({lowC: minC, highC: maxC}, limits);

/** FIX is linear, so that two pictures can be compared. */
export const scaleFor = (
  setting: ScaleSetting,
  frame: Pick<Measurement, 'minC' | 'maxC'> & {grid: Grid},
  limits: TemperatureRange,
): ScaleStops =>
  setting.mode === 'fix'
    ? [setting.lowC, setting.highC]
    : spreadStops(frame.grid, autoEnds(frame, limits));
