import type {MarkerName} from '../core/thermal/markers';
import {MARKER_SHAPES} from '../core/thermal/markers';
import {svg} from './dom';

/** Edged in black and white, to show on any colour. */
export const marker = (name: MarkerName): SVGElement =>
  svg(
    'svg',
    {class: `marker ${name}`, viewBox: '-19 -19 38 38', 'aria-hidden': 'true'},
    svg('path', {class: 'edge', d: MARKER_SHAPES[name].path}),
    svg('path', {d: MARKER_SHAPES[name].path}),
  );
