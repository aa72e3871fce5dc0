import type {SkShader} from '@shopify/react-native-skia';
import memoize from 'lodash-es/memoize';
import {toExactCode} from './grid';
import type {PictureStyle, SkiaKit} from './painter';
import type {Palette} from './palettes';
import {PALETTES} from './palettes';
import {STOP_FRACTIONS} from './spread';
import {endsOf, valueAlong} from './stops';

/** A palette's colour at each of `STOP_FRACTIONS`. */
const coloursOf = ({Skia}: SkiaKit, {stops}: Palette): Float32Array[] => {
  const colours = stops.map(stop => Skia.Color(stop));
  return STOP_FRACTIONS.map(fraction =>
    colours[0].map((_, channel) =>
      valueAlong(
        colours.map(colour => colour[channel]),
        fraction,
      ),
    ),
  );
};

export type Colouring = (
  style: Pick<PictureStyle, 'palette' | 'stopsC'>,
) => SkShader;

/**
 * The one place that gives a temperature its colour, on screen and in files:
 * a gradient whose x is a grid's code. The caller disposes of it.
 */
export const createColouring = (skia: SkiaKit): Colouring => {
  const coloursFor = memoize((palette: Palette) => coloursOf(skia, palette));
  return ({palette, stopsC}) => {
    const {lowC, highC} = endsOf(stopsC);
    return skia.Skia.Shader.MakeLinearGradient(
      {x: toExactCode(lowC), y: 0},
      {x: toExactCode(highC), y: 0},
      coloursFor(PALETTES[palette]),
      STOP_FRACTIONS.map(
        fraction => (valueAlong(stopsC, fraction) - lowC) / (highC - lowC),
      ),
      skia.TileMode.Clamp,
    );
  };
};
