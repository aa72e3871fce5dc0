import {foldCase} from '../core/model/folding';
import type {ThermalImage} from '../core/model/image';
import {holdsAllWords, queryWords} from '../core/model/text';
import type {Unit} from '../core/thermal/units';
import {toTenths, toUnit} from '../core/thermal/units';

/** Each part that is set narrows the list. */
export interface Filter {
  tag: string;
  text: string;
  /** In the unit that the viewer shows. */
  maxAbove: number | null;
  /** What was mistyped. No image passes then, so no report holds more than was meant. */
  problem: string;
}

type Filtered = Pick<ThermalImage, 'tags' | 'notes' | 'maxC' | 'rangeStates'>;

/** Compares the rounded MAX, so that "50.0" is never listed as above 50. */
const isMaxAbove = (image: Filtered, limit: number, unit: Unit): boolean =>
  image.maxC === null
    ? image.rangeStates.max === 'above'
    : toTenths(toUnit(image.maxC, unit)) > limit;

export const passes = (
  image: Filtered,
  {tag, text, maxAbove, problem}: Filter,
  unit: Unit,
): boolean =>
  !problem &&
  (!tag || image.tags.map(foldCase).includes(foldCase(tag))) &&
  holdsAllWords([image.notes, ...image.tags], queryWords(text)) &&
  (maxAbove === null || isMaxAbove(image, maxAbove, unit));
