import type { EntityFields, EntityName } from '@foilio/domain/entities/entities';
import { getRecordKey, type RecordReference } from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../database/Database';
import { findDerivedRecord } from '../database/findDerivedRecord';
import { findRecord } from '../database/readRecords';
import {
  deleteRecordOps,
  enqueueOps,
  RECORD_DELETED_CODE,
  selectOps,
  type QueuedOp,
} from './opQueue';

const COPIES = `syncOp WHERE errorCode = '${RECORD_DELETED_CODE}'`;

/** A device cannot create these as new records, so it keeps no copy of them. */
const UNRESTORABLE_ENTITIES: EntityName[] = ['bookingRequest', 'supplyAdjustment'];

/** Replaces the record's ops with one failed op whose payload is the local record. */
async function keepCopy(
  transaction: SqlExecutor,
  { entity, id: entityId }: RecordReference,
  overriddenOp: QueuedOp,
): Promise<void> {
  const record = await findRecord(transaction, entity, entityId);
  if (!record) return;
  await deleteRecordOps(transaction, entity, [entityId]);
  if (UNRESTORABLE_ENTITIES.includes(entity)) return;
  const { id, updatedAt, ...payload } = record;
  await enqueueOps(transaction, [
    { ...overriddenOp, entity, entityId, payload, isCreate: false, errorCode: RECORD_DELETED_CODE },
  ]);
}

/** A visit and its payment are restored together, so an edit of either keeps both. */
async function findPairedRecord(
  transaction: SqlExecutor,
  { entity, entityId }: QueuedOp,
  deletedKeys: Set<string>,
): Promise<RecordReference | null> {
  if (entity === 'visit') {
    const { id } = await findDerivedRecord(transaction, 'payment', entityId);
    return { entity: 'payment', id };
  }
  if (entity !== 'payment') return null;
  const visitId = (await findRecord(transaction, 'payment', entityId))?.visitId;
  const isVisitDeleted = visitId && deletedKeys.has(getRecordKey('visit', visitId));
  return isVisitDeleted ? { entity: 'visit', id: visitId } : null;
}

/**
 * Keeps a copy of each of `deletedRecords` that one of `ops` edits, for "Restore as new". Call it
 * before their rows are deleted.
 */
export async function keepOverriddenCopies(
  transaction: SqlExecutor,
  deletedRecords: RecordReference[],
  ops: QueuedOp[],
): Promise<void> {
  if (deletedRecords.length === 0) return;
  const deletedKeys = new Set(deletedRecords.map(({ entity, id }) => getRecordKey(entity, id)));
  const overriddenOps = ops.filter(
    ({ op, entity, entityId }) =>
      op === 'upsert' && deletedKeys.has(getRecordKey(entity, entityId)),
  );
  for (const op of overriddenOps) {
    await keepCopy(transaction, { entity: op.entity, id: op.entityId }, op);
    const pairedRecord = await findPairedRecord(transaction, op, deletedKeys);
    if (pairedRecord) await keepCopy(transaction, pairedRecord, op);
  }
}

export async function findCopy<Name extends EntityName>(
  database: SqlExecutor,
  entity: Name,
  id: string,
): Promise<EntityFields<Name> | null> {
  const [op] = await selectOps(database, `${COPIES} AND entity = ? AND entityId = ?`, [entity, id]);
  return op ? (op.payload as EntityFields<Name>) : null;
}

export async function findPaymentCopy(
  database: SqlExecutor,
  visitId: string,
): Promise<{ id: string; fields: EntityFields<'payment'> } | null> {
  const source = `${COPIES} AND entity = 'payment' AND payload ->> 'visitId' = ?`;
  const [op] = await selectOps(database, source, [visitId]);
  return op ? { id: op.entityId, fields: op.payload as EntityFields<'payment'> } : null;
}

/** Makes every copy that refers to `previousId` refer to `nextId`. */
export async function replaceIdInCopies(
  transaction: SqlExecutor,
  previousId: string,
  nextId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE syncOp SET payload = replace(payload, ?, ?) WHERE errorCode = ?',
    [previousId, nextId, RECORD_DELETED_CODE],
  );
}
