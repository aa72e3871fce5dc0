import type {Area} from './area';
import type {Point} from './grid';

/**
 * The points that the user may put on a picture. Readings, markers, columns and
 * options all follow this list.
 */
export const POINT_NAMES = ['spot', 'reference'] as const;
export type PointName = (typeof POINT_NAMES)[number];

export const BOX_READS = ['hottest', 'coldest', 'average'] as const;
export type BoxRead = (typeof BOX_READS)[number];

export interface Box extends Area {
  reads: BoxRead;
}

/** What a point reads: one pixel, or a box. */
export type Probe = Point | Box;

export const isBox = (probe: Probe): probe is Box => 'reads' in probe;

export const PROBE_KINDS = ['pixel', ...BOX_READS] as const;
export type ProbeKind = (typeof PROBE_KINDS)[number];

export const kindOfProbe = (probe: Probe): ProbeKind =>
  isBox(probe) ? probe.reads : 'pixel';

export type Extreme = 'hottest' | 'coldest';

export const isExtreme = (kind: ProbeKind): kind is Extreme =>
  kind === 'hottest' || kind === 'coldest';

/** The spot is always there, and any other point once the user adds it. */
export type Points = {spot: Probe} & Partial<Record<PointName, Probe>>;

/** All that taps, drags and the points' keys change. */
export interface Aim {
  points: Points;
  /** The point that a tap or a key acts on. It is always one of `points`. */
  selected: PointName;
  /** Where the reference was when it was last switched off. */
  lastReference: Probe | null;
}

export const selectedProbe = ({points, selected}: Aim): Probe =>
  points[selected]!;

export const withProbe = (
  aim: Aim,
  probe: Probe,
  name = aim.selected,
): Aim => ({
  ...aim,
  points: {...aim.points, [name]: probe},
});
