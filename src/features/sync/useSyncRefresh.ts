import { useState } from 'react';
import { useSyncStore } from '../../stores/sync.store';

/** Props for pull to refresh, on a list or a `RefreshControl`. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const syncNow = useSyncStore(state => state.syncNow);
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
