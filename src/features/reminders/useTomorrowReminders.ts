import { addDays } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useToday } from '../../core/session/useNow';
import { useStylist } from '../../core/session/useStylist';
import { APPOINTMENT_TABLES } from '../appointments/appointments.repository';
import { listReminders, type Reminder } from './reminders.repository';

export function useTomorrowReminders(): Reminder[] | undefined {
  const tomorrow = addDays(useToday(), 1);
  const range = toInstantRange({ firstDate: tomorrow, lastDate: tomorrow }, useStylist().timeZone);
  return useLocalQuery({
    queryKey: ['reminders', range],
    tables: [...APPOINTMENT_TABLES, 'localValue'],
    read: database => listReminders(database, range),
  });
}
