import {countOf} from '../core/model/countOf';
import {foldCase} from '../core/model/folding';
import type {ThermalImage} from '../core/model/image';
import {holdsAllWords, queryWords} from '../core/model/text';
import type {Unit} from '../core/thermal/units';
import {formatNumber, toTenths, toUnit, unitSign} from '../core/thermal/units';

/** Each part that is set narrows the list. */
export interface Filter {
  tag: string;
  text: string;
  /** In the unit that the viewer shows. */
  maxAbove: number | null;
}

/** It lists nothing, so that no report holds more than was asked for. */
export interface UnusableFilter {
  problem: string;
}

type Filtered = Pick<ThermalImage, 'tags' | 'notes' | 'maxC' | 'rangeStates'>;

/** Goes by the figure on show, so that "50.0" is never listed as above 50. */
const isMaxAbove = (image: Filtered, limit: number, unit: Unit): boolean =>
  image.maxC === null
    ? image.rangeStates.max === 'above'
    : toTenths(toUnit(image.maxC, unit)) > limit;

export const passes = (
  image: Filtered,
  {tag, text, maxAbove}: Filter,
  unit: Unit,
): boolean =>
  (!tag || image.tags.map(foldCase).includes(foldCase(tag))) &&
  holdsAllWords([image.notes, ...image.tags], queryWords(text)) &&
  (maxAbove === null || isMaxAbove(image, maxAbove, unit));

/** The parts that are set, in words. */
export const describeFilter = (
  {tag, text, maxAbove}: Filter,
  unit: Unit,
): {label: string; value: string}[] =>
  [
    {label: 'tag', value: tag && `“${tag}”`},
    {label: 'text', value: text.trim() && `“${text.trim()}”`},
    {
      label: 'max above',
      value:
        maxAbove === null
          ? ''
          : `${formatNumber(maxAbove, 6)} ${unitSign(unit)}`,
    },
  ].filter(({value}) => value);

export const formatCount = (shown: number, total: number): string =>
  `${shown} of ${countOf(total, 'image')}`;
