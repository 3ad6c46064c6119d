import { useMemo } from 'react';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useNow } from '../../core/session/useNow';
import { isTimerExpired, listTimers, type ProcessingTimer } from './processingTimers';

export function useStoredTimers(): ProcessingTimer[] | undefined {
  return useLocalQuery({
    queryKey: ['processingTimers'],
    tables: ['localValue', 'client'],
    read: listTimers,
  });
}

/** The timers to show: those that run, and those that finished recently. */
export function useProcessingTimers(): ProcessingTimer[] {
  const timers = useStoredTimers();
  const now = useNow();
  return useMemo(() => timers?.filter(timer => !isTimerExpired(timer, now)) ?? [], [timers, now]);
}
