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

type OpRow = Omit<QueuedOp, 'payload'> & { payload: string };

const OP_COLUMNS =
  'sequence, id, entity, entityId, op, payload, createdAt, isCreate, errorCode, errorMessage';

function parseOpRow(row: OpRow): QueuedOp {
  return { ...row, payload: JSON.parse(row.payload) as Payload };
}

/** `source` is the `syncOp` table with optional conditions. */
export async function selectOps(
  database: SqlExecutor,
  source: string,
  parameters: SqlValue[] = [],
): Promise<QueuedOp[]> {
  const sql = `SELECT ${OP_COLUMNS} FROM ${source} ORDER BY sequence`;
  return (await database.query<OpRow>(sql, parameters)).map(parseOpRow);
}

/** The next batch to send, within the limits of one request. */
export async function listSendableOps(database: SqlExecutor): Promise<QueuedOp[]> {
  const rows = await database.query<OpRow & { payloadBytes: number }>(
    `SELECT ${OP_COLUMNS}, length(CAST(payload AS BLOB)) AS payloadBytes
     FROM ${SENDABLE_OPS} ORDER BY sequence LIMIT ?`,
    [MAX_OPS_PER_REQUEST],
  );
  const ops: QueuedOp[] = [];
  let batchBytes = 0;
  for (const row of rows) {
    batchBytes += row.payloadBytes + OP_ENVELOPE_BYTES;
    if (batchBytes > MAX_BATCH_BYTES) break;
    ops.push(parseOpRow(row));
  }
  return ops;
}

export async function hasSendableOps(database: SqlExecutor): Promise<boolean> {
  return (await database.query(`SELECT 1 FROM ${SENDABLE_OPS} LIMIT 1`)).length > 0;
}

export async function deleteRecordOps(
  transaction: SqlExecutor,
  entity: EntityName,
  entityIds: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM syncOp WHERE entityId IN (SELECT value FROM json_each(?)) AND entity = ?',
    [JSON.stringify(entityIds), entity],
  );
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
