import type {Area} from '../core/thermal/area';
import type {Point, Size} from '../core/thermal/grid';
import type {MarkerName, MarkerShape} from '../core/thermal/markers';
import {MARKER_RADIUS, MARKER_SHAPES} from '../core/thermal/markers';
import {svg} from './dom';

/** Edged in black, to show on any colour. */
const edged = (d: string, line: Record<string, string>): SVGElement[] => [
  svg('path', {d, stroke: '#000', 'stroke-width': 4}),
  svg('path', {d, ...line}),
];

export const marker = (
  name: MarkerName,
  {x, y, path, colour}: Point & MarkerShape,
): SVGElement =>
  svg(
    'g',
    {class: `marker ${name}`, transform: `translate(${x} ${y})`},
    ...edged(path, {stroke: colour}),
  );

export const boxOutline = (
  name: MarkerName,
  {left, top, right, bottom}: Area,
  {width, height}: Size,
): SVGElement => {
  const {colour, isDashed} = MARKER_SHAPES[name];
  return svg(
    'g',
    {class: `box ${name}-box`},
    ...edged(
      `M${left * width} ${top * height}H${right * width}V${bottom * height}H${left * width}Z`,
      {stroke: colour, 'stroke-dasharray': isDashed ? '6 4' : 'none'},
    ),
  );
};

const KEY_SIDE = 2 * MARKER_RADIUS;
const KEY_BOX = {left: 0.15, top: 0.15, right: 0.85, bottom: 0.85};

/** A marker or its box by itself, to stand beside its reading. */
export const markerKey = (name: MarkerName, isBox: boolean): SVGElement =>
  svg(
    'svg',
    {viewBox: `0 0 ${KEY_SIDE} ${KEY_SIDE}`, 'aria-hidden': 'true'},
    isBox
      ? boxOutline(name, KEY_BOX, {width: KEY_SIDE, height: KEY_SIDE})
      : marker(name, {
          x: MARKER_RADIUS,
          y: MARKER_RADIUS,
          ...MARKER_SHAPES[name],
        }),
  );
