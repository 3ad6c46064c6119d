import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useNow } from '../../core/session/useNow';
import {
  APPOINTMENT_TABLES,
  listUpcomingOverlaps,
  type OverlappingPair,
} from './appointments.repository';

/** Overlaps arise only when two devices book the same time before they sync. */
export function useUpcomingOverlaps(): OverlappingPair[] | undefined {
  const now = useNow();
  return useLocalQuery({
    queryKey: ['upcomingOverlaps', now],
    tables: APPOINTMENT_TABLES,
    read: database => listUpcomingOverlaps(database, now),
    keepsPreviousData: true,
  });
}
