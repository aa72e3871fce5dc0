import sortBy from 'lodash-es/sortBy';
import {gap} from '../../thermal/area';
import type {Corner} from '../../thermal/boxes';
import {CORNERS, middleOf, moveCorner, moveProbe} from '../../thermal/boxes';
import type {Point} from '../../thermal/grid';
import {areaOn, gripOf, handleOf} from '../../thermal/outlines';
import type {Aim, PointName} from '../../thermal/points';
import {
  isBox,
  POINT_NAMES,
  selectedProbe,
  withProbe,
} from '../../thermal/points';
import {fitBox} from './parts';
import type {Scene} from './scene';
import {distance, ON_PEAK, peakNear} from './scene';

const NARROWEST_BOX = 8;

/** A finger's way over the picture, and the points as they were when it came down. */
export interface Stroke {
  aim: Aim;
  from: Point;
  to: Point;
}

interface Held {
  name: PointName;
  corner?: Corner;
}

/** The nearest point or handle. A handle is drawn on top, so it wins a tie. */
const pickUp = (scene: Scene, {aim, from}: Stroke): Held => {
  const {size} = scene;
  const {points, selected} = aim;
  const finger = areaOn(from, size);
  const corners = isBox(selectedProbe(aim)) ? CORNERS : [];
  return sortBy<Held>(
    [
      ...POINT_NAMES.filter(name => points[name]).map(name => ({name})),
      ...corners.map(corner => ({name: selected, corner})),
    ],
    ({name, corner}) => {
      const grip = gripOf(areaOn(points[name]!, size));
      return corner
        ? gap(finger, handleOf(grip, corner)) - 1
        : gap(finger, grip);
    },
    ({name}) => distance(scene, from, middleOf(points[name]!)),
    ({name}) => name !== selected,
  )[0];
};

/** What the finger picked up moves as far as the finger has, so it never jumps. */
export const drag = (scene: Scene, stroke: Stroke): Aim => {
  const {name, corner} = pickUp(scene, stroke);
  const aim = {...stroke.aim, selected: name};
  const probe = selectedProbe(aim);
  const carry = ({x, y}: Point): Point => ({
    x: x + stroke.to.x - stroke.from.x,
    y: y + stroke.to.y - stroke.from.y,
  });
  if (!corner || !isBox(probe)) {
    return withProbe(aim, moveProbe(probe, carry(middleOf(probe))));
  }
  const to = carry({x: probe[corner[0]], y: probe[corner[1]]});
  return withProbe(
    aim,
    moveCorner(probe, corner, to, {
      width: NARROWEST_BOX / scene.size.width,
      height: NARROWEST_BOX / scene.size.height,
    }),
  );
};

/** Ends a drag. SPOT's pixel, brought onto △ or ▽ from elsewhere, takes that peak. */
export const drop = (scene: Scene, stroke: Stroke): Aim => {
  const aim = drag(scene, stroke);
  const {spot} = aim.points;
  const peak = !isBox(spot) && peakNear(scene, spot, ON_PEAK);
  return peak && peak !== peakNear(scene, middleOf(stroke.aim.points.spot))
    ? withProbe(aim, fitBox(scene, peak))
    : aim;
};
