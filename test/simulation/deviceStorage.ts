import BetterSqlite, { type Statement } from 'better-sqlite3';
import type { SqlRow, SqlValue } from '../../src/core/device/storage.types';

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/**
 * An in-memory SQLite database that histories reuse. Migrating and preparing statements again
 * would take most of a history's time.
 */
export function createDeviceStorage() {
  const database = new BetterSqlite(':memory:');
  const statementsBySql = new Map<string, Statement>();

  function execute(sql: string, parameters: readonly SqlValue[] = []): SqlRow[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    if (statement.reader) return statement.all(parameters) as SqlRow[];
    statement.run(parameters);
    return [];
  }

  /** What SQLite does after its process died. */
  function abortTransaction(): void {
    if (database.inTransaction) execute('ROLLBACK');
  }

  /** In order of creation, because triggers fill later tables from earlier ones. */
  function clear(): void {
    abortTransaction();
    const tables = execute("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY rowid");
    for (const { name } of tables) execute(`DELETE FROM ${name}`);
  }
  return { execute, abortTransaction, clear };
}
