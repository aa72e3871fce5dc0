import {fieldsFor} from './fieldsFor';
import type {Point} from './grid';
import {POINT_NAMES} from './points';

/** The readings that have a place on the picture. */
export const MARKER_NAMES = ['min', 'max', ...POINT_NAMES] as const;
export type MarkerName = (typeof MARKER_NAMES)[number];

export type Places = Partial<Record<MarkerName, Point>>;

/** Places as they are stored and exported. A point that was not set is null. */
export type PlaceFields = Record<`${MarkerName}${'X' | 'Y'}`, number | null>;

export const toPlaceFields = (places: Places): PlaceFields => ({
  ...fieldsFor(MARKER_NAMES, 'X', name => places[name]?.x ?? null),
  ...fieldsFor(MARKER_NAMES, 'Y', name => places[name]?.y ?? null),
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

/** SVG paths that point at 0,0, and differ in black and white too. */
export const ARROW_PATHS = {min: 'M0 0L-6 11H6Z', max: 'M0 0L-6 -11H6Z'};

/** Where a stored image's marker goes, as a style within its picture. */
export const markerPlace = (
  image: PlaceFields,
  name: MarkerName,
): Record<'left' | 'top', `${number}%`> => {
  const {x, y} = placesOf(image)[name]!;
  return {left: `${x * 100}%`, top: `${y * 100}%`};
};
