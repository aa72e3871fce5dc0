import mapValues from 'lodash-es/mapValues';
import type {ExportedImage} from '../core/export/manifest';
import {describeFigure, figuresOf} from '../core/thermal/figures';
import type {Point, Size} from '../core/thermal/grid';
import {placeLabels} from '../core/thermal/labels';
import type {MarkerName} from '../core/thermal/markers';
import {MARKER_NAMES, placesOf} from '../core/thermal/markers';
import type {Unit} from '../core/thermal/units';
import {html, svg} from './dom';
import {marker} from './markers';

const LABEL_FONT = '500 13px Roboto, system-ui, sans-serif';
const LABEL_HEIGHT = 19;
const LABEL_BASELINE = 14;
const LABEL_PADDING = 4;

const ruler = html('canvas').getContext('2d')!;
ruler.font = LABEL_FONT;

const labelSize = (text: string): Size => ({
  width: ruler.measureText(text).width + 2 * LABEL_PADDING,
  height: LABEL_HEIGHT,
});

const label = (text: string, {x, y}: Point): SVGElement =>
  svg(
    'g',
    {class: 'label', transform: `translate(${x} ${y})`},
    svg('rect', {...labelSize(text)}),
    svg('text', {x: LABEL_PADDING, y: LABEL_BASELINE}, text),
  );

/** An image's markers and their values, to lie over a picture of that size. */
export const overlay = (
  image: ExportedImage,
  unit: Unit,
  size: Size,
): SVGElement => {
  const places = placesOf(image);
  const names: MarkerName[] = MARKER_NAMES.filter(name => places[name]);
  const texts = Object.fromEntries(
    figuresOf(image, unit).map(each => [each.name, describeFigure(each, unit)]),
  );
  const corners = placeLabels(places, mapValues(texts, labelSize), size);
  const layer = svg(
    'svg',
    {viewBox: `0 0 ${size.width} ${size.height}`, 'aria-hidden': 'true'},
    ...names.map(name => label(texts[name], corners[name]!)),
    // The extremes come last, on top.
    ...[...names].reverse().map(name => {
      const {x, y} = places[name]!;
      return marker(name, {x: x * size.width, y: y * size.height});
    }),
  );
  layer.style.font = LABEL_FONT;
  return layer;
};
