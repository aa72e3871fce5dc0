import clamp from 'lodash-es/clamp';
import mapValues from 'lodash-es/mapValues';
import minBy from 'lodash-es/minBy';
import {boxAround, moveBox} from '../thermal/boxes';
import type {Choices} from '../thermal/choices';
import type {Point, Size} from '../thermal/grid';
import {CENTRE} from '../thermal/grid';
import type {
  Box,
  BoxRead,
  PointName,
  Probe,
  ProbeKind,
} from '../thermal/points';
import {isBox} from '../thermal/points';
import type {Analysis} from './analyse';

/** In dp: 7 mm. */
export const FINGER = 44;
export const NARROWEST_BOX = 8;
/** In dp: 2.5 mm, and a little beyond SPOT's ring. */
export const PEAK_REACH = 16;

const PEAKS = [
  {name: 'max', reads: 'hottest'},
  {name: 'min', reads: 'coldest'},
] as const;

interface Viewfinder {
  analysis: Analysis | null;
  choices: Choices;
  choose(change: Partial<Choices>): void;
}

/** Sets a viewfinder's points. One of them is selected, and only that one changes. */
export class Aiming {
  /** The picture on the screen, in dp, which says how much of it a finger covers. */
  picture: Size = {width: 300, height: 400};

  private lastSelected: PointName = 'spot';
  /** The user has just asked for one pixel, so SPOT may be dragged about beside a peak. */
  private wantsPixel = false;

  constructor(private readonly viewfinder: Viewfinder) {}

  get selected(): PointName {
    return this.viewfinder.choices.points[this.lastSelected]
      ? this.lastSelected
      : 'spot';
  }

  get probe(): Probe {
    return this.viewfinder.choices.points[this.selected]!;
  }

  /** Adds a point that is not there: where it last was, or else beside the spot. */
  select(name: PointName): void {
    const {points, lastReference} = this.viewfinder.choices;
    const {x, y} = this.placeOf('spot');
    this.lastSelected = name;
    this.put(
      points[name] ?? lastReference ?? {x: x < 0.5 ? x + 0.25 : x - 0.25, y},
      name,
    );
  }

  toggleReference(): void {
    const {reference, ...points} = this.viewfinder.choices.points;
    if (reference) {
      this.lastSelected = 'spot';
      this.viewfinder.choose({points, lastReference: reference});
    } else {
      this.select('reference');
    }
  }

  /** A box keeps its sides, and one pixel is the one that the marker is on. */
  read(kind: ProbeKind): void {
    const {probe, selected} = this;
    const place = this.placeOf(selected);
    if (kind === 'pixel') {
      this.wantsPixel = selected === 'spot';
      this.put(place);
    } else {
      this.put(
        isBox(probe) ? {...probe, reads: kind} : this.newBox(place, kind),
      );
    }
  }

  put(probe: Probe, name = this.selected): void {
    const {points} = this.viewfinder.choices;
    this.viewfinder.choose({points: {...points, [name]: probe}});
  }

  /** A box goes there with its middle. */
  moveTo(place: Point): void {
    const {probe} = this;
    this.put(
      isBox(probe)
        ? moveBox(probe, place)
        : mapValues(place, at => clamp(at, 0, 1)),
    );
  }

  tap(place: Point): void {
    const peak = this.peakNear(place);
    this.wantsPixel = false;
    if (peak) {
      this.put(peak);
    } else {
      this.moveTo(place);
    }
  }

  /** After a drag of one pixel that was aimed at `place`. */
  letGo(place: Point): void {
    const peak = this.peakNear(place);
    if (peak && !this.wantsPixel) {
      this.put(peak);
    }
    this.wantsPixel &&= peak !== null;
  }

  /** In dp. */
  distance(a: Point, b: Point): number {
    const {width, height} = this.picture;
    return Math.hypot((a.x - b.x) * width, (a.y - b.y) * height);
  }

  /** How much of the picture a square of so many dp covers. */
  share(dp: number): Size {
    return {width: dp / this.picture.width, height: dp / this.picture.height};
  }

  /** The box with which SPOT would read MIN or MAX, if one of them is there. */
  private peakNear(place: Point): Box | null {
    const distanceTo = ({name}: {name: 'min' | 'max'}) =>
      this.distance(this.placeOf(name), place);
    const peak = minBy(PEAKS, distanceTo)!;
    return this.selected === 'spot' && distanceTo(peak) <= PEAK_REACH
      ? this.newBox(this.placeOf(peak.name), peak.reads)
      : null;
  }

  /** Finger-sized, but REF's ends halfway to SPOT, or it would read the fault too. */
  private newBox(centre: Point, reads: BoxRead): Box {
    const room =
      this.selected === 'spot'
        ? FINGER
        : this.distance(centre, this.placeOf('spot'));
    return boxAround(
      centre,
      this.share(clamp(room, NARROWEST_BOX, FINGER)),
      reads,
    );
  }

  private placeOf(name: 'min' | 'max' | PointName): Point {
    return this.viewfinder.analysis?.places[name] ?? CENTRE;
  }
}
