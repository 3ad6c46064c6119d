import type { SqlValue } from '../device/storage.types';
import type { SqlExecutor } from './Database';

// Each statement is one call into native code. SQLite allows 32,766 parameters in a statement.
export const ROWS_PER_STATEMENT = 500;

/** `rows` hold their values in the order of `columns`. */
export async function insertRows(
  transaction: SqlExecutor,
  table: string,
  columns: string[],
  rows: SqlValue[][],
  conflictClause = '',
): Promise<void> {
  const columnList = columns.map(column => `"${column}"`).join();
  const rowPlaceholder = `(${columns.map(() => '?').join()})`;
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(index, index + ROWS_PER_STATEMENT);
    const placeholders = chunk.map(() => rowPlaceholder).join();
    await transaction.query(
      `INSERT INTO ${table} (${columnList}) VALUES ${placeholders} ${conflictClause}`,
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}
