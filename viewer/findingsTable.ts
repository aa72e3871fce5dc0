import type {ExportedImage} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import type {Adjustment} from '../core/model/adjustments';
import {describeRadiometries, formatDay} from '../core/model/facts';
import {DELTA_LABEL} from '../core/thermal/delta';
import type {Figure, FigureName} from '../core/thermal/figures';
import {figuresOf, figureWithUnit} from '../core/thermal/figures';
import {describePoint, howRead} from '../core/thermal/probeWords';
import {READING_LABELS} from '../core/thermal/readings';
import type {Unit} from '../core/thermal/units';
import {html, tagList, userLines} from './dom';
import {explainFigures, legend} from './legend';
import {firstLine, firstTags} from './lines';
import {simulatedBadge} from './simulatedBadge';

const FIGURE_LABELS = [READING_LABELS.max, READING_LABELS.spot, DELTA_LABEL];

interface Cell extends Figure {
  isAdjusted: boolean;
  caption: string;
}

/** MAX, SPOT and, with a reference, ΔT. */
const cellsOf = (image: ExportedImage, unit: Unit): Cell[] => {
  const cell = (name: FigureName, changedBy: Adjustment[], caption = '') => {
    const figure = figuresOf(image, unit).find(each => each.name === name);
    const isAdjusted = changedBy.some(each => image.adjustments.includes(each));
    return figure ? [{...figure, isAdjusted, caption}] : [];
  };
  const reference = describePoint(image, 'reference');
  return [
    ...cell('max', ['radiometry']),
    ...cell('spot', ['radiometry', 'spot'], howRead(image, 'spot')),
    ...cell('delta', ['radiometry', 'spot', 'reference'], reference),
  ];
};

const figureCell = (cell: Cell | undefined, unit: Unit): HTMLElement =>
  cell
    ? html(
        'td',
        {class: 'figure'},
        (cell.isAdjusted ? '* ' : '') + figureWithUnit(cell, unit),
        html('small', {class: 'muted'}, cell.caption),
      )
    : html('td');

const row = (image: ExportedImage, unit: Unit): HTMLElement => {
  const cells = cellsOf(image, unit);
  const note = [
    userLines(firstLine(image.notes)),
    tagList(firstTags(image.tags)),
  ];
  return html(
    'tr',
    {},
    html('th', {scope: 'row'}, fileNumber(image)),
    html('td', {class: 'day'}, formatDay(image.capturedAt)),
    html('td', {}, simulatedBadge(image), ...note),
    ...FIGURE_LABELS.map((_, i) => figureCell(cells[i], unit)),
  );
};

/** One row for each image, and what holds for their figures. */
export const findingsTable = (
  images: ExportedImage[],
  unit: Unit,
): HTMLElement[] => {
  const head = html(
    'tr',
    {},
    ...['Image', 'Captured', 'Note and tags'].map(text => html('th', {}, text)),
    ...FIGURE_LABELS.map(label => html('th', {class: 'figure'}, label)),
  );
  const cells = images.flatMap(image => cellsOf(image, unit));
  return [
    html(
      'table',
      {class: 'findings'},
      html('thead', {}, head),
      html('tbody', {}, ...images.map(image => row(image, unit))),
    ),
    legend([
      `Measured with ${describeRadiometries(images, unit)}.`,
      ...explainFigures(cells),
      cells.some(({isAdjusted}) => isAdjusted) &&
        '* marks a figure that was adjusted after capture.',
    ]),
  ];
};
