import clamp from 'lodash-es/clamp';
import memoize from 'lodash-es/memoize';
import minBy from 'lodash-es/minBy';
import {PALETTES} from '../palettes';

/** Finds a colour on a scale bar, as a reader of the picture would: 0–1 from its cold end. */
export const paletteReader = palette => {
  const stops = PALETTES[palette].stops.map(stop =>
    stop.match(/\w\w/g).map(hex => parseInt(hex, 16)),
  );
  const bar = Array.from({length: 1000}, (_, i) => {
    const fraction = (i + 0.5) / 1000;
    const place = fraction * (stops.length - 1);
    const [from, to] = stops.slice(Math.floor(place));
    return {
      fraction,
      colour: from.map((value, c) => value + (to[c] - value) * (place % 1)),
    };
  });
  return memoize(
    ([r, g, b]) =>
      minBy(
        bar,
        ({colour}) =>
          (colour[0] - r) ** 2 + (colour[1] - g) ** 2 + (colour[2] - b) ** 2,
      ).fraction,
    colour => colour.join(),
  );
};

/** Where a temperature lies on a scale with these stops, 0–1. */
export const fractionOn = (stopsC, celsius) => {
  const above = clamp(
    stopsC.findIndex(stop => stop >= celsius) >>> 0,
    1,
    stopsC.length - 1,
  );
  const [low, high] = stopsC.slice(above - 1);
  return (
    (above - 1 + clamp((celsius - low) / (high - low), 0, 1)) /
    (stopsC.length - 1)
  );
};
