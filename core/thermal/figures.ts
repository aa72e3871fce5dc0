// What every screen, page and command says of a frame's readings.
import {DELTA_LABEL, deltaOf, formatDelta} from './delta';
import {LOWEST_CODE_C} from './grid';
import type {ReadingName, Readings} from './readings';
import {formatReading, READING_LABELS, READING_NAMES} from './readings';
import type {Unit} from './units';
import {formatNumber, toUnit, unitSign} from './units';

export type FigureName = ReadingName | 'delta';

export interface Figure {
  name: FigureName;
  label: string;
  /** Without its unit. Null for a ΔT that the range leaves unknown. */
  text: string | null;
}

export const NO_FIGURE = '–';

/** The readings that were taken, and ΔT where there is a reference. */
export const figuresOf = (readings: Readings, unit: Unit): Figure[] => {
  const figures = READING_NAMES.filter(name => readings.rangeStates[name]).map(
    (name): Figure => ({
      name,
      label: READING_LABELS[name],
      text: formatReading(readings, name, unit),
    }),
  );
  if (readings.rangeStates.reference) {
    const delta = deltaOf(readings);
    const text = delta && formatDelta(delta, unit);
    figures.push({name: 'delta', label: DELTA_LABEL, text});
  }
  return figures;
};

/** The same columns, while there is nothing to show in them. */
export const blankFigures = (withReference: boolean): Figure[] => [
  ...READING_NAMES.filter(name => withReference || name !== 'reference').map(
    name => ({name, label: READING_LABELS[name], text: null}),
  ),
  ...(withReference
    ? [{name: 'delta' as const, label: DELTA_LABEL, text: null}]
    : []),
];

/** "21.5 °C", or a dash. */
export const figureWithUnit = ({text}: Figure, unit: Unit): string =>
  text === null ? NO_FIGURE : `${text} ${unitSign(unit)}`;

/** "MAX 21.5 °C". */
export const describeFigure = (figure: Figure, unit: Unit): string =>
  `${figure.label} ${figureWithUnit(figure, unit)}`;

/** Why part of a picture is one flat colour. Null if all of it is in range. */
export const describeOutOfRange = (
  {rangeStates, rangeLowC, rangeHighC}: Readings,
  unit: Unit,
): string | null => {
  if (rangeStates.min === 'in' && rangeStates.max === 'in') {
    return null;
  }
  const low = formatNumber(toUnit(rangeLowC, unit), 1);
  const high = formatNumber(toUnit(rangeHighC, unit), 1);
  const edition = rangeLowC > LOWEST_CODE_C ? 'demo’s' : 'measurable';
  return `Part of the picture is outside the ${edition} range, ${low} to ${high} ${unitSign(unit)}.`;
};
