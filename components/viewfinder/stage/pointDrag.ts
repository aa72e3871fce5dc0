import minBy from 'lodash-es/minBy';
import {centreOf} from '../../../core/thermal/area';
import type {Corner} from '../../../core/thermal/boxes';
import {CORNERS, moveCorner} from '../../../core/thermal/boxes';
import type {Point} from '../../../core/thermal/grid';
import type {Box, PointName, Probe} from '../../../core/thermal/points';
import {isBox} from '../../../core/thermal/points';
import type {Aiming} from '../../../core/workspace/aiming';
import {NARROWEST_BOX} from '../../../core/workspace/aiming';
import type {Viewfinder} from '../../../core/workspace/viewfinder';
import {SHAKE, TOUCH} from '../../../helpers/theme';

// In dp.
const SELECTED_REACH = TOUCH / 2;
/** The other point is picked up only by its middle, as its neighbour may be the target. */
const OTHER_REACH = 14;

/** What a finger has picked up: a point, or a corner of its box. */
interface Held {
  name: PointName;
  from: Probe;
  /** What follows the finger. It keeps its distance, so that it does not jump. */
  handle: Point;
  corner?: Corner;
}

const contains = ({left, top, right, bottom}: Box, {x, y}: Point) =>
  x >= left && x <= right && y >= top && y <= bottom;

/** One finger's drag over the picture. Places are 0–1 on it. */
export class PointDrag {
  private readonly aiming: Aiming;
  private readonly held: Held;
  /** Until then it may be a tap by an unsteady hand. */
  private hasTravelled = false;
  private hasMoved = false;

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly start: Point,
  ) {
    const {selected, probe} = (this.aiming = viewfinder.aiming);
    this.held = this.pickUp(selected, SELECTED_REACH) ??
      this.pickUp(selected === 'spot' ? 'reference' : 'spot', OTHER_REACH) ?? {
        name: selected,
        from: probe,
        handle: start,
      };
  }

  move(touch: Point): void {
    const {aiming, start} = this;
    const {name, from, handle, corner} = this.held;
    this.hasTravelled ||= aiming.distance(start, touch) >= SHAKE;
    // The selected pixel, once picked up, can be moved by less.
    const isNudged = handle === from && name === aiming.selected;
    if (!this.hasTravelled && !isNudged) {
      return;
    }
    if (name !== aiming.selected) {
      aiming.select(name);
    }
    this.hasMoved = true;
    const to = {
      x: handle.x + touch.x - start.x,
      y: handle.y + touch.y - start.y,
    };
    if (corner) {
      aiming.put(
        moveCorner(from as Box, corner, to, aiming.share(NARROWEST_BOX)),
      );
    } else {
      aiming.moveTo(to);
    }
  }

  lift(): void {
    const {aiming, start} = this;
    if (!this.hasMoved) {
      aiming.tap(start);
    } else if (!isBox(aiming.probe)) {
      aiming.letGo(this.hasTravelled ? aiming.probe : start);
    }
  }

  /** A drag that the system took over, as for its back swipe, moves nothing. */
  cancel(): void {
    this.aiming.put(this.held.from, this.held.name);
  }

  private pickUp(name: PointName, reach: number): Held | undefined {
    const {aiming, start} = this;
    const from = this.viewfinder.choices.points[name];
    if (!from) {
      return undefined;
    }
    const whole: Held = {
      name,
      from,
      handle: isBox(from) ? centreOf(from) : from,
    };
    const selectedBox = isBox(from) && name === aiming.selected ? from : null;
    const corners = selectedBox
      ? CORNERS.map(corner => ({
          ...whole,
          corner,
          handle: {x: selectedBox[corner[0]], y: selectedBox[corner[1]]},
        }))
      : [];
    const distanceOf = ({handle}: Held) => aiming.distance(handle, start);
    const nearest = minBy([whole, ...corners], distanceOf)!;
    if (distanceOf(nearest) < reach) {
      return nearest;
    }
    return selectedBox && contains(selectedBox, start) ? whole : undefined;
  }
}
