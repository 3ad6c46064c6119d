import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useSession } from '../../core/session/useSession';
import { useIsOnline } from '../../stores/connectivity.store';
import { useSyncRefresh } from '../sync/useSyncRefresh';
import {
  listTopPosts,
  readPortfolioMetrics,
  refreshViewCounts,
} from './portfolioMetrics.repository';

const METRICS_TABLES = ['bookingRequest', 'appointment', 'localValue'] as const;

export function usePortfolioMetrics() {
  return useLocalQuery({
    queryKey: ['portfolioMetrics'],
    tables: METRICS_TABLES,
    read: readPortfolioMetrics,
  });
}

export function useTopPosts() {
  return useLocalQuery({
    queryKey: ['topPosts'],
    tables: [...METRICS_TABLES, 'post'],
    read: listTopPosts,
  });
}

/** Fetches view counts on focus and on reconnect. Returns props for pull to refresh. */
export function useMetricsRefresh() {
  const session = useSession();
  const isOnline = useIsOnline();
  const syncRefresh = useSyncRefresh();
  const fetchViewCounts = useCallback(() => {
    // After a failure the stored counts stay on screen.
    if (isOnline) refreshViewCounts(session).catch(console.warn);
  }, [session, isOnline]);
  useFocusEffect(fetchViewCounts);

  function onRefresh(): void {
    fetchViewCounts();
    syncRefresh.onRefresh();
  }
  return { refreshing: syncRefresh.refreshing, onRefresh };
}
