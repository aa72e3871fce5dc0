import {open} from '@op-engineering/op-sqlite';
import {DATABASE_FILE} from '../../core/storage/folders';
import type {SqlDriver, SqlRow} from '../../core/storage/sql';
import {ROOT} from './folder';

export const openDatabase = async (): Promise<SqlDriver> => {
  const database = open({name: DATABASE_FILE, location: ROOT});
  return {
    execute: async (sql, params) =>
      (await database.execute(sql, params)).rows as SqlRow[],
    close: () => database.closeAsync(),
  };
};
