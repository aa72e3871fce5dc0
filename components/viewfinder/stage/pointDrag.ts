import minBy from 'lodash-es/minBy';
import type {Point, Size} from '../../../core/thermal/grid';
import type {PointName} from '../../../core/thermal/points';
import type {Viewfinder} from '../../../core/workspace/viewfinder';
import {TOUCH} from '../../../helpers/theme';

/** A finger that moves less than this has tapped. */
const TAP_SLOP = 4;

interface Grip {
  name: PointName;
  start: Point;
  /** From the finger to the point, so that a point that is picked up does not jump. */
  offset: Point;
}

const gripAt = (
  touch: Point,
  {choices, activePoint}: Viewfinder,
  size: Size,
): Grip => {
  const near = Object.entries(choices.points)
    .map(([name, {x, y}]) => ({
      name: name as PointName,
      offset: {x: x * size.width - touch.x, y: y * size.height - touch.y},
    }))
    .map(point => ({
      ...point,
      distance: Math.hypot(point.offset.x, point.offset.y),
    }))
    .filter(({distance}) => distance < TOUCH / 2);
  const {name, offset} = minBy(near, 'distance') ?? {
    name: activePoint,
    offset: {x: 0, y: 0},
  };
  return {name, offset, start: touch};
};

/**
 * A drag that starts on a point carries it. A tap puts the point under the
 * finger, or else the one that was last moved, exactly there.
 */
export class PointDrag {
  private grip?: Grip;
  /** Where the point is being carried to. There is none for a tap. */
  private target?: Point;

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly size: Size,
  ) {}

  begin({x, y}: Point): void {
    this.grip = gripAt({x, y}, this.viewfinder, this.size);
    this.target = undefined;
  }

  move({x, y}: Point): void {
    const {grip} = this;
    if (
      grip &&
      (this.target || Math.hypot(x - grip.start.x, y - grip.start.y) > TAP_SLOP)
    ) {
      this.target = {x: x + grip.offset.x, y: y + grip.offset.y};
      this.place(grip, true);
    }
  }

  end(): void {
    if (this.grip) {
      this.place(this.grip, false);
    }
    this.grip = undefined;
  }

  private place({name, start}: Grip, isDragging: boolean): void {
    const {x, y} = this.target ?? start;
    const {width, height} = this.size;
    this.viewfinder.movePoint(name, {x: x / width, y: y / height}, isDragging);
  }
}
