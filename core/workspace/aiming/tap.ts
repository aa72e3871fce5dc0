import isEqual from 'lodash-es/isEqual';
import {moveProbe} from '../../thermal/boxes';
import {measureArea} from '../../thermal/findings';
import type {Point} from '../../thermal/grid';
import {celsiusAt, ontoGrid} from '../../thermal/grid';
import type {Aim, Box, Extreme, Probe, ProbeKind} from '../../thermal/points';
import {
  isExtreme,
  kindOfProbe,
  selectedProbe,
  withProbe,
} from '../../thermal/points';
import {FINGER, fitBox, foundBy, isSamePart, nearestSummit} from './parts';
import type {Scene, Summit} from './scene';
import {distance, ON_PEAK, peakNear, square} from './scene';

/** The reach of the box where no part stands out. */
const PLAIN_REACH = 8;

/** A box for the selected point on the part at `place`. REF passes over SPOT's part. */
export const boxOnPart = (
  {selected, points}: Aim,
  scene: Scene,
  place: Point,
  reads: Extreme,
): Box => {
  const isFree = (summit: Summit) =>
    selected === 'spot' ||
    !isSamePart(scene.grid, summit, foundBy(scene.grid, points.spot));
  const summit = nearestSummit(scene, place, reads, isFree);
  return summit
    ? fitBox(scene, summit)
    : {reads, ...square(scene, place, PLAIN_REACH)};
};

/** Whether `place` is on a warm part beside ▽, or on a cold one beside △. */
const isOnOppositePart = (scene: Scene, peak: Summit, place: Point) => {
  const {grid} = scene;
  const {avgC} = measureArea(grid, square(scene, place, FINGER / 2));
  return (celsiusAt(grid, place) - avgC) / (avgC - celsiusAt(grid, peak)) > 0.5;
};

/** Whether a finger near △ or ▽ is nearer still to a part that `kind` could read. */
const isOtherPartMeant = (
  scene: Scene,
  peak: Summit,
  place: Point,
  kind: ProbeKind,
): boolean => {
  const toPeak = distance(scene, peak, place);
  const sought = isExtreme(kind) ? kind : peak.reads;
  // Pixel and Average seek no parts, so on the marker itself none is meant.
  if (!isExtreme(kind) && toPeak <= ON_PEAK) {
    return false;
  }
  // Hottest turns into Coldest only by a tap that is plainly on ▽.
  if (
    sought !== peak.reads &&
    (toPeak > ON_PEAK || isOnOppositePart(scene, peak, place))
  ) {
    return true;
  }
  const part = nearestSummit(scene, place, sought) ?? peak;
  return (
    celsiusAt(scene.grid, part) !== celsiusAt(scene.grid, peak) &&
    distance(scene, part, place) < toPeak
  );
};

/** Null where the tap would put the selected point on the other one's part. */
export const tap = (aim: Aim, scene: Scene, place: Point): Aim | null => {
  const kind = kindOfProbe(selectedProbe(aim));
  const peak = peakNear(scene, place);
  if (peak && !isOtherPartMeant(scene, peak, place, kind)) {
    return withProbe(aim, fitBox(scene, peak), 'spot');
  }
  if (!isEqual(ontoGrid(place), place)) {
    return aim;
  }
  const probe = isExtreme(kind)
    ? boxOnPart(aim, scene, place, kind)
    : moveProbe(selectedProbe(aim), place);
  const other = aim.points[aim.selected === 'spot' ? 'reference' : 'spot'];
  const {grid} = scene;
  const isTaken = (each: Probe) =>
    other && isSamePart(grid, foundBy(grid, each), foundBy(grid, other));
  return isTaken(place) || isTaken(probe) ? null : withProbe(aim, probe);
};
