import mapValues from 'lodash-es/mapValues';
import round from 'lodash-es/round';
import {mixed} from 'yup';
import type {MixedSchema} from 'yup';
import type {Unit} from './units';
import {
  formatNumber,
  fromUnit,
  LENGTH_UNITS,
  parseNumber,
  toUnit,
  unitSign,
} from './units';

/** A number that users may type, and its limits as stored. */
export interface Quantity {
  label: string;
  /** Temperatures are stored in °C and lengths in metres, and both are shown in the user's unit. */
  suffix: 'temperature' | 'length' | '%' | '';
  min: number;
  max: number;
}

/**
 * What a form holds for a quantity: the stored number until the user edits it,
 * then their text, in their unit. An untouched value is thus never converted.
 */
export type Entry = number | string;

/** How a quantity is shown and typed in the user's unit. */
interface Notation {
  sign: string;
  decimals: number;
  fromStored(stored: number): number;
  toStored(shown: number): number;
}

const notationOf = ({suffix}: Quantity, unit: Unit): Notation => {
  switch (suffix) {
    case 'temperature':
      return {
        sign: unitSign(unit),
        decimals: 2,
        fromStored: celsius => toUnit(celsius, unit),
        toStored: degrees => fromUnit(degrees, unit),
      };
    case 'length': {
      const {sign, metres} = LENGTH_UNITS[unit];
      return {
        sign,
        decimals: unit === 'F' ? 2 : 3,
        fromStored: stored => stored / metres,
        toStored: shown => round(shown * metres, 9),
      };
    }
    default:
      return {sign: suffix, decimals: 3, fromStored: Number, toStored: Number};
  }
};

export const suffixOf = (quantity: Quantity, unit: Unit): string =>
  notationOf(quantity, unit).sign;

/** A stored value in the user's unit, without its suffix. */
export const formatAmount = (
  quantity: Quantity,
  value: number,
  unit: Unit,
): string => {
  const {fromStored, decimals} = notationOf(quantity, unit);
  return formatNumber(fromStored(value), decimals);
};

export const formatQuantity = (
  quantity: Quantity,
  value: number,
  unit: Unit,
): string =>
  `${formatAmount(quantity, value, unit)} ${suffixOf(quantity, unit)}`.trim();

/** Whatever its limits. Text that is no number stays as it is. */
export const inStoredUnit = (
  quantity: Quantity,
  entry: Entry,
  unit: Unit,
): Entry => {
  const typed = typeof entry === 'string' ? parseNumber(entry) : NaN;
  return Number.isNaN(typed)
    ? entry
    : notationOf(quantity, unit).toStored(typed);
};

/** Checks an `Entry`, and casts it to the number to store. */
export const quantitySchema = (
  quantity: Quantity,
  unit: Unit,
): MixedSchema<number> => {
  const {label, min, max} = quantity;
  return mixed<number>()
    .transform(entry =>
      typeof entry === 'string' && !entry.trim()
        ? undefined
        : inStoredUnit(quantity, entry, unit),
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
