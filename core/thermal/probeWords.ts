import type {PlaceFields} from './markers';
import type {PointName, ProbeKind} from './points';
import {POINT_NAMES} from './points';
import {READING_LABELS} from './readings';

export const PROBE_WORDS: Record<ProbeKind, string> = {
  pixel: 'one pixel',
  hottest: 'hottest in box',
  coldest: 'coldest in box',
  average: 'average of box',
};

/** "hottest in box". */
export const howRead = (image: PlaceFields, name: PointName): string =>
  PROBE_WORDS[image[`${name}Box`]?.reads ?? 'pixel'];

/** "SPOT, hottest in box". */
export const describePoint = (image: PlaceFields, name: PointName): string =>
  `${READING_LABELS[name]}, ${howRead(image, name)}`;

/** That, for each point that an image has. */
export const describePoints = (image: PlaceFields): string[] =>
  POINT_NAMES.filter(name => image[`${name}X`] !== null).map(name =>
    describePoint(image, name),
  );
