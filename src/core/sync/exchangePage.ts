import {
  MAX_OPS_PER_REQUEST,
  type RecordReference,
  type RejectedOp,
  type SyncRequest,
  type SyncResponse,
} from '@foilio/domain/sync/protocol';
import type { Database, SqlExecutor } from '../database/Database';
import type { TableName } from '../database/TableName';
import type { Clock } from '../device/system.types';
import { applyPulledRecords } from './applyPulledRecords';
import { countFailedAttempt, deleteOps, listSendableOps, type QueuedOp } from './opQueue';
import { readSyncState, writeSyncState } from './syncState';

export interface SyncDependencies {
  database: Database;
  clock: Clock;
  sendRequest(request: SyncRequest): Promise<SyncResponse>;
}

export interface ExchangeResult {
  changedTables: TableName[];
  isComplete: boolean;
}

async function settleSentOps(
  transaction: SqlExecutor,
  sentOps: QueuedOp[],
  rejectedOps: RejectedOp[],
): Promise<void> {
  const rejectionsById = new Map(rejectedOps.map(rejection => [rejection.id, rejection]));
  await deleteOps(
    transaction,
    sentOps.filter(op => !rejectionsById.has(op.id)),
  );
  for (const op of sentOps) {
    const rejection = rejectionsById.get(op.id);
    // An op that was rejected only for its record's create stays queued behind that create.
    if (!rejection || rejection.code === 'create_rejected') continue;
    await transaction.query(
      'UPDATE syncOp SET errorCode = ?, errorMessage = ? WHERE sequence = ?',
      [rejection.code, rejection.message, op.sequence],
    );
  }
}

/** Sends one batch of ops, and applies the returned page and its cursor in one transaction. */
export async function exchangePage({
  database,
  clock,
  sendRequest,
}: SyncDependencies): Promise<ExchangeResult> {
  const state = await readSyncState(database);
  const sentOps = await listSendableOps(database);
  const reloadRecords = await database.query<RecordReference>(
    'SELECT entity, id FROM pendingReload LIMIT ?',
    [MAX_OPS_PER_REQUEST],
  );

  const ops = sentOps.map(({ id, entity, entityId, op, payload, createdAt }) => ({
    id,
    entity,
    entityId,
    op,
    payload,
    createdAt,
  }));
  const response = await sendRequest({ cursor: state.cursor, ops, reloadRecords }).catch(
    async error => {
      if (sentOps.length > 0)
        await database.runTransaction(transaction => countFailedAttempt(transaction, sentOps));
      throw error;
    },
  );
  const clockOffsetMs = Date.parse(response.serverTime) - clock.getNowMs();

  return database.runTransaction(async transaction => {
    await settleSentOps(transaction, sentOps, response.rejectedOps);
    for (const { entity, id } of reloadRecords) {
      await transaction.query('DELETE FROM pendingReload WHERE entity = ? AND id = ?', [
        entity,
        id,
      ]);
    }
    const changedTables: TableName[] = await applyPulledRecords(
      transaction,
      response.records,
      sentOps,
    );
    if (sentOps.length > 0 || changedTables.length > 0) changedTables.push('syncOp');

    const lastSyncedAt = response.hasMore ? state.lastSyncedAt : response.serverTime;
    await writeSyncState(transaction, { cursor: response.cursor, clockOffsetMs, lastSyncedAt });

    const hasQueuedOps =
      sentOps.length > 0 &&
      (await transaction.query('SELECT 1 FROM syncOp WHERE errorCode IS NULL LIMIT 1')).length > 0;
    return { changedTables, isComplete: !response.hasMore && !hasQueuedOps };
  });
}
