import { listDates, type DateRange } from '@foilio/domain/time/localDate';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import { useUpcomingOverlaps } from '../appointments/useUpcomingOverlaps';
import { listDaySummaries, type DaySummary } from './calendar.repository';

export type CalendarDay = DaySummary & { hasOverlap: boolean };

/** Returns every date at once, so that a grid never waits for its markers. */
export function useCalendarDays(dateRange: DateRange): CalendarDay[] {
  const { timeZone } = useStylist();
  const summaries = useLocalQuery({
    queryKey: ['daySummaries', dateRange, timeZone],
    tables: ['appointment', 'timeOff'],
    read: database => listDaySummaries(database, dateRange, timeZone),
  });
  const overlapDates = useUpcomingOverlaps()?.map(([, later]) =>
    toLocalDate(later.start, timeZone),
  );
  return listDates(dateRange).map((date, index) => ({
    date,
    appointmentCount: 0,
    hasTimeOff: false,
    ...summaries?.[index],
    hasOverlap: overlapDates?.includes(date) ?? false,
  }));
}
