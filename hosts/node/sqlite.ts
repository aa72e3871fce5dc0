import Sqlite from 'better-sqlite3';
import type {SqlDriver, SqlRow} from '../../core/storage/sql';

/** `file` may be ':memory:'. */
export const openSqlite = async (file: string): Promise<SqlDriver> => {
  const connection = new Sqlite(file);
  return {
    execute: async (sql, params = []) => {
      const statement = connection.prepare(sql);
      if (statement.reader) {
        return statement.all(...params) as SqlRow[];
      }
      statement.run(...params);
      return [];
    },
    close: async () => {
      connection.close();
    },
  };
};
