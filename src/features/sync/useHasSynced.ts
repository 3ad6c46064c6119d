import { useLocalQuery } from '../../core/query/useLocalQuery';
import { readSyncState } from '../../core/sync/syncState';

/** False until this device has pulled the whole account once. Undefined while it is being read. */
export function useHasSynced(): boolean | undefined {
  return useLocalQuery({
    queryKey: ['hasSynced'],
    tables: ['syncState'],
    read: async database => (await readSyncState(database)).lastSyncedAt !== null,
  });
}
