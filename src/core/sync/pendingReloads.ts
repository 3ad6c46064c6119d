import { MAX_OPS_PER_REQUEST, type RecordReference } from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../database/Database';

// Records whose local values were discarded. The next sync asks the server for them.

export async function addPendingReload(
  transaction: SqlExecutor,
  { entity, id }: RecordReference,
): Promise<void> {
  await transaction.query('REPLACE INTO pendingReload (entity, id) VALUES (?, ?)', [entity, id]);
}

export function listPendingReloads(database: SqlExecutor): Promise<RecordReference[]> {
  return database.query('SELECT entity, id FROM pendingReload LIMIT ?', [MAX_OPS_PER_REQUEST]);
}

export async function deletePendingReloads(
  transaction: SqlExecutor,
  references: RecordReference[],
): Promise<void> {
  for (const { entity, id } of references) {
    await transaction.query('DELETE FROM pendingReload WHERE entity = ? AND id = ?', [entity, id]);
  }
}
