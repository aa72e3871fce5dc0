import minBy from 'lodash-es/minBy';
import type {Area} from '../../thermal/area';
import type {Grid, Point, Size} from '../../thermal/grid';
import type {Extreme} from '../../thermal/points';

/** What a finger aims at. Places are 0–1 on the picture, and lengths are in dp. */
export interface Scene {
  grid: Grid;
  /** Of the picture on the screen. */
  size: Size;
  /** △ and ▽. */
  peaks: Summit[];
}

/** The hottest or coldest pixel of a part. */
export interface Summit extends Point {
  reads: Extreme;
}

type Sized = Pick<Scene, 'size'>;

export const distance = ({size}: Sized, a: Point, b: Point): number =>
  Math.hypot((a.x - b.x) * size.width, (a.y - b.y) * size.height);

/** What lies on the picture of a square that reaches so far each way. */
export const square = ({size}: Sized, {x, y}: Point, reach: number): Area => ({
  left: Math.max(x - reach / size.width, 0),
  top: Math.max(y - reach / size.height, 0),
  right: Math.min(x + reach / size.width, 1),
  bottom: Math.min(y + reach / size.height, 1),
});

/** A place this near △ or ▽ is on its marker: 2 mm. */
export const ON_PEAK = 13;
/** An unsteady tap this near may still be meant for it. */
const PEAK_REACH = 16;

export const peakNear = (
  scene: Scene,
  place: Point,
  reach = PEAK_REACH,
): Summit | undefined =>
  minBy(
    scene.peaks.filter(peak => distance(scene, peak, place) <= reach),
    peak => distance(scene, peak, place),
  );
