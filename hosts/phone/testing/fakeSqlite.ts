// op-sqlite over better-sqlite3, binding and wrapping errors after its
// OPBridge.cpp, OPUtils.cpp and OPSqlite.cpp. Its threads are not modelled.
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

/** Only what fits 32 bits is bound as an integer. */
const bound = value =>
  typeof value === 'number' && (value | 0) === value ? BigInt(value) : value;

export const open = ({name, location}) => {
  mkdirSync(location, {recursive: true});
  const connection = new Sqlite(path.join(location, name));
  // SQLite's own default, which op-sqlite keeps and better-sqlite3 does not.
  connection.pragma('foreign_keys = OFF');
  return {
    execute: async (sql, params = []) => {
      try {
        const statement = connection.prepare(sql);
        const values = params.map(bound);
        return statement.reader
          ? {rows: statement.all(values)}
          : {rows: [], rowsAffected: statement.run(values).changes};
      } catch ({message}) {
        throw new Error(`[op-sqlite] statement execution error: ${message}`);
      }
    },
    closeAsync: async () => {
      connection.close();
    },
  };
};
