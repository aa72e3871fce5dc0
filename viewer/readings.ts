import type {Figure} from '../core/thermal/figures';
import {figureWithUnit} from '../core/thermal/figures';
import type {Unit} from '../core/thermal/units';
import {html} from './dom';

export const readings = (figures: Figure[], unit: Unit): HTMLElement =>
  html(
    'dl',
    {class: 'readings'},
    ...figures.map(figure =>
      html(
        'div',
        {},
        html('dt', {}, figure.label),
        html('dd', {}, figureWithUnit(figure, unit)),
      ),
    ),
  );
