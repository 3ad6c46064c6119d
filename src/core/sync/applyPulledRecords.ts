import { ENTITY_NAMES, type EntityName, type Payload } from '@foilio/domain/entities/entities';
import { applyOpPayload } from '@foilio/domain/sync/opPayload';
import { getRecordKey, type SyncRecord } from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../database/Database';
import { findRecord } from '../database/readRecords';
import { deleteRows, upsertRows } from '../database/writeRows';
import {
  deleteRecordOps,
  enqueueOps,
  RECORD_DELETED_CODE,
  selectOps,
  type QueuedOp,
} from './opQueue';

/** A device cannot create these as new records, so it keeps no copy of them. */
const UNRESTORABLE_ENTITIES: EntityName[] = ['bookingRequest', 'supplyAdjustment'];

function groupOpsByRecord(ops: QueuedOp[]): Map<string, QueuedOp[]> {
  const opsByKey = new Map<string, QueuedOp[]>();
  for (const op of ops) {
    const key = getRecordKey(op.entity, op.entityId);
    opsByKey.set(key, [...(opsByKey.get(key) ?? []), op]);
  }
  return opsByKey;
}

function applyUnsentOps(
  { entity, id, payload, updatedAt }: SyncRecord,
  unsentOps: QueuedOp[],
): Payload {
  let fields = payload;
  let latestUpdatedAt = updatedAt;
  for (const op of unsentOps) {
    fields = applyOpPayload(entity, fields, op.payload);
    if (op.createdAt > latestUpdatedAt) latestUpdatedAt = op.createdAt;
  }
  return { ...fields, id, updatedAt: latestUpdatedAt };
}

/** Replaces the ops that a delete overrode with one failed op that holds the local copy. */
async function keepOverriddenCopy(transaction: SqlExecutor, overriddenOp: QueuedOp): Promise<void> {
  const { entity, entityId } = overriddenOp;
  const localRecord = await findRecord(transaction, entity, entityId);
  if (!localRecord) return;
  await deleteRecordOps(transaction, entity, entityId);
  if (UNRESTORABLE_ENTITIES.includes(entity)) return;
  const { id, updatedAt, ...payload } = localRecord;
  await enqueueOps(transaction, [
    { ...overriddenOp, payload, isCreate: false, errorCode: RECORD_DELETED_CODE },
  ]);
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
  const unsentOpsByKey = groupOpsByRecord(
    await selectOps(transaction, 'syncOp WHERE entityId IN (SELECT value FROM json_each(?))', [
      JSON.stringify(records.map(record => record.id)),
    ]),
  );
  const sentOpsByKey = groupOpsByRecord(sentOps);
  const changedEntities = ENTITY_NAMES.filter(entity =>
    records.some(record => record.entity === entity),
  );

  for (const entity of changedEntities) {
    const liveRecords: Payload[] = [];
    const deletedIds: string[] = [];
    for (const record of records.filter(candidate => candidate.entity === entity)) {
      const key = getRecordKey(entity, record.id);
      const unsentOps = unsentOpsByKey.get(key) ?? [];
      if (record.deleted) {
        const overriddenOp = unsentOps[0] ?? sentOpsByKey.get(key)?.[0];
        if (overriddenOp) await keepOverriddenCopy(transaction, overriddenOp);
        deletedIds.push(record.id);
      } else if (!unsentOps.some(({ op }) => op === 'delete')) {
        liveRecords.push(applyUnsentOps(record, unsentOps));
      }
    }
    await upsertRows(transaction, entity, liveRecords);
    await deleteRows(transaction, entity, deletedIds);
  }
  return changedEntities;
}
