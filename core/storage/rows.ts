// A record's field is stored in the column of the same name. One that is not
// text, a number or null is stored as JSON, in a column with "Json" appended.
import {AppError} from '../errors';
import type {Query} from './database';
import type {SqlRow, SqlValue} from './sql';

const JSON_SUFFIX = 'Json';

const toColumns = (record: object): {names: string[]; values: SqlValue[]} => {
  const columns = Object.entries(record).map(([field, value]) =>
    value === null || typeof value === 'string' || typeof value === 'number'
      ? {name: field, value}
      : {name: field + JSON_SUFFIX, value: JSON.stringify(value)},
  );
  return {
    names: columns.map(({name}) => name),
    values: columns.map(({value}) => value),
  };
};

/** Columns that only storage uses. */
const INTERNAL = new Set(['revision', 'sequence', 'folder']);

const fromRow = (row: SqlRow): unknown => {
  const record: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(row)) {
    if (name.endsWith(JSON_SUFFIX)) {
      record[name.slice(0, -JSON_SUFFIX.length)] = JSON.parse(value as string);
    } else if (!INTERNAL.has(name)) {
      record[name] = value;
    }
  }
  return record;
};

export const select = async <Result>(
  query: Query,
  sql: string,
  params?: SqlValue[],
): Promise<Result[]> =>
  (await query<SqlRow>(sql, params)).map(fromRow) as Result[];

const NOUNS = {projects: 'project', images: 'image', exports: 'ZIP'};

/** The one row that was asked for by its id. */
export const found = <Row>(table: keyof typeof NOUNS, [row]: Row[]): Row => {
  if (!row) {
    throw new AppError('not_found', `This ${NOUNS[table]} no longer exists.`);
  }
  return row;
};

export const insert = async (
  query: Query,
  table: string,
  record: object,
): Promise<void> => {
  const {names, values} = toColumns(record);
  const marks = names.map(() => '?');
  await query(`INSERT INTO ${table} (${names}) VALUES (${marks})`, values);
};

export const update = async (
  query: Query,
  table: string,
  id: string,
  change: object,
): Promise<void> => {
  const {names, values} = toColumns(change);
  const settings = names.map(name => `${name} = ?`);
  await query(`UPDATE ${table} SET ${settings} WHERE id = ?`, [...values, id]);
};
