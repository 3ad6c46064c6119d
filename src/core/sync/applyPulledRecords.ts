import { ENTITY_NAMES, type EntityName, type Payload } from '@foilio/domain/entities/entities';
import { applyOpPayload } from '@foilio/domain/sync/opPayload';
import type { SyncRecord } from '@foilio/domain/sync/protocol';
import { refreshClientActivity } from '../database/clientActivity';
import type { SqlExecutor } from '../database/Database';
import { deleteRows, upsertRows } from '../database/writeRows';
import { selectOps, type QueuedOp } from './opQueue';
import { keepOverriddenCopies } from './overriddenCopies';

function groupOpsByRecordId(ops: QueuedOp[]): Map<string, QueuedOp[]> {
  const opsByRecordId = new Map<string, QueuedOp[]>();
  for (const op of ops) {
    opsByRecordId.set(op.entityId, [...(opsByRecordId.get(op.entityId) ?? []), op]);
  }
  return opsByRecordId;
}

/** Returns null when one of `unsentOps` deletes the record. */
function applyUnsentOps(record: SyncRecord, unsentOps: QueuedOp[] = []): Payload | null {
  let { payload: fields, updatedAt } = record;
  for (const op of unsentOps) {
    if (op.op === 'delete') return null;
    fields = applyOpPayload(record.entity, fields, op.payload);
    if (op.createdAt > updatedAt) updatedAt = op.createdAt;
  }
  return { ...fields, id: record.id, updatedAt };
}

/**
 * Stores the server's records with the device's unsent and failed ops on top. `sentOps` are the
 * ops of the request that returned `records`. Returns the entities that changed.
 */
export async function applyPulledRecords(
  transaction: SqlExecutor,
  records: SyncRecord[],
  sentOps: QueuedOp[],
): Promise<EntityName[]> {
  if (records.length === 0) return [];
  const unsentOps = await selectOps(
    transaction,
    'syncOp WHERE entityId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(records.map(record => record.id))],
  );
  const deletedRecords = records.filter(record => record.deleted);
  await keepOverriddenCopies(transaction, deletedRecords, [...sentOps, ...unsentOps]);

  // This order puts a parent before its children, and skips entities of a newer server.
  const pulledEntities = new Set(records.map(record => record.entity));
  const changedEntities = ENTITY_NAMES.filter(entity => pulledEntities.has(entity));
  for (const entity of changedEntities) {
    const opsByRecordId = groupOpsByRecordId(unsentOps.filter(op => op.entity === entity));
    const liveRecords = records
      .filter(record => record.entity === entity && !record.deleted)
      .map(record => applyUnsentOps(record, opsByRecordId.get(record.id)))
      .filter(fields => fields !== null);
    const deletedIds = deletedRecords
      .filter(record => record.entity === entity)
      .map(record => record.id);
    await upsertRows(transaction, entity, liveRecords);
    await deleteRows(transaction, entity, deletedIds);
  }
  await refreshClientActivity(transaction);
  return changedEntities;
}
