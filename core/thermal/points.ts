import type {Area} from './area';
import type {Point} from './grid';
import {CENTRE} from './grid';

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

/** The spot is always there, and any other point once the user adds it. */
export type Points = {spot: Probe} & Partial<Record<PointName, Probe>>;

export const FIRST_POINTS: Points = {spot: CENTRE};
