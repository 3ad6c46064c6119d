import { useLocalQuery } from '../../core/query/useLocalQuery';
import { CLIENT_LIST_TABLES, listRebookDueClients } from './clientList.repository';
import { useTodayRange } from './useTodayRange';

/** The first `limit` clients who are due back, and the count of all of them. */
export function useRebookDueClients(limit: number) {
  const todayRange = useTodayRange();
  return useLocalQuery({
    queryKey: ['rebookDueClients', todayRange, limit],
    tables: CLIENT_LIST_TABLES,
    read: database => listRebookDueClients(database, todayRange, limit),
    keepsPreviousData: true,
  });
}
