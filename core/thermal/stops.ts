import type {TemperatureRange} from './range';

/**
 * The temperatures at evenly spaced places of the palette, coldest first.
 * Between two of them the scale is linear.
 */
export type ScaleStops = number[];

export const endsOf = (stops: ScaleStops): TemperatureRange => ({
  lowC: stops[0],
  highC: stops[stops.length - 1],
});

/** What lies at `fraction` of the way along evenly spaced values. */
export const valueAlong = (values: number[], fraction: number): number => {
  const place = fraction * (values.length - 1);
  const before = Math.min(Math.floor(place), values.length - 2);
  return (
    values[before] + (values[before + 1] - values[before]) * (place - before)
  );
};

/** Where a scale bar has a figure between its ends, from its cold end. */
export const TICK_FRACTIONS = [0.25, 0.5, 0.75];
