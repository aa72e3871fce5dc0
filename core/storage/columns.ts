// How a record's fields are stored. Each form also guards both ways: SQLite
// would silently store NaN as null, and a damaged row may hold anything.
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import isPlainObject from 'lodash-es/isPlainObject';

export interface Column<Value> {
  /** Stored as JSON text, in a column with "Json" after the field's name. */
  json?: boolean;
  /** Fields that older JSON lacks, with their values there. */
  laterFields?: object;
  holds(value: unknown): value is Value;
}

/** The form of each of a record's fields. */
export type Columns<Fields> = {[Name in keyof Fields]-?: Column<Fields[Name]>};

const where = <Value>(test: (value: unknown) => boolean): Column<Value> => ({
  holds: (value): value is Value => test(value),
});

export const TEXT = where<string>(value => typeof value === 'string');
export const NUMBER = where<number>(Number.isFinite);
export const BOOLEAN = where<boolean>(value => typeof value === 'boolean');
/** An ISO date, with or without a time. */
export const MOMENT = where<string>(
  value =>
    TEXT.holds(value) &&
    /^\d{4}-\d\d-\d\d(T[\d:.]+(Z|[+-]\d\d:\d\d))?$/.test(value) &&
    isValid(parseISO(value)),
);

export const between = (min: number, max: number): Column<number> =>
  where(value => NUMBER.holds(value) && value >= min && value <= max);

export const oneOf = <Value>(values: readonly Value[]): Column<Value> =>
  where(value => values.includes(value as Value));

export const FRACTION = between(0, 1);
export const TURNS = oneOf([0, 1, 2, 3]);

export const orNull = <Value>({holds}: Column<Value>): Column<Value | null> =>
  where(value => value === null || holds(value));

export const optional = <Value>({
  holds,
}: Column<Value>): Column<Value | undefined> =>
  where(value => value === undefined || holds(value));

export const listOf = <Value>({holds}: Column<Value>): Column<Value[]> =>
  where(value => Array.isArray(value) && value.every(holds));

/** An object with some of the names, and no others. */
export const someOf = <Name extends string, Value>(
  names: readonly Name[],
  {holds}: Column<Value>,
): Column<Partial<Record<Name, Value>>> =>
  where(
    value =>
      isPlainObject(value) &&
      Object.entries(value as object).every(
        ([name, each]) => names.includes(name as Name) && holds(each),
      ),
  );

export const recordOf = <Fields>(columns: Columns<Fields>): Column<Fields> =>
  where(
    value =>
      isPlainObject(value) &&
      Object.entries<Column<unknown>>(columns).every(([name, {holds}]) =>
        holds((value as Record<string, unknown>)[name]),
      ),
  );

export const json = <Value>(
  column: Column<Value>,
  laterFields?: Partial<Value>,
): Column<Value> => ({
  ...column,
  json: true,
  laterFields,
});
