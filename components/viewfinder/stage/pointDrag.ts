import minBy from 'lodash-es/minBy';
import pick from 'lodash-es/pick';
import type {Point, Size} from '../../../core/thermal/grid';
import type {PointName} from '../../../core/thermal/points';
import {POINT_NAMES} from '../../../core/thermal/points';
import type {Viewfinder} from '../../../core/workspace/viewfinder';
import {TOUCH} from '../../../helpers/theme';

interface Held {
  name: PointName;
  /** Where the point was. */
  from: Point;
  /** From the finger to the point, so that a point that is picked up does not jump. */
  offset: Point;
}

/** Moves the point that is under a finger, or else the one that was last moved. */
export class PointDrag {
  private held?: Held;

  constructor(
    private readonly viewfinder: Viewfinder,
    private readonly size: Size,
  ) {}

  tap(touch: Point): void {
    this.place(this.pointFor(touch).name, touch, false);
  }

  begin(touch: Point): void {
    this.held = this.pointFor(touch);
  }

  move({x, y}: Point): void {
    if (this.held) {
      const {name, offset} = this.held;
      this.place(name, {x: x + offset.x, y: y + offset.y}, true);
    }
  }

  /** A drag that the system took over, as for its back swipe, moves nothing. */
  end(isLifted: boolean): void {
    if (this.held) {
      const {name, from} = this.held;
      this.viewfinder.movePoint(
        name,
        (isLifted && this.viewfinder.analysis!.places[name]) || from,
      );
    }
  }

  private pointFor(touch: Point): Held {
    const {activePoint} = this.viewfinder;
    const places = pick(this.viewfinder.analysis!.places, POINT_NAMES);
    const points = Object.entries(places).map(([name, from]) => ({
      name: name as PointName,
      from,
      offset: {
        x: from.x * this.size.width - touch.x,
        y: from.y * this.size.height - touch.y,
      },
    }));
    const distanceOf = ({offset}: Held) => Math.hypot(offset.x, offset.y);
    const nearest = minBy(points, distanceOf)!;
    return distanceOf(nearest) < TOUCH / 2
      ? nearest
      : {
          name: activePoint,
          from: places[activePoint]!,
          offset: {x: 0, y: 0},
        };
  }

  private place(name: PointName, {x, y}: Point, isDragging: boolean): void {
    const {width, height} = this.size;
    this.viewfinder.movePoint(name, {x: x / width, y: y / height}, isDragging);
  }
}
