import type { DateRange } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import { useLocalQuery } from '../../core/query/useLocalQuery';
import { useStylist } from '../../core/session/useStylist';
import {
  APPOINTMENT_TABLES,
  listAppointmentsInRange,
  type AppointmentWithClient,
} from './appointments.repository';

/** Includes cancelled and no-show appointments, and those that run into `dateRange` overnight. */
export function useAppointmentsOn(dateRange: DateRange): AppointmentWithClient[] | undefined {
  const range = toInstantRange(dateRange, useStylist().timeZone);
  return useLocalQuery({
    queryKey: ['appointments', range],
    tables: APPOINTMENT_TABLES,
    read: database => listAppointmentsInRange(database, range),
  });
}
