import { useLocalQuery } from '../../core/query/useLocalQuery';
import { readPendingRequests } from './bookingRequests.repository';

export function usePendingRequests() {
  return useLocalQuery({
    queryKey: ['pendingRequests'],
    tables: ['bookingRequest', 'appointment'],
    read: readPendingRequests,
  });
}
