import type { SqlExecutor } from '../database/Database';
import { readLocalValue, writeLocalValue } from '../database/localValues';

const SYNC_STATE_KEY = 'syncState';

export interface SyncState {
  cursor: number | null;
  /** Sent with `cursor`, so that the server can detect that it was restored from a backup. */
  commitId: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** When the device last pulled the final page. Null until the first sync completes. */
  lastSyncedAt: string | null;
}

export async function readSyncState(database: SqlExecutor): Promise<SyncState> {
  const state = await readLocalValue<SyncState>(database, SYNC_STATE_KEY);
  return state ?? { cursor: null, commitId: null, clockOffsetMs: 0, lastSyncedAt: null };
}

export function writeSyncState(transaction: SqlExecutor, state: SyncState): Promise<void> {
  return writeLocalValue(transaction, SYNC_STATE_KEY, state);
}
