import type { Payload } from '@foilio/domain/entities/entities';
import { correctOpPayload, isSameValue } from '@foilio/domain/sync/opPayload';
import type { RecordReference, RejectedOp } from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../database/Database';
import { findRecord } from '../database/readRecords';
import { selectOps, type QueuedOp } from './opQueue';

const FAILED_OPS_OF_RECORD = 'syncOp WHERE entityId = ? AND entity = ? AND errorCode IS NOT NULL';

export function listFailedOps(
  database: SqlExecutor,
  { entity, id }: RecordReference,
): Promise<QueuedOp[]> {
  return selectOps(database, FAILED_OPS_OF_RECORD, [id, entity]);
}

export async function deleteFailedOps(
  transaction: SqlExecutor,
  { entity, id }: RecordReference,
): Promise<void> {
  await transaction.query(`DELETE FROM ${FAILED_OPS_OF_RECORD}`, [id, entity]);
}

/** The op's payload with the values that its record has now. */
async function readCorrectedPayload(transaction: SqlExecutor, op: QueuedOp): Promise<Payload> {
  const record = await findRecord(transaction, op.entity, op.entityId);
  return record ? correctOpPayload(op.payload, record) : op.payload;
}

async function requeueOp(transaction: SqlExecutor, op: QueuedOp, payload: Payload): Promise<void> {
  await transaction.query(
    'UPDATE syncOp SET payload = ?, errorCode = NULL, errorMessage = NULL WHERE sequence = ?',
    [JSON.stringify(payload), op.sequence],
  );
}

/** Queues the record's failed ops again, with its current values. */
export async function requeueFailedOps(
  transaction: SqlExecutor,
  reference: RecordReference,
): Promise<void> {
  for (const op of await listFailedOps(transaction, reference)) {
    await requeueOp(transaction, op, await readCorrectedPayload(transaction, op));
  }
}

/** Marks `op` as failed, unless a later edit has already changed one of its values. */
export async function applyRejection(
  transaction: SqlExecutor,
  op: QueuedOp,
  { code, message }: RejectedOp,
): Promise<void> {
  // An op that was rejected only for its record's create stays queued behind that create.
  if (code === 'create_rejected') return;

  const correctedPayload = await readCorrectedPayload(transaction, op);
  if (!isSameValue(correctedPayload, op.payload)) {
    await requeueOp(transaction, op, correctedPayload);
    return;
  }
  await transaction.query('UPDATE syncOp SET errorCode = ?, errorMessage = ? WHERE sequence = ?', [
    code,
    message,
    op.sequence,
  ]);
}
