import type {SkImage, SkShader} from '@shopify/react-native-skia';
import clamp from 'lodash-es/clamp';
import type {Grid, Size} from './grid';
import {CODE_COLD, CODE_OVERFLOW, toExactCode} from './grid';
import type {SkiaKit} from './painter';
import {
  disposing,
  drawImage,
  fillWith,
  imageOf,
  made,
  opaqueRgba,
} from './pictures';
import type {TemperatureRange} from './range';

/** For each pixel along one side: the two cells that it lies between, and how far. */
const blendsAlong = (cells: number, pixels: number) => {
  const near = new Int32Array(pixels);
  const far = new Int32Array(pixels);
  const weight = new Float64Array(pixels);
  for (let i = 0; i < pixels; i += 1) {
    const place = clamp(((i + 0.5) * cells) / pixels - 0.5, 0, cells - 1);
    near[i] = Math.floor(place);
    far[i] = Math.ceil(place);
    weight[i] = place - near[i];
  }
  return {near, far, weight};
};

/** Blends temperatures and not colours, as the live picture's shader does. */
const enlarge = (
  grid: Grid,
  size: Size,
  low: number,
  high: number,
): Uint16Array => {
  const {width, height} = size;
  const codes = grid.codes.map(code => {
    if (code === CODE_COLD) {
      return low;
    }
    return code === CODE_OVERFLOW ? high : code;
  });
  const {near, far, weight} = blendsAlong(grid.width, width);
  const wide = new Float32Array(width * grid.height);
  for (let y = 0, to = 0; y < grid.height; y += 1) {
    const row = y * grid.width;
    for (let x = 0; x < width; x += 1) {
      const left = codes[row + near[x]];
      wide[to++] = left + (codes[row + far[x]] - left) * weight[x];
    }
  }
  const rows = blendsAlong(grid.height, height);
  const large = new Uint16Array(width * height);
  for (let y = 0, to = 0; y < height; y += 1) {
    const upper = rows.near[y] * width;
    const lower = rows.far[y] * width;
    const down = rows.weight[y];
    for (let x = 0; x < width; x += 1) {
      const top = wide[upper + x];
      large[to++] = top + (wide[lower + x] - top) * down + 0.5;
    }
  }
  return large;
};

/** The colour of every code. Skia draws those from `low` to `high`, one pixel each. */
const colourTable = (
  skia: SkiaKit,
  colours: SkShader,
  low: number,
  high: number,
): Uint32Array =>
  disposing(own => {
    const size = {width: high - low + 1, height: 1};
    const strip = drawImage(skia, size, canvas => {
      canvas.translate(0.5 - low, 0);
      fillWith(skia, canvas, colours);
    });
    const bytes = own(strip).readPixels(0, 0, opaqueRgba(skia, size));
    const drawn = new Uint32Array(
      made(bytes, 'a table of colours').slice().buffer,
    );
    const table = new Uint32Array(CODE_OVERFLOW + 1);
    table.set(drawn, low);
    return table.fill(drawn[0], 0, low).fill(drawn[high - low], high);
  });

/**
 * A grid's picture for a file. A shader on the CPU takes up to 3 µs a pixel,
 * and a GPU can lose its context and give a blank, so this looks colours up.
 */
export const rasterise = (
  skia: SkiaKit,
  grid: Grid,
  colours: SkShader,
  ends: TemperatureRange,
  size: Size,
): SkImage => {
  const low = Math.floor(toExactCode(ends.lowC));
  const high = Math.ceil(toExactCode(ends.highC));
  const table = colourTable(skia, colours, low, high);
  const pixels = new Uint32Array(size.width * size.height);
  const {length} = pixels;
  const codes =
    length === grid.codes.length ? grid.codes : enlarge(grid, size, low, high);
  for (let i = 0; i < length; i += 1) {
    pixels[i] = table[codes[i]];
  }
  return imageOf(skia, opaqueRgba(skia, size), pixels);
};
