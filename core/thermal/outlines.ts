// What each marker takes up on a picture, in the picture's units.
import type {Area} from './area';
import {around} from './area';
import type {Size} from './grid';
import type {MarkerName, Marks} from './markers';
import {boxOf, FOUND_SCALE, MARKER_SHAPES} from './markers';
import {POINT_NAMES} from './points';

export interface Outline {
  name: MarkerName;
  pixel: Area;
  /** Its box, or else its pixel. */
  area: Area;
  /** What its shape takes up around its pixel. */
  shape: Area;
}

const BY_IMPORTANCE = [...POINT_NAMES, 'max', 'min'] as const;

/** The most important comes first. */
export const outlinesOf = (
  {places, points}: Marks,
  {width, height}: Size,
): Outline[] =>
  BY_IMPORTANCE.filter(name => places[name]).map(name => {
    const box = boxOf(points, name);
    const at = {x: places[name]!.x * width, y: places[name]!.y * height};
    const {reach} = MARKER_SHAPES[name];
    return {
      name,
      pixel: around(at),
      shape: around(at, box ? reach * FOUND_SCALE : reach),
      area: box
        ? {
            left: box.left * width,
            top: box.top * height,
            right: box.right * width,
            bottom: box.bottom * height,
          }
        : around(at),
    };
  });
