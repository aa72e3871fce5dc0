import type {ExportedImage} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import {DELTA_LABEL} from '../core/thermal/delta';
import type {Figure, FigureName} from '../core/thermal/figures';
import {figuresOf, figureWithUnit} from '../core/thermal/figures';
import {READING_LABELS} from '../core/thermal/readings';
import type {Unit} from '../core/thermal/units';
import {html, tagList} from './dom';
import {firstLine} from './firstLine';
import {explainFigures} from './legend';
import {simulatedBadge} from './simulatedBadge';

const COLUMNS: Pick<Figure, 'name' | 'label'>[] = [
  {name: 'max', label: READING_LABELS.max},
  {name: 'spot', label: READING_LABELS.spot},
  {name: 'delta', label: DELTA_LABEL},
];

const hasColumn = (name: FigureName): boolean =>
  COLUMNS.some(column => column.name === name);

const row = (image: ExportedImage, unit: Unit): HTMLElement => {
  const figures = figuresOf(image, unit);
  return html(
    'tr',
    {},
    html('th', {scope: 'row'}, fileNumber(image)),
    html(
      'td',
      {},
      simulatedBadge(image),
      html('p', {class: 'written', dir: 'auto'}, firstLine(image.notes)),
    ),
    ...COLUMNS.map(({name}) => {
      const figure = figures.find(each => each.name === name);
      const text = figure ? figureWithUnit(figure, unit) : '';
      return html('td', {class: 'figure'}, text);
    }),
    html('td', {}, tagList(image.tags)),
  );
};

/** One row for each image, and a legend where its figures need one. */
export const findingsTable = (
  images: ExportedImage[],
  unit: Unit,
): HTMLElement[] => {
  const head = html(
    'tr',
    {},
    html('th', {}, 'Image'),
    html('th', {}, 'Note'),
    ...COLUMNS.map(({label}) => html('th', {class: 'figure'}, label)),
    html('th', {}, 'Tags'),
  );
  const figures = images
    .flatMap(image => figuresOf(image, unit))
    .filter(({name}) => hasColumn(name));
  return [
    html(
      'table',
      {class: 'findings'},
      html('thead', {}, head),
      html('tbody', {}, ...images.map(image => row(image, unit))),
    ),
    html('p', {class: 'legend'}, explainFigures(figures).join(' ')),
  ];
};
