// How a box is made, moved and resized. It always stays whole on its grid.
import clamp from 'lodash-es/clamp';
import {centreOf, sizeOf} from './area';
import type {Point, Size} from './grid';
import {ontoGrid} from './grid';
import type {Box, BoxRead, Probe} from './points';
import {isBox} from './points';

export const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;
export type Corner = (typeof CORNERS)[number];

const sidesAround = (middle: number, length: number): [number, number] => {
  const from = clamp(middle - length / 2, 0, Math.max(1 - length, 0));
  return [from, Math.min(from + length, 1)];
};

export const boxAround = ({x, y}: Point, size: Size, reads: BoxRead): Box => {
  const [left, right] = sidesAround(x, size.width);
  const [top, bottom] = sidesAround(y, size.height);
  return {reads, left, top, right, bottom};
};

export const middleOf = (probe: Probe): Point =>
  isBox(probe) ? centreOf(probe) : probe;

export const moveProbe = (probe: Probe, middle: Point): Probe =>
  isBox(probe)
    ? boxAround(middle, sizeOf(probe), probe.reads)
    : ontoGrid(middle);

/** The opposite corner stays where it is. */
export const moveCorner = (
  box: Box,
  [side, end]: Corner,
  {x, y}: Point,
  least: Size,
): Box => ({
  ...box,
  [side]: clamp(
    side === 'left'
      ? Math.min(x, box.right - least.width)
      : Math.max(x, box.left + least.width),
    0,
    1,
  ),
  [end]: clamp(
    end === 'top'
      ? Math.min(y, box.bottom - least.height)
      : Math.max(y, box.top + least.height),
    0,
    1,
  ),
});
