import {Mutex} from 'async-mutex';
import {AppError, messageOf, storageFull} from '../errors';
import type {SqlDriver, SqlRow, SqlValue} from './sql';

/** Runs one statement, and resolves to its rows. */
export type Query = <Row = SqlRow>(
  sql: string,
  params?: SqlValue[],
) => Promise<Row[]>;

type Job<Result> = (query: Query) => Promise<Result>;

export const unreadableDatabase = (cause: string): AppError =>
  new AppError(
    'database_unreadable',
    `The project database cannot be read (${cause}). It and the images were left as they are.`,
  );

/** SQLite's messages for a damaged file. A mistake in a statement gives none of them. */
const DAMAGE =
  /image is malformed|malformed database|not a database|file format|readonly/;

/** One connection, lent to one job at a time: no read sees uncommitted work. */
export class Database {
  /** Makes every failure count as damage, since a damaged schema can cause any error. */
  hasDamagedSchema = false;
  private readonly turn = new Mutex();
  private inTransaction = false;

  constructor(private readonly driver: SqlDriver) {}

  /** Runs a job outside any transaction. */
  run<Result>(job: Job<Result>): Promise<Result> {
    return this.turn.runExclusive(async () => {
      await this.rollBack();
      return job(this.query);
    });
  }

  /** Runs a job as one transaction, and resolves once that is on disk. */
  transact<Result>(job: Job<Result>): Promise<Result> {
    return this.run(async query => {
      this.inTransaction = true;
      try {
        await query('BEGIN IMMEDIATE');
        const result = await job(query);
        await query('COMMIT');
        this.inTransaction = false;
        return result;
      } catch (error) {
        // Report the job's error. If the rollback fails too, the next job repeats it.
        await this.rollBack().catch(() => {});
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.turn.runExclusive(() => this.driver.close());
  }

  private readonly query: Query = async <Row>(
    sql: string,
    params?: SqlValue[],
  ) => {
    try {
      return (await this.driver.execute(sql, params)) as Row[];
    } catch (error) {
      throw this.explain(error);
    }
  };

  // Drivers agree on SQLite's messages, but not on how they pass on its codes.
  private explain(error: unknown): unknown {
    const message = messageOf(error);
    if (/database or disk is full/.test(message)) {
      return storageFull();
    }
    return this.hasDamagedSchema || DAMAGE.test(message)
      ? unreadableDatabase(message)
      : error;
  }

  private async rollBack(): Promise<void> {
    if (!this.inTransaction) {
      return;
    }
    try {
      await this.query('ROLLBACK');
    } catch (error) {
      // After some errors, a full disk among them, SQLite has already done it.
      if (!/no transaction is active/.test(messageOf(error))) {
        throw error;
      }
    }
    this.inTransaction = false;
  }
}
