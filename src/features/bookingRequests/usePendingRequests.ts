import type { SqlExecutor } from '../../core/database/Database';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { countPendingRequests, listRequests } from './bookingRequests.repository';

const PREVIEW_COUNT = 3;

async function readPendingRequests(database: SqlExecutor) {
  return {
    newest: await listRequests(database, 'pending', { limit: PREVIEW_COUNT, offset: 0 }),
    totalCount: await countPendingRequests(database),
  };
}

export function usePendingRequests() {
  return useLocalQuery({
    queryKey: ['pendingRequests'],
    tables: ['bookingRequest', 'appointment'],
    read: readPendingRequests,
  });
}
