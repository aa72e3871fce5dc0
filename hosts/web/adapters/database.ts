import {openAsync} from '@op-engineering/op-sqlite';
import {messageOf} from '../../../core/errors';
import {DATABASE_FILE} from '../../../core/storage/folders';
import type {SqlDriver, SqlRow} from '../../../core/storage/sql';

// op-sqlite opens every message with advice on headers that does not apply.
const HEADER_ADVICE = /^\[op-sqlite\] .*?Original error: /;

const throwWithoutAdvice = (error: unknown): never => {
  throw new Error(messageOf(error).replace(HEADER_ADVICE, ''));
};

/** SQLite in a worker, on the origin's private file system. */
export const openDatabase = async (): Promise<SqlDriver> => {
  const database = await openAsync({name: DATABASE_FILE}).catch(
    throwWithoutAdvice,
  );
  return {
    execute: async (sql, params) => {
      const {rows} = await database
        .execute(sql, params)
        .catch(throwWithoutAdvice);
      return rows as SqlRow[];
    },
    close: () => database.closeAsync(),
  };
};
