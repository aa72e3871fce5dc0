export interface Size {
  width: number;
  height: number;
}

/** The largest size in `room` whose width is `ratio` times its height. */
export const fitWithin = (ratio: number, room: Size): Size => {
  const width = Math.min(room.width, room.height * ratio);
  return {width, height: width / ratio};
};

/** A place on a grid: 0–1 from its left and from its top. */
export interface Point {
  x: number;
  y: number;
}

/**
 * Temperatures, row by row from the top left. A code is (°C + 273) × 64, so
 * whole degrees are exact. `codes` spans its whole buffer.
 */
export interface Grid extends Size {
  codes: Uint16Array;
}

/** Too cold for the grid, or the radiometry leaves the pixel no solution. */
export const CODE_COLD = 0;
/** Too hot for the sensor or for the grid. */
export const CODE_OVERFLOW = 0xffff;

export const CODES_PER_DEGREE = 64;
export const LOWEST_CODE_C = -273;

export const CENTRE: Point = {x: 0.5, y: 0.5};

/** The nearest place that is on the grid. */
export const ontoGrid = ({x, y}: Point): Point => ({
  x: Math.min(Math.max(x, 0), 1),
  y: Math.min(Math.max(y, 0), 1),
});

export const toExactCode = (celsius: number): number =>
  (celsius - LOWEST_CODE_C) * CODES_PER_DEGREE;

/** NaN, which stands for "no solution", is cold. */
export const toCode = (celsius: number): number => {
  const code = Math.round(toExactCode(celsius));
  return code > CODE_COLD ? Math.min(code, CODE_OVERFLOW) : CODE_COLD;
};

/** Cold is −Infinity and overflow is Infinity, so both fall outside any range. */
export const toCelsius = (code: number): number => {
  if (code === CODE_COLD) {
    return -Infinity;
  }
  return code === CODE_OVERFLOW
    ? Infinity
    : code / CODES_PER_DEGREE + LOWEST_CODE_C;
};

/** Which of `cells` in a row lies under a fraction of the row. */
export const cellAt = (fraction: number, cells: number): number =>
  Math.min(Math.max(Math.floor(fraction * cells), 0), cells - 1);

/** The index of the pixel under a point. */
export const indexAt = ({width, height}: Size, {x, y}: Point): number =>
  cellAt(y, height) * width + cellAt(x, width);

export const celsiusAt = (grid: Grid, point: Point): number =>
  toCelsius(grid.codes[indexAt(grid, point)]);

/** The middle of a pixel. */
export const pointAt = ({width, height}: Size, index: number): Point => ({
  x: ((index % width) + 0.5) / width,
  y: (Math.floor(index / width) + 0.5) / height,
});
