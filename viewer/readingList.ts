import type {ExportedImage} from '../core/export/manifest';
import type {FigureName} from '../core/thermal/figures';
import {figuresOf, figureWithUnit} from '../core/thermal/figures';
import type {MarkerName} from '../core/thermal/markers';
import {boxOf, MARKER_SHAPES, pointsOf} from '../core/thermal/markers';
import type {PointName} from '../core/thermal/points';
import {describePoint} from '../core/thermal/probeWords';
import type {Unit} from '../core/thermal/units';
import {html} from './dom';
import {markerKey} from './markers';

const hasMarker = (name: FigureName): name is MarkerName =>
  name in MARKER_SHAPES;

export const readingList = (image: ExportedImage, unit: Unit): HTMLElement => {
  const points = pointsOf(image);
  return html(
    'dl',
    {class: 'readings'},
    ...figuresOf(image, unit).map(figure => {
      const {name, label} = figure;
      return html(
        'div',
        {},
        html(
          'dt',
          {},
          name in points ? describePoint(image, name as PointName) : label,
          hasMarker(name) && markerKey(name, boxOf(points, name) !== null),
        ),
        html('dd', {}, figureWithUnit(figure, unit)),
      );
    }),
  );
};
