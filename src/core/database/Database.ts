import { Mutex } from 'async-mutex';
import type { SqliteConnection, SqlRow, SqlValue } from '../device/storage.types';

/** The database, or an open transaction on it. */
export interface SqlExecutor {
  query<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Inside `callback`, use only its `transaction`. A call on the database itself deadlocks. */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** One mutex serializes all access, because a connection has only one transaction at a time. */
export function createDatabase(connection: SqliteConnection): Database {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.execute(sql, parameters) as Promise<Row[]>,
  };

  return {
    query: (sql, parameters) => mutex.runExclusive(() => executor.query(sql, parameters)),

    runTransaction: callback =>
      mutex.runExclusive(async () => {
        await executor.query('BEGIN IMMEDIATE');
        try {
          const result = await callback(executor);
          await executor.query('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and ROLLBACK fails.
          await executor.query('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),

    close: () => mutex.runExclusive(() => connection.close()),
  };
}

export function isDiskFullError(error: Error): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i.test(error.message);
}
