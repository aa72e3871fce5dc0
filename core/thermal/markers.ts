import {fieldsFor} from './fieldsFor';
import type {Point} from './grid';
import type {Box, PointName, Points} from './points';
import {isBox, POINT_NAMES} from './points';

/** The readings that have a place on the picture. */
export const MARKER_NAMES = ['min', 'max', ...POINT_NAMES] as const;
export type MarkerName = (typeof MARKER_NAMES)[number];

export type Places = Partial<Record<MarkerName, Point>>;

/** All that is drawn over a picture. */
export interface Marks {
  places: Places;
  points: Points;
}

export const boxOf = (points: Points, name: MarkerName): Box | null => {
  const probe = points[name as PointName];
  return probe && isBox(probe) ? probe : null;
};

/** Places as they are stored and exported. A point that was not set is null. */
export type PlaceFields = Record<`${MarkerName}${'X' | 'Y'}`, number | null> &
  Record<`${PointName}Box`, Box | null>;

export const toPlaceFields = ({places, points}: Marks): PlaceFields => ({
  ...fieldsFor(MARKER_NAMES, 'X', name => places[name]?.x ?? null),
  ...fieldsFor(MARKER_NAMES, 'Y', name => places[name]?.y ?? null),
  ...fieldsFor(POINT_NAMES, 'Box', name => boxOf(points, name)),
});

export const placesOf = (fields: PlaceFields): Places => {
  const places: Places = {};
  for (const name of MARKER_NAMES) {
    const [x, y] = [fields[`${name}X`], fields[`${name}Y`]];
    if (x !== null && y !== null) {
      places[name] = {x, y};
    }
  }
  return places;
};

export const pointsOf = (fields: PlaceFields): Points => {
  const places = placesOf(fields);
  return fieldsFor(
    POINT_NAMES.filter(name => places[name]),
    '',
    name => fields[`${name}Box`] ?? places[name]!,
  );
};

export const marksOf = (fields: PlaceFields): Marks => ({
  places: placesOf(fields),
  points: pointsOf(fields),
});

/** No marker reaches further from its pixel. */
export const MARKER_RADIUS = 19;

/** The room beside a picture, for a marker or a label at its edge. */
export const OVERHANG = 10;

export interface MarkerShape {
  /** An SVG path around 0,0. */
  path: string;
  /** How far it is drawn from its pixel. */
  reach: number;
  colour: string;
  /** Of its box. */
  isDashed?: boolean;
}

/**
 * Each is hollow, so that its pixel shows; all differ in black and white too;
 * and the points are wide enough to hold an extreme without hiding it.
 */
export const MARKER_SHAPES: Record<MarkerName, MarkerShape> = {
  min: {path: 'M0 9L-8 -5H8Z', reach: 11, colour: '#4da3ff'},
  max: {path: 'M0 -9L-8 5H8Z', reach: 11, colour: '#ff5247'},
  spot: {
    path: 'M-12 0a12 12 0 1 0 24 0a12 12 0 1 0 -24 0M-17 0h9M17 0h-9M0 -17v9M0 17v-9',
    reach: MARKER_RADIUS,
    colour: '#ffffff',
  },
  reference: {
    path: 'M-12 -5v-7h7M5 -12h7v7M12 5v7h-7M-5 12h-7v-7',
    reach: 15,
    colour: '#4dffb0',
    isDashed: true,
  },
};

/** Small enough to leave the smallest box clear, and to lie inside △ or ▽. */
const FOUND_IN_BOX = {path: 'M-1 0a1 1 0 1 0 2 0a1 1 0 1 0 -2 0', reach: 6};

export const shapeOf = (points: Points, name: MarkerName): MarkerShape =>
  boxOf(points, name)
    ? {...MARKER_SHAPES[name], ...FOUND_IN_BOX}
    : MARKER_SHAPES[name];

/** In the order of drawing, with the smallest on top. An average has no pixel to mark. */
export const markedPixels = ({
  places,
  points,
}: Marks): (Point & MarkerShape & {name: MarkerName})[] =>
  MARKER_NAMES.filter(
    name => places[name] && boxOf(points, name)?.reads !== 'average',
  )
    .map(name => ({name, ...places[name]!, ...shapeOf(points, name)}))
    .sort((a, b) => b.reach - a.reach);
