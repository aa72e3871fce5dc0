import type {Grid, Point, Size} from './grid';
import {cellAt} from './grid';

/** A rectangle, from the left and top: 0–1 on a grid, or in a picture's own units. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rectangle of whole pixels, by its first column and row. */
export interface Block extends Point, Size {}

/** A side that runs through a pixel's centre holds it, however it was rounded. */
const ROUNDING = 1e-9;

export const centreOf = ({left, top, right, bottom}: Area): Point => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const sizeOf = ({left, top, right, bottom}: Area): Size => ({
  width: right - left,
  height: bottom - top,
});

const cellsBetween = (from: number, to: number, cells: number) => {
  const first = Math.max(Math.ceil(from * cells - 0.5 - ROUNDING), 0);
  const count = Math.floor(to * cells - 0.5 + ROUNDING) - first + 1;
  return count > 0
    ? {first, count}
    : {first: cellAt((from + to) / 2, cells), count: 1};
};

/** The pixels whose centres lie in an area, and at least the one under its middle. */
export const blockIn = ({width, height}: Size, area: Area): Block => {
  const columns = cellsBetween(area.left, area.right, width);
  const rows = cellsBetween(area.top, area.bottom, height);
  return {
    x: columns.first,
    y: rows.first,
    width: columns.count,
    height: rows.count,
  };
};

export const areaOf = (grid: Size, {x, y, width, height}: Block): Area => ({
  left: x / grid.width,
  top: y / grid.height,
  right: (x + width) / grid.width,
  bottom: (y + height) / grid.height,
});

/** A block's pixels, as a grid of their own. */
export const cutOut = (grid: Grid, {x, y, width, height}: Block): Grid => {
  const codes = new Uint16Array(width * height);
  for (let row = 0; row < height; row += 1) {
    const start = (y + row) * grid.width + x;
    codes.set(grid.codes.subarray(start, start + width), row * width);
  }
  return {width, height, codes};
};

export const around = ({x, y}: Point, reach = 0): Area => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

export const areaAt = ({x, y}: Point, {width, height}: Size): Area => ({
  left: x,
  top: y,
  right: x + width,
  bottom: y + height,
});

export const gap = (a: Area, b: Area): number =>
  Math.hypot(
    Math.max(a.left - b.right, b.left - a.right, 0),
    Math.max(a.top - b.bottom, b.top - a.bottom, 0),
  );

export const overlap = (a: Area, b: Area): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
