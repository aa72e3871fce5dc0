import type {FigureName} from '../core/thermal/figures';
import type {Point} from '../core/thermal/grid';
import type {MarkerName} from '../core/thermal/markers';
import {MARKER_RADIUS, MARKER_SHAPES} from '../core/thermal/markers';
import {svg} from './dom';

export const hasMarker = (name: FigureName): name is MarkerName =>
  name in MARKER_SHAPES;

/** Edged in black, to show on any colour. */
export const marker = (name: MarkerName, {x, y}: Point): SVGElement => {
  const {path, colour} = MARKER_SHAPES[name];
  return svg(
    'g',
    {class: `marker ${name}`, transform: `translate(${x} ${y})`},
    svg('path', {class: 'edge', d: path}),
    svg('path', {d: path, stroke: colour}),
  );
};

/** A marker by itself, to stand beside its reading. */
export const markerKey = (name: MarkerName): SVGElement => {
  const side = 2 * MARKER_RADIUS;
  return svg(
    'svg',
    {viewBox: `0 0 ${side} ${side}`, 'aria-hidden': 'true'},
    marker(name, {x: MARKER_RADIUS, y: MARKER_RADIUS}),
  );
};
