// Sizes are in pixels at 16 to the rem. A page is 816 wide, on screen and on paper.
import type {Size} from '../core/thermal/grid';
import {fitWithin} from '../core/thermal/grid';

export const PIXELS_PER_REM = 16;

/** The room for each picture. It leaves some lines of a Letter page for the note. */
const ROOM = {
  alone: {width: 720, height: 608},
  wide: [
    {width: 584, height: 480},
    {width: 416, height: 336},
  ],
  upright: [
    {width: 432, height: 600},
    {width: 280, height: 400},
  ],
};

export const isUpright = ({width, height}: Size): boolean => height > width;

/** The sizes of an image's one or two pictures, which have its grid's shape. */
export const pictureSizes = (grid: Size, count: number): Size[] =>
  (count > 1 ? ROOM[isUpright(grid) ? 'upright' : 'wide'] : [ROOM.alone]).map(
    room => fitWithin(grid.width / grid.height, room),
  );
