// Turns are clockwise quarters. A negative number of them undoes as many.
import type {Block} from './area';
import {areaOf, blockIn} from './area';
import type {Point, Size} from './grid';
import {cellAt, pointAt} from './grid';
import type {Probe} from './points';
import {isBox} from './points';

export const turnSize = ({width, height}: Size, quarterTurns: number): Size =>
  quarterTurns % 2 ? {width: height, height: width} : {width, height};

const turnBlock = (grid: Size, block: Block, quarterTurns: number): Block =>
  quarterTurns % 4 === 0
    ? block
    : turnBlock(
        turnSize(grid, 1),
        {
          x: grid.height - block.y - block.height,
          y: block.x,
          ...turnSize(block, 1),
        },
        quarterTurns - 1,
      );

/** The middle of the same pixel, on the turned grid. */
export const turnPoint = (
  grid: Size,
  point: Point,
  quarterTurns: number,
): Point => {
  const pixel = {
    x: cellAt(point.x, grid.width),
    y: cellAt(point.y, grid.height),
    width: 1,
    height: 1,
  };
  const {x, y} = turnBlock(grid, pixel, quarterTurns);
  const turned = turnSize(grid, quarterTurns);
  return pointAt(turned, y * turned.width + x);
};

/** Reads the same pixels on the turned grid. All probes of those pixels give the same. */
export const turnProbe = (
  grid: Size,
  probe: Probe,
  quarterTurns: number,
): Probe =>
  isBox(probe)
    ? {
        reads: probe.reads,
        ...areaOf(
          turnSize(grid, quarterTurns),
          turnBlock(grid, blockIn(grid, probe), quarterTurns),
        ),
      }
    : turnPoint(grid, probe, quarterTurns);
