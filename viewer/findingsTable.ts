import type {ExportedImage} from '../core/export/manifest';
import {fileNumber} from '../core/export/manifest';
import {describeRadiometries, formatDay} from '../core/model/facts';
import type {Figure, FigureName} from '../core/thermal/figures';
import {figuresOf, figureWithUnit} from '../core/thermal/figures';
import type {PointName} from '../core/thermal/points';
import {howRead} from '../core/thermal/probeWords';
import type {Unit} from '../core/thermal/units';
import type {Child} from './dom';
import {html, tagList, userLines} from './dom';
import {explainFigures, legend} from './legend';
import {firstTags, shortNote} from './lines';
import {simulatedBadge} from './simulatedBadge';

/** The finding leads: MAX may be any hot thing in the picture. */
const COLUMNS: FigureName[] = ['spot', 'reference', 'delta', 'max'];

const isPoint = (name: string): name is PointName =>
  name === 'spot' || name === 'reference';

const isAdjusted = ({adjustments}: ExportedImage, name: FigureName): boolean =>
  adjustments.some(
    change =>
      change === 'radiometry' ||
      (name === 'delta' ? isPoint(change) : change === name),
  );

const cell = (image: ExportedImage, name: FigureName, unit: Unit): Child => {
  const figure = figuresOf(image, unit).find(each => each.name === name);
  if (!figure) {
    return html('td');
  }
  return html(
    'td',
    {class: 'figure'},
    (isAdjusted(image, name) ? '* ' : '') + figureWithUnit(figure, unit),
    isPoint(name) && html('small', {}, howRead(image, name)),
    name === 'max' && html('small', {}, 'whole picture'),
  );
};

const row = (image: ExportedImage, columns: Figure[], unit: Unit): Child => {
  const day = html('small', {}, formatDay(image.capturedAt));
  const note = userLines(shortNote(image.notes));
  return html(
    'tr',
    {},
    html('th', {scope: 'row'}, fileNumber(image), day),
    html('td', {}, simulatedBadge(image), note, tagList(firstTags(image.tags))),
    ...columns.map(({name}) => cell(image, name, unit)),
  );
};

/** One row for each image, and a legend. A figure that no image has gets no column. */
export const findingsTable = (
  images: ExportedImage[],
  unit: Unit,
): HTMLElement[] => {
  const figures = images.flatMap(image =>
    figuresOf(image, unit)
      .filter(({name}) => COLUMNS.includes(name))
      .map(figure => ({...figure, image})),
  );
  const columns = COLUMNS.flatMap(
    name => figures.find(figure => figure.name === name) ?? [],
  );
  const head = html(
    'tr',
    {},
    ...['Image', 'Note and tags'].map(text => html('th', {}, text)),
    ...columns.map(({label}) => html('th', {class: 'figure'}, label)),
  );
  return [
    html(
      'table',
      {class: 'findings'},
      html('thead', {}, head),
      html('tbody', {}, ...images.map(image => row(image, columns, unit))),
    ),
    legend([
      `Measured with ${describeRadiometries(images, unit)}.`,
      ...explainFigures(figures),
      figures.some(({image, name}) => isAdjusted(image, name)) &&
        '* marks a figure that was adjusted after capture.',
    ]),
  ];
};
