import {
  CURSOR_INVALID_CODE,
  type RecordReference,
  type RejectedOp,
  type SyncOp,
  type SyncRequest,
  type SyncResponse,
} from '@foilio/domain/sync/protocol';
import { toInstant } from '@foilio/domain/time/instant';
import { getApiErrorCode } from '../api/apiClient';
import type { Database, SqlExecutor } from '../database/Database';
import type { TableName } from '../database/TableName';
import type { Clock } from '../device/system.types';
import { applyPulledRecords } from './applyPulledRecords';
import { enqueueSnapshot } from './enqueueSnapshot';
import { applyRejection } from './failedOps';
import {
  deleteOps,
  hasSendableOps,
  incrementAttempts,
  listSendableOps,
  type QueuedOp,
} from './opQueue';
import { deletePendingReloads, listPendingReloads } from './pendingReloads';
import { readSyncState, writeSyncState, type SyncState } from './syncState';

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  createUuid(): string;
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
}

export interface ExchangeResult {
  changedTables: TableName[];
  isComplete: boolean;
}

/** What the device sent in one request. */
interface SentBatch {
  state: SyncState;
  ops: QueuedOp[];
  reloadRecords: RecordReference[];
}

function toSyncOp({ id, entity, entityId, op, payload, createdAt }: QueuedOp): SyncOp {
  return { id, entity, entityId, op, payload, createdAt };
}

async function settleSentOps(
  transaction: SqlExecutor,
  sentOps: QueuedOp[],
  rejectedOps: RejectedOp[],
): Promise<void> {
  const rejectionsById = new Map(rejectedOps.map(rejection => [rejection.id, rejection]));
  const acknowledgedOps = sentOps.filter(op => !rejectionsById.has(op.id));
  await deleteOps(transaction, acknowledgedOps);
  for (const op of sentOps) {
    const rejection = rejectionsById.get(op.id);
    if (rejection) await applyRejection(transaction, op, rejection);
  }
}

function applyResponse(
  { database, clock }: SyncDependencies,
  { state, ops, reloadRecords }: SentBatch,
  { rejectedOps, records, cursor, commitId, hasMore, serverTime }: SyncResponse,
): Promise<ExchangeResult> {
  const clockOffsetMs = Date.parse(serverTime) - clock.getNowMs();
  const lastSyncedAt = hasMore ? state.lastSyncedAt : serverTime;

  return database.runTransaction(async transaction => {
    await settleSentOps(transaction, ops, rejectedOps);
    await deletePendingReloads(transaction, reloadRecords);
    const changedTables: TableName[] = await applyPulledRecords(transaction, records, ops);
    if (ops.length > 0 || records.length > 0) changedTables.push('syncOp');
    await writeSyncState(transaction, { cursor, commitId, clockOffsetMs, lastSyncedAt });
    changedTables.push('syncState');
    return { changedTables, isComplete: !hasMore && !(await hasSendableOps(transaction)) };
  });
}

/** The server lost part of its history, so the device sends all it has and pulls from the start. */
function restartSync(
  { database, clock, createUuid }: SyncDependencies,
  state: SyncState,
): Promise<ExchangeResult> {
  const now = toInstant(clock.getNowMs() + state.clockOffsetMs);
  return database.runTransaction(async transaction => {
    await enqueueSnapshot(transaction, now, createUuid);
    await writeSyncState(transaction, { ...state, cursor: null, commitId: null });
    return { changedTables: ['syncOp'], isComplete: false };
  });
}

/** Sends one batch of ops, and applies the returned page and its cursor in one transaction. */
export async function exchangePage(dependencies: SyncDependencies): Promise<ExchangeResult> {
  const { database, sendRequest } = dependencies;
  const state = await readSyncState(database);
  const ops = await listSendableOps(database);
  const reloadRecords = await listPendingReloads(database);

  let response: SyncResponse;
  try {
    response = await sendRequest({
      cursor: state.cursor,
      commitId: state.commitId,
      skipsCreatedRecords: true,
      ops: ops.map(toSyncOp),
      reloadRecords,
    });
  } catch (error) {
    if (getApiErrorCode(error) === CURSOR_INVALID_CODE) return restartSync(dependencies, state);
    if (ops.length > 0) {
      await database.runTransaction(transaction => incrementAttempts(transaction, ops));
    }
    throw error;
  }
  return applyResponse(dependencies, { state, ops, reloadRecords }, response);
}
