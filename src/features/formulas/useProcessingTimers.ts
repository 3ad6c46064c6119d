import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useNow } from '../../core/session/useNow';
import { isTimerExpired, listTimers, type ProcessingTimer } from './processingTimers';

/** The timers that run, and those that finished recently. */
export function useProcessingTimers(): ProcessingTimer[] {
  const now = useNow();
  const timers = useLocalQuery({
    queryKey: ['processingTimers'],
    tables: ['localValue', 'client'],
    read: listTimers,
  });
  return timers?.filter(timer => !isTimerExpired(timer, now)) ?? [];
}
