// What the keys and the shutter do to the points. With no frame, `scene` is null.
import clamp from 'lodash-es/clamp';
import {boxAround, middleOf} from '../../thermal/boxes';
import {placeOn} from '../../thermal/findings';
import type {Aim, Probe, ProbeKind} from '../../thermal/points';
import {
  isBox,
  isExtreme,
  kindOfProbe,
  selectedProbe,
  withProbe,
} from '../../thermal/points';
import {bothReadSamePart, FINGER} from './parts';
import type {Scene} from './scene';
import {distance, square} from './scene';
import {boxOnPart} from './tap';

/** The share of the picture that a box takes when there is nothing to fit it to. */
const UNFITTED = {width: 0.1, height: 0.1};

const markerOf = (scene: Scene | null, probe: Probe) =>
  scene ? placeOn(scene.grid, probe) : middleOf(probe);

const takesSpotsPart = ({selected, points}: Aim, scene: Scene | null) =>
  selected === 'reference' &&
  scene !== null &&
  bothReadSamePart(scene.grid, points);

/** A box keeps its sides, and one pixel is the one that the marker is on. */
export const readAs = (aim: Aim, scene: Scene | null, kind: ProbeKind): Aim => {
  const probe = selectedProbe(aim);
  if (kind === 'pixel') {
    return withProbe(aim, markerOf(scene, probe));
  }
  const sameSides = isBox(probe) && withProbe(aim, {...probe, reads: kind});
  if (sameSides && !(isExtreme(kind) && takesSpotsPart(sameSides, scene))) {
    return sameSides;
  }
  const place = middleOf(probe);
  if (!scene) {
    return withProbe(aim, boxAround(place, UNFITTED, kind));
  }
  if (isExtreme(kind)) {
    return withProbe(aim, boxOnPart(aim, scene, place, kind));
  }
  // REF's average ends halfway to SPOT, or it would take in the fault.
  const room =
    aim.selected === 'spot'
      ? FINGER
      : distance(scene, place, markerOf(scene, aim.points.spot));
  const side = clamp(room, FINGER / 4, FINGER);
  return withProbe(aim, {reads: kind, ...square(scene, place, side / 2)});
};

/** This is also how every finding starts, so that no ΔT is stored that nobody aimed. */
export const withoutReference = ({points, lastReference}: Aim): Aim => ({
  points: {spot: points.spot},
  selected: 'spot',
  lastReference: points.reference ?? lastReference,
});

/** REF reads as SPOT does: where it last was, or beside SPOT if that is SPOT's part. */
const withReference = (aim: Aim, scene: Scene | null): Aim => {
  const {spot} = aim.points;
  const {x, y} = middleOf(spot);
  const beside = (by: number) => ({x: x < 0.5 ? x + by : x - by, y});
  const tries = [aim.lastReference ?? beside(0.25), beside(0.25), beside(0.5)];
  const aims = tries.map(probe =>
    readAs(
      withProbe({...aim, selected: 'reference'}, probe),
      scene,
      kindOfProbe(spot),
    ),
  );
  return aims.find(each => !takesSpotsPart(each, scene)) ?? aims[0];
};

/** The REF key adds the reference, or selects it, or removes it if it is selected. */
export const pressReference = (aim: Aim, scene: Scene | null): Aim => {
  if (!aim.points.reference) {
    return withReference(aim, scene);
  }
  return aim.selected === 'reference'
    ? withoutReference(aim)
    : {...aim, selected: 'reference'};
};
