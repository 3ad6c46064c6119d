import type { EntityName, Payload } from '@foilio/domain/entities/entities';
import type { SqlExecutor } from './Database';
import { insertRows, ROWS_PER_STATEMENT } from './insertRows';
import { encodeColumn, listStoredColumns } from './rowCodec';

// These functions enqueue no ops. Features write through RecordWriter.

export async function upsertRows(
  transaction: SqlExecutor,
  entity: EntityName,
  records: Payload[],
): Promise<void> {
  const columns = listStoredColumns(entity);
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `"${column}" = excluded."${column}"`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
  // Encoding a whole synced page at once would block the JavaScript thread for more than a frame.
  for (let index = 0; index < records.length; index += ROWS_PER_STATEMENT) {
    const rows = records
      .slice(index, index + ROWS_PER_STATEMENT)
      .map(record => columns.map(column => encodeColumn(record, column)));
    await insertRows(transaction, entity, columns, rows, conflictClause);
  }
}

/** Leaves a tombstone for each id, so that a derived id is not used again. */
export async function deleteRows(
  transaction: SqlExecutor,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.query(`DELETE FROM ${entity} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(ids),
  ]);
  await insertRows(
    transaction,
    'tombstone',
    ['entity', 'id'],
    ids.map(id => [entity, id]),
    'ON CONFLICT DO NOTHING',
  );
}
