import {open} from '@op-engineering/op-sqlite';
import type {SqlDriver, SqlRow} from '../../core/storage/sql';
import {ROOT} from './folder';

export const openDatabase = async (): Promise<SqlDriver> => {
  const database = open({name: 'inspections.db', location: ROOT});
  return {
    execute: async (sql, params) =>
      (await database.execute(sql, params)).rows as SqlRow[],
    close: () => database.closeAsync(),
  };
};
