import type {MarkerName} from '../core/thermal/markers';
import {ARROW_PATHS} from '../core/thermal/markers';
import {svg} from './dom';

const SHAPES: Record<MarkerName, string> = {
  ...ARROW_PATHS,
  spot: 'M-6 0a6 6 0 1 0 12 0a6 6 0 1 0 -12 0M3 0h8M-3 0h-8M0 3v8M0 -3v-8',
};

/** Edged in black and white, to show on any colour. */
export const marker = (name: MarkerName): SVGElement =>
  svg(
    'svg',
    {class: `marker ${name}`, viewBox: '-13 -13 26 26', 'aria-hidden': 'true'},
    svg('path', {class: 'edge', d: SHAPES[name]}),
    svg('path', {d: SHAPES[name]}),
  );
