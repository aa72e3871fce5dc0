import {svg} from './dom';

export const MARKER_NAMES = ['min', 'max', 'spot'] as const;
export type MarkerName = (typeof MARKER_NAMES)[number];

/** Each has its own shape, for a report printed in black and white. */
const SHAPES: Record<MarkerName, string> = {
  min: 'M0 9L7.8 -4.5H-7.8Z',
  max: 'M0 -9L7.8 4.5H-7.8Z',
  spot: 'M-5 0a5 5 0 1 0 10 0a5 5 0 1 0 -10 0M5 0h5M-5 0h-5M0 5v5M0 -5v-5',
};

/** Hollow, to leave the marked pixel in view, and edged to show on any colour. */
export const marker = (name: MarkerName): SVGElement =>
  svg(
    'svg',
    {class: `marker ${name}`, viewBox: '-12 -12 24 24', 'aria-hidden': 'true'},
    svg('path', {class: 'edge', d: SHAPES[name]}),
    svg('path', {d: SHAPES[name]}),
  );
