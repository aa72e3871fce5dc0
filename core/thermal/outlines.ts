// What each marker takes up on a picture, in the picture's units.
import type {Area} from './area';
import {around, centreOf} from './area';
import type {Corner} from './boxes';
import type {Size} from './grid';
import type {MarkerName, Marks} from './markers';
import {boxOf, shapeOf} from './markers';
import type {Probe} from './points';
import {isBox, POINT_NAMES} from './points';

export interface Outline {
  name: MarkerName;
  pixel: Area;
  /** Its box, or else its pixel. */
  area: Area;
  /** What its shape takes up around its pixel. */
  shape: Area;
}

const BY_IMPORTANCE = [...POINT_NAMES, 'max', 'min'] as const;
const GRIP_REACH = 14;
const HANDLE_REACH = 4;

export const areaOn = (probe: Probe, {width, height}: Size): Area => {
  const {left, top, right, bottom} = isBox(probe) ? probe : around(probe);
  return {
    left: left * width,
    top: top * height,
    right: right * width,
    bottom: bottom * height,
  };
};

/** Where a finger holds a point: its area, or more if that is too small to hit. */
export const gripOf = (area: Area): Area => {
  const least = around(centreOf(area), GRIP_REACH);
  return {
    left: Math.min(area.left, least.left),
    top: Math.min(area.top, least.top),
    right: Math.max(area.right, least.right),
    bottom: Math.max(area.bottom, least.bottom),
  };
};

/** A handle lies outside the grip, so that moving a box never resizes it. */
export const handleOf = (grip: Area, [side, end]: Corner): Area =>
  around(
    {
      x: grip[side] + (side === 'left' ? -HANDLE_REACH : HANDLE_REACH),
      y: grip[end] + (end === 'top' ? -HANDLE_REACH : HANDLE_REACH),
    },
    HANDLE_REACH,
  );

/** The most important comes first. */
export const outlinesOf = ({places, points}: Marks, size: Size): Outline[] =>
  BY_IMPORTANCE.filter(name => places[name]).map(name => {
    const pixel = areaOn(places[name]!, size);
    return {
      name,
      pixel,
      shape: around(centreOf(pixel), shapeOf(points, name).reach),
      area: areaOn(boxOf(points, name) ?? places[name]!, size),
    };
  });
