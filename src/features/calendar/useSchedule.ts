import type { DateRange } from '@foilio/domain/time/localDate';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import { APPOINTMENT_TABLES } from '../appointments/appointments.repository';
import { loadSchedule, type Schedule } from './calendar.repository';

export function useSchedule(dateRange: DateRange): Schedule | undefined {
  const { timeZone } = useStylist();
  return useLocalQuery({
    queryKey: ['schedule', dateRange, timeZone],
    tables: [...APPOINTMENT_TABLES, 'timeOff'],
    read: database => loadSchedule(database, dateRange, timeZone),
  });
}
