import type { EntityName, Payload } from '@foilio/domain/entities/entities';
import {
  MAX_OPS_PER_REQUEST,
  MAX_SYNC_BODY_BYTES,
  type SyncOp,
} from '@foilio/domain/sync/protocol';
import type { SqlExecutor } from '../database/Database';
import { insertRows } from '../database/insertRows';
import type { SqlValue } from '../device/storage.types';

/** An upper bound for the JSON around one op's payload. */
const OP_ENVELOPE_BYTES = 220;
/** Leaves room for the rest of the request. */
const MAX_BATCH_BYTES = MAX_SYNC_BODY_BYTES - 256 * 1024;

/** The error code of the local copy of a record that was deleted on another device. */
export const RECORD_DELETED_CODE = 'record_deleted';

export interface NewOp extends SyncOp {
  isCreate: boolean;
  errorCode?: string;
}

export interface QueuedOp extends SyncOp {
  sequence: number;
  isCreate: 0 | 1;
  errorCode: string | null;
  errorMessage: string | null;
}

export function enqueueOps(transaction: SqlExecutor, ops: NewOp[]): Promise<void> {
  return insertRows(
    transaction,
    'syncOp',
    ['id', 'entity', 'entityId', 'op', 'payload', 'createdAt', 'isCreate', 'errorCode'],
    ops.map(op => [
      op.id,
      op.entity,
      op.entityId,
      op.op,
      JSON.stringify(op.payload),
      op.createdAt,
      Number(op.isCreate),
      op.errorCode ?? null,
    ]),
  );
}

/** `source` is the `syncOp` table with optional conditions, or a subquery with its columns. */
export async function selectOps(
  database: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<QueuedOp[]> {
  const rows = await database.query<Omit<QueuedOp, 'payload'> & { payload: string }>(
    `SELECT sequence, id, entity, entityId, op, payload, createdAt, isCreate, errorCode, errorMessage
     FROM ${source} ORDER BY sequence`,
    parameters,
  );
  return rows.map(row => ({ ...row, payload: JSON.parse(row.payload) as Payload }));
}

/** The next batch to send. Ops on a record whose create failed wait with it. */
export function listSendableOps(database: SqlExecutor): Promise<QueuedOp[]> {
  return selectOps(
    database,
    `(SELECT *, sum(length(CAST(payload AS BLOB)) + ?) OVER (ORDER BY sequence) AS batchBytes FROM (
        SELECT * FROM syncOp AS candidate WHERE errorCode IS NULL AND NOT EXISTS (
          SELECT 1 FROM syncOp WHERE entityId = candidate.entityId AND entity = candidate.entity
            AND isCreate AND errorCode IS NOT NULL
        ) ORDER BY sequence LIMIT ?
      )) WHERE batchBytes <= ?`,
    [OP_ENVELOPE_BYTES, MAX_OPS_PER_REQUEST, MAX_BATCH_BYTES],
  );
}

export async function deleteRecordOps(
  transaction: SqlExecutor,
  entity: EntityName,
  entityId: string,
): Promise<void> {
  await transaction.query('DELETE FROM syncOp WHERE entityId = ? AND entity = ?', [
    entityId,
    entity,
  ]);
}

export async function deleteOps(transaction: SqlExecutor, ops: QueuedOp[]): Promise<void> {
  if (ops.length === 0) return;
  await transaction.query('DELETE FROM syncOp WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ops.map(op => op.sequence)),
  ]);
}

export async function countFailedAttempt(transaction: SqlExecutor, ops: QueuedOp[]): Promise<void> {
  await transaction.query(
    'UPDATE syncOp SET attempts = attempts + 1 WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ops.map(op => op.sequence))],
  );
}

/** An edit corrects the record's failed ops with its new values and queues them again. */
export async function correctFailedOps(
  transaction: SqlExecutor,
  entity: EntityName,
  entityId: string,
  correctedFields: Payload,
): Promise<void> {
  const failedOps = await selectOps(
    transaction,
    'syncOp WHERE entityId = ? AND entity = ? AND errorCode IS NOT NULL',
    [entityId, entity],
  );
  for (const { sequence, payload } of failedOps) {
    const entries = Object.entries(payload).map(([field, value]) => [
      field,
      field in correctedFields ? correctedFields[field] : value,
    ]);
    await transaction.query(
      'UPDATE syncOp SET payload = ?, errorCode = NULL, errorMessage = NULL WHERE sequence = ?',
      [JSON.stringify(Object.fromEntries(entries)), sequence],
    );
  }
}
