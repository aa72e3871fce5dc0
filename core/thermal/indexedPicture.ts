import type {SkShader} from '@shopify/react-native-skia';
import type {PngPicture} from '../pngWriter';
import type {Colouring} from './colouring';
import {enlarge} from './enlarge';
import type {Grid, Size} from './grid';
import {CODE_OVERFLOW, toCelsius, toExactCode} from './grid';
import type {PictureStyle, SkiaKit} from './painter';
import {disposing, drawRgba, fillWith, RGBA} from './pictures';
import {endsOf} from './stops';

const LEVELS = 256;

/** The colours of the codes from `low` to `high`, as RGBA. */
const drawColours = (
  skia: SkiaKit,
  colours: SkShader,
  low: number,
  high: number,
): Uint8Array =>
  disposing(disposeLater => {
    disposeLater(colours);
    return drawRgba(skia, {width: high - low + 1, height: 1}, canvas => {
      canvas.translate(0.5 - low, 0);
      fillWith(skia, canvas, colours);
    });
  });

/**
 * A grid's picture for a file, in 256 levels. A shader on the CPU takes
 * up to 3 µs a pixel, a GPU can lose its context and give a blank, and Skia's PNG
 * encoder is slower than either. So the colouring draws two tables instead.
 */
export const indexedPicture = (
  skia: SkiaKit,
  colouring: Colouring,
  grid: Grid,
  {palette, stopsC}: PictureStyle,
  size: Size,
): Required<PngPicture> => {
  const ends = endsOf(stopsC);
  const low = Math.floor(toExactCode(ends.lowC));
  const high = Math.ceil(toExactCode(ends.highC));
  // In Gray, a code's brightness is its level on the scale.
  const greys = drawColours(
    skia,
    colouring({palette: 'gray', stopsC}),
    low,
    high,
  );
  const levelOf = new Uint8Array(CODE_OVERFLOW + 1).fill(LEVELS - 1, high);
  for (let code = low; code <= high; code += 1) {
    levelOf[code] = greys[(code - low) * RGBA];
  }
  // On a scale of one code a level, each code has its level's colour.
  const levels = colouring({
    palette,
    stopsC: [toCelsius(1), toCelsius(LEVELS)],
  });
  const colours = drawColours(skia, levels, 1, LEVELS).filter(
    (_, i) => i % RGBA < 3,
  );

  const samples = new Uint8Array(size.width * size.height);
  const {length} = samples;
  const codes =
    length === grid.codes.length ? grid.codes : enlarge(grid, size, low, high);
  for (let i = 0; i < length; i += 1) {
    samples[i] = levelOf[codes[i]];
  }
  return {...size, samples, colours};
};
