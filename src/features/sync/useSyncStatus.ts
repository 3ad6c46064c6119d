import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useIsOnline } from '../../stores/connectivity.store';
import { useSyncStore } from '../../stores/sync.store';
import { getDisplayState, type SyncDisplayState } from './displayState';
import { readSyncSummary, type SyncSummary } from './syncSummary.repository';

export type SyncStatus = SyncSummary & { state: SyncDisplayState };

/** Undefined while it is being read. */
export function useSyncStatus(): SyncStatus | undefined {
  const isOnline = useIsOnline();
  const phase = useSyncStore(store => store.phase);
  const summary = useLocalQuery({
    queryKey: ['syncSummary'],
    tables: ['syncOp', 'syncState'],
    read: readSyncSummary,
  });
  return summary && { ...summary, state: getDisplayState(summary, phase, isOnline) };
}
