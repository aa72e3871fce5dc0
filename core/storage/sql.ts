export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/**
 * One connection to SQLite. A driver only runs statements and passes on
 * SQLite's own error messages: pragmas, transactions and all SQL are in core.
 */
export interface SqlDriver {
  /** Runs one statement. Resolves to its rows, a PRAGMA's included. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
