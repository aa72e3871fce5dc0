/** The readings that have a place on the picture. */
export const MARKER_NAMES = ['min', 'max', 'spot'] as const;
export type MarkerName = (typeof MARKER_NAMES)[number];

/** SVG paths that point at 0,0, and differ in black and white too. */
export const ARROW_PATHS = {min: 'M0 0L-6 11H6Z', max: 'M0 0L-6 -11H6Z'};

/** Where a stored image's marker goes, as a style within its picture. */
export const markerPlace = (
  image: Record<`${MarkerName}${'X' | 'Y'}`, number>,
  name: MarkerName,
): Record<'left' | 'top', `${number}%`> => ({
  left: `${image[`${name}X`] * 100}%`,
  top: `${image[`${name}Y`] * 100}%`,
});
