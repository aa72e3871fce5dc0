import {openAsync} from '@op-engineering/op-sqlite';
import {messageOf} from '../../../core/errors';
import type {SqlDriver, SqlRow} from '../../../core/storage/sql';

// op-sqlite opens every message with advice on headers that does not apply.
const ADVICE = /^\[op-sqlite\] .*?Original error: /;

const throwOriginal = (error: unknown): never => {
  throw new Error(messageOf(error).replace(ADVICE, ''));
};

/** SQLite in a worker, on the origin's private file system. */
export const openDatabase = async (): Promise<SqlDriver> => {
  const database = await openAsync({name: 'inspections.db'}).catch(
    throwOriginal,
  );
  return {
    execute: async (sql, params) => {
      const {rows} = await database.execute(sql, params).catch(throwOriginal);
      return rows as SqlRow[];
    },
    close: () => database.closeAsync(),
  };
};
