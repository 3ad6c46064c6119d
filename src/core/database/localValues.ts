import type { SqlExecutor } from './Database';

// JSON values that belong to one account on one device, and never sync.

export async function readLocalValue<Value>(
  database: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const [row] = await database.query<{ value: string }>(
    'SELECT value FROM localValue WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeLocalValue(
  transaction: SqlExecutor,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.query('REPLACE INTO localValue (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
