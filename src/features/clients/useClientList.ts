import { usePagedQuery } from '../../core/query/usePagedQuery';
import { CLIENT_LIST_TABLES, listClients, type ClientListView } from './clientList.repository';
import { useTodayRange } from './useTodayRange';

export function useClientList(view: ClientListView, searchText: string) {
  const query = { view, searchText, todayRange: useTodayRange() };
  return usePagedQuery({
    queryKey: ['clientList', query],
    tables: CLIENT_LIST_TABLES,
    readPage: (database, page) => listClients(database, query, page),
  });
}
