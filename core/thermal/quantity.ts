import mapValues from 'lodash-es/mapValues';
import {mixed} from 'yup';
import type {MixedSchema} from 'yup';
import type {Unit} from './units';
import {formatNumber, fromUnit, parseNumber, toUnit, unitSign} from './units';

/** A number that users may type, and its limits as stored. */
export interface Quantity {
  label: string;
  /** Temperatures are stored in °C and shown in the user's unit. */
  suffix: 'temperature' | 'm' | '%' | '';
  min: number;
  max: number;
}

/**
 * What a form holds for a quantity: the stored number until the user edits it,
 * then their text, in their unit. An untouched value is thus never converted.
 */
export type Entry = number | string;

export const suffixOf = ({suffix}: Quantity, unit: Unit): string =>
  suffix === 'temperature' ? unitSign(unit) : suffix;

/** A stored value in the user's unit, without its suffix. */
export const formatAmount = (
  quantity: Quantity,
  value: number,
  unit: Unit,
): string =>
  quantity.suffix === 'temperature'
    ? formatNumber(toUnit(value, unit), 2)
    : formatNumber(value, 3);

export const formatQuantity = (
  quantity: Quantity,
  value: number,
  unit: Unit,
): string =>
  `${formatAmount(quantity, value, unit)} ${suffixOf(quantity, unit)}`.trim();

/** Checks an `Entry`, and casts it to the number to store. */
export const quantitySchema = (
  quantity: Quantity,
  unit: Unit,
): MixedSchema<number> => {
  const {label, suffix, min, max} = quantity;
  const read = (text: string) =>
    fromUnit(parseNumber(text), suffix === 'temperature' ? unit : 'C');
  return mixed<number>()
    .transform(entry =>
      typeof entry === 'string'
        ? entry.trim()
          ? read(entry)
          : undefined
        : entry,
    )
    .required(`${label} is required`)
    .test((value, {createError}) => {
      if (!Number.isFinite(value)) {
        return createError({message: `${label} must be a number`});
      }
      const from = formatAmount(quantity, min, unit);
      const to = formatQuantity(quantity, max, unit);
      return (
        (value >= min && value <= max) ||
        createError({message: `${label} must be from ${from} to ${to}`})
      );
    });
};

/** The number to store for an entry, or undefined if it would be refused. */
export const readEntry = (
  quantity: Quantity,
  entry: Entry,
  unit: Unit,
): number | undefined => {
  const schema = quantitySchema(quantity, unit);
  return schema.isValidSync(entry) ? schema.cast(entry) : undefined;
};

/** The numbers to store for `entries`, with `fallback`'s where one would be refused. */
export const settleEntries = <Key extends string>(
  quantities: Record<Key, Quantity>,
  entries: Record<Key, Entry>,
  unit: Unit,
  fallback: Record<Key, number>,
): Record<Key, number> =>
  mapValues(
    quantities,
    (quantity, key) =>
      readEntry(quantity, entries[key as Key], unit) ?? fallback[key as Key],
  );
