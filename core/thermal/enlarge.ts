import clamp from 'lodash-es/clamp';
import type {Grid, Size} from './grid';
import {CODE_COLD, CODE_OVERFLOW} from './grid';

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

/**
 * Blends temperatures and not colours, as the live picture's shader does.
 * A cold or overflowed pixel stands for the code `low` or `high`.
 */
export const enlarge = (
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
