import clamp from 'lodash-es/clamp';

export interface TemperatureRange {
  lowC: number;
  highC: number;
}

/** The least that the two ends of a scale may lie apart. */
export const MIN_SPAN_C = 1;

/** The nearest range that lies within `limits` and is wide enough for a scale. */
export const scaleEndsWithin = (
  wanted: TemperatureRange,
  limits: TemperatureRange,
): TemperatureRange => {
  const lowC = clamp(wanted.lowC, limits.lowC, limits.highC);
  const highC = clamp(wanted.highC, limits.lowC, limits.highC);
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
