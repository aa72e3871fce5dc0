// Tells the parts in a picture apart. What is said of hot ones holds for cold ones.
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import {measureArea, placeOn} from '../../thermal/findings';
import type {Grid, Point} from '../../thermal/grid';
import {celsiusAt, ontoGrid} from '../../thermal/grid';
import type {Places} from '../../thermal/markers';
import type {
  Box,
  Extreme,
  Points,
  Probe,
  ProbeKind,
} from '../../thermal/points';
import {isExtreme, kindOfProbe} from '../../thermal/points';
import type {Scene, Summit} from './scene';
import {distance, square} from './scene';

/** The side of the largest box that a tap makes: 7 mm. */
export const FINGER = 44;
/** A summit has no hotter pixel this near it, in x and y. */
const CLEARANCE = 10;
const TAP_REACH = 20;
/** Markers lie on each other within this share of the picture's mean side. */
const STACKED = 0.03;
/** A slope is followed in strides shorter than the clearance, for about a finger. */
const STRIDE = 0.025;
const LONGEST_SLOPE = 0.15;

/** Of the pixels in a tile this wide, only the hottest can be a summit. */
const TILE_CENTRES = range(CLEARANCE / 2 - TAP_REACH, TAP_REACH, CLEARANCE);
const BOX_SIDES = range(FINGER, CLEARANCE, -6);

/** An even area, such as a sky with no solution, stands out nowhere. */
const standsOut = (scene: Scene, pixel: Summit, reach: number): boolean => {
  const {minC, maxC} = measureArea(scene.grid, square(scene, pixel, reach));
  const extremeC = pixel.reads === 'hottest' ? maxC : minC;
  return minC < maxC && celsiusAt(scene.grid, pixel) === extremeC;
};

export const nearestSummit = (
  scene: Scene,
  place: Point,
  reads: Extreme,
  isFree: (summit: Summit) => boolean = () => true,
): Summit | undefined => {
  const {grid, size} = scene;
  const candidates = TILE_CENTRES.flatMap(down =>
    TILE_CENTRES.map(across => {
      const centre = ontoGrid({
        x: place.x + across / size.width,
        y: place.y + down / size.height,
      });
      const tile = square(scene, centre, CLEARANCE / 2);
      return {...measureArea(grid, tile)[reads], reads};
    }),
  );
  return sortBy(candidates, each => distance(scene, each, place)).find(
    each =>
      distance(scene, each, place) <= TAP_REACH &&
      standsOut(scene, each, CLEARANCE) &&
      isFree(each),
  );
};

/** It ends halfway to the nearest hotter pixel, so the hand may shake either way. */
export const fitBox = (scene: Scene, summit: Summit): Box => {
  const side =
    BOX_SIDES.find(reach => standsOut(scene, summit, reach)) ?? CLEARANCE;
  return {reads: summit.reads, ...square(scene, summit, side / 2)};
};

/** Where a point's marker lies, and how the point reads. */
interface Found extends Point {
  reads: ProbeKind;
}

export const foundBy = (
  grid: Grid,
  probe: Probe,
  place = placeOn(grid, probe),
): Found => ({...place, reads: kindOfProbe(probe)});

/** Whether the way uphill from a Hottest marker leads ever nearer to `to`, and onto it. */
const leadsTo = (
  grid: Grid,
  from: Found,
  to: Point,
  before = LONGEST_SLOPE,
): boolean => {
  const side = (grid.width + grid.height) / 2;
  const apart = distance({size: grid}, from, to) / side;
  if (apart <= STACKED || apart >= before || !isExtreme(from.reads)) {
    return apart <= STACKED;
  }
  const nearby = measureArea(grid, square({size: grid}, from, STRIDE * side));
  return leadsTo(grid, {...from, ...nearby[from.reads]}, to, apart);
};

/** True where two markers lie on each other, or one is on the other's slope. */
export const isSamePart = (grid: Grid, a: Found, b: Found): boolean =>
  leadsTo(grid, a, b) || leadsTo(grid, b, a);

/** With `places`, no box is measured again, so a live screen can ask at every frame. */
export const bothReadSamePart = (
  grid: Grid,
  {spot, reference}: Points,
  places: Places = {},
): boolean =>
  reference !== undefined &&
  isSamePart(
    grid,
    foundBy(grid, spot, places.spot),
    foundBy(grid, reference, places.reference),
  );
