import type {Point} from './grid';
import {CENTRE} from './grid';

/**
 * The points that the user may put on a picture. Readings, markers, columns and
 * options all follow this list.
 */
export const POINT_NAMES = ['spot', 'reference'] as const;
export type PointName = (typeof POINT_NAMES)[number];

/** The spot is always there, and any other point once the user adds it. */
export type Points = {spot: Point} & Partial<Record<PointName, Point>>;

export const FIRST_POINTS: Points = {spot: CENTRE};
