import type {Figure} from '../core/thermal/figures';
import {figureWithUnit} from '../core/thermal/figures';
import type {Unit} from '../core/thermal/units';
import {html} from './dom';
import {hasMarker, markerKey} from './markers';

export const readings = (figures: Figure[], unit: Unit): HTMLElement =>
  html(
    'dl',
    {class: 'readings'},
    ...figures.map(figure =>
      html(
        'div',
        {},
        html(
          'dt',
          {},
          figure.label,
          hasMarker(figure.name) && markerKey(figure.name),
        ),
        html('dd', {}, figureWithUnit(figure, unit)),
      ),
    ),
  );
