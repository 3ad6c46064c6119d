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

/** Ops on a record whose create failed wait with it. */
const SENDABLE_OPS = `syncOp WHERE errorCode IS NULL
  AND entityId NOT IN (SELECT entityId FROM syncOp WHERE errorCode IS NOT NULL AND isCreate)`;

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

/** The next batch to send, within the limits of one request. */
export function listSendableOps(database: SqlExecutor): Promise<QueuedOp[]> {
  return selectOps(
    database,
    `(SELECT *, sum(length(CAST(payload AS BLOB)) + ?) OVER (ORDER BY sequence) AS batchBytes
      FROM (SELECT * FROM ${SENDABLE_OPS} ORDER BY sequence LIMIT ?)) WHERE batchBytes <= ?`,
    [OP_ENVELOPE_BYTES, MAX_OPS_PER_REQUEST, MAX_BATCH_BYTES],
  );
}

export async function hasSendableOps(database: SqlExecutor): Promise<boolean> {
  return (await database.query(`SELECT 1 FROM ${SENDABLE_OPS} LIMIT 1`)).length > 0;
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

export async function incrementAttempts(transaction: SqlExecutor, ops: QueuedOp[]): Promise<void> {
  await transaction.query(
    'UPDATE syncOp SET attempts = attempts + 1 WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ops.map(op => op.sequence))],
  );
}
