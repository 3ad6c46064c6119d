import type { Instant } from '@foilio/domain/time/instant';
import type { SqlExecutor } from '../../core/database/Database';
import { RECORD_DELETED_CODE } from '../../core/sync/opQueue';
import { readSyncState } from '../../core/sync/syncState';

/** One row for each record with a failed op. The copy of a visit also stands for its payment. */
export const FAILED_RECORDS_SQL = `
  SELECT entity, entityId AS id, max(sequence) AS sequence FROM syncOp AS failedOp
  WHERE errorCode IS NOT NULL AND NOT (entity = 'payment' AND EXISTS (
    SELECT 1 FROM syncOp
    WHERE entityId = failedOp.payload ->> 'visitId' AND errorCode = '${RECORD_DELETED_CODE}'
  )) GROUP BY entityId, entity`;

export interface SyncSummary {
  lastSyncedAt: Instant | null;
  /** Records with queued ops and no failed op. */
  pendingCount: number;
  failedCount: number;
}

export async function countFailedRecords(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ recordCount: number }>(
    `SELECT count(*) AS recordCount FROM (${FAILED_RECORDS_SQL})`,
  );
  return row?.recordCount ?? 0;
}

async function countPendingRecords(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ recordCount: number }>(
    `SELECT count(DISTINCT entityId) AS recordCount FROM syncOp
     WHERE entityId NOT IN (SELECT entityId FROM syncOp WHERE errorCode IS NOT NULL)`,
  );
  return row?.recordCount ?? 0;
}

export async function readSyncSummary(database: SqlExecutor): Promise<SyncSummary> {
  return {
    lastSyncedAt: (await readSyncState(database)).lastSyncedAt,
    pendingCount: await countPendingRecords(database),
    failedCount: await countFailedRecords(database),
  };
}
