import isEqual from 'lodash-es/isEqual';
import mapValues from 'lodash-es/mapValues';
import omit from 'lodash-es/omit';
import type {ExportedImage} from '../core/export/manifest';
import {describeFigure, figuresOf} from '../core/thermal/figures';
import type {Point, Size} from '../core/thermal/grid';
import {placeLabels} from '../core/thermal/labels';
import {
  boxOf,
  MARKER_NAMES,
  markedPixels,
  marksOf,
} from '../core/thermal/markers';
import {POINT_NAMES} from '../core/thermal/points';
import type {Unit} from '../core/thermal/units';
import {html, svg} from './dom';
import {boxOutline, marker} from './markers';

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

/** The figures, each beside its marker on a picture of that size. */
export const labels = (
  image: ExportedImage,
  unit: Unit,
  size: Size,
): SVGElement[] => {
  const marks = marksOf(image);
  // SPOT on a peak already says what that peak's label would.
  const repeated = (['min', 'max'] as const).filter(
    name =>
      isEqual(marks.places[name], marks.places.spot) &&
      image[`${name}C`] === image.spotC,
  );
  const texts = Object.fromEntries(
    figuresOf(image, unit).map(each => [each.name, describeFigure(each, unit)]),
  );
  const sizes = mapValues(texts, labelSize);
  const corners = placeLabels(marks, omit(sizes, repeated), size);
  return MARKER_NAMES.filter(name => corners[name]).map(name =>
    label(texts[name], corners[name]!),
  );
};

/** An image's boxes and markers, to lie over a picture of that size. */
export const overlay = (
  image: ExportedImage,
  size: Size,
  figures: SVGElement[],
): SVGElement => {
  const marks = marksOf(image);
  const layer = svg(
    'svg',
    {viewBox: `0 0 ${size.width} ${size.height}`, 'aria-hidden': 'true'},
    ...POINT_NAMES.map(name => {
      const box = boxOf(marks.points, name);
      return box !== null && boxOutline(name, box, size);
    }),
    ...figures,
    ...markedPixels(marks).map(({name, x, y, ...shape}) =>
      marker(name, {x: x * size.width, y: y * size.height, ...shape}),
    ),
  );
  layer.style.font = LABEL_FONT;
  return layer;
};
