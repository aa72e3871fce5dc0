import {AppError} from '../errors';
import type {Column, Columns} from './columns';
import type {Query} from './database';
import {unreadableDatabase} from './database';
import type {SqlRow, SqlValue} from './sql';

/** A row's sound fields, and the names of the others. */
export interface ReadRow<Fields> {
  fields: Partial<Fields>;
  unreadable: (keyof Fields)[];
}

const decode = (
  {json, laterFields}: Column<unknown>,
  stored: SqlValue,
): unknown => {
  if (!json || typeof stored !== 'string') {
    return stored;
  }
  try {
    const value = JSON.parse(stored);
    return laterFields ? {...laterFields, ...value} : value;
  } catch {
    return undefined;
  }
};

/** Turns records into rows and back, by the declared form of each field. */
export class Table<Fields extends object> {
  private readonly columns: (Column<unknown> & {
    field: keyof Fields & string;
    name: string;
  })[];

  constructor(
    private readonly name: string,
    columns: Columns<Fields>,
  ) {
    this.columns = Object.entries<Column<unknown>>(columns).map(
      ([field, column]) => ({
        ...column,
        field: field as keyof Fields & string,
        name: column.json ? `${field}Json` : field,
      }),
    );
  }

  /** For a SELECT. */
  get columnList(): string {
    return this.columns.map(({name}) => name).join();
  }

  read(row: SqlRow): ReadRow<Fields> {
    const result: ReadRow<Fields> = {fields: {}, unreadable: []};
    for (const column of this.columns) {
      const value = decode(column, row[column.name]);
      if (column.holds(value)) {
        result.fields[column.field] = value as Fields[keyof Fields & string];
      } else {
        result.unreadable.push(column.field);
      }
    }
    // Without its id a row cannot even be named or deleted.
    if (result.unreadable.some(field => field === 'id' || field === 'number')) {
      throw unreadableDatabase(`a row of its ${this.name} has no identity`);
    }
    return result;
  }

  /** Leaves out the rows that are damaged. */
  readSound(rows: SqlRow[]): Fields[] {
    return rows
      .map(row => this.read(row))
      .flatMap(({fields, unreadable}) =>
        unreadable.length === 0 ? [fields as Fields] : [],
      );
  }

  /** `internal` holds the columns that only storage knows. */
  async insert(query: Query, record: Fields, internal?: SqlRow): Promise<void> {
    const row = {...this.toRow(record), ...internal};
    const names = Object.keys(row);
    await query(
      `INSERT INTO ${this.name} (${names}) VALUES (${names.map(() => '?')})`,
      Object.values(row),
    );
  }

  /** Writes only the columns that differ, and says whether any did. */
  async update(
    query: Query,
    id: string,
    change: Partial<Fields>,
    internal?: SqlRow,
  ): Promise<boolean> {
    const row = {...this.toRow(change), ...internal};
    const sql = `SELECT * FROM ${this.name} WHERE id = ?`;
    const [stored] = await query(sql, [id]);
    const names = Object.keys(row).filter(name => stored?.[name] !== row[name]);
    if (names.length > 0) {
      await query(
        `UPDATE ${this.name} SET ${names.map(name => `${name} = ?`)} WHERE id = ?`,
        [...names.map(name => row[name]), id],
      );
    }
    return names.length > 0;
  }

  /** Refuses a value that its column does not hold. */
  toRow(record: Partial<Fields>): SqlRow {
    const row: SqlRow = {};
    for (const {field, name, json, holds} of this.columns) {
      if (field in record) {
        const value = record[field];
        if (!holds(value)) {
          throw new AppError('invalid_input', `The ${field} is not valid.`);
        }
        row[name] =
          json && value !== null ? JSON.stringify(value) : (value as SqlValue);
      }
    }
    return row;
  }
}

/** The one row that was asked for by its id. */
export const found = <Row>(
  noun: 'project' | 'image' | 'ZIP',
  [row]: Row[],
): Row => {
  if (!row) {
    throw new AppError('not_found', `This ${noun} no longer exists.`);
  }
  return row;
};
