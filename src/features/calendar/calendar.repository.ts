import { addDays, listDates, type DateRange, type LocalDate } from '@foilio/domain/time/localDate';
import { getStartOfDay, toInstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { listAppointmentsInRange } from '../appointments/appointments.repository';
import { listTimeOffInRange } from '../appointments/availability.repository';

export interface DaySummary {
  date: LocalDate;
  /** Booked and completed appointments that start on `date`. */
  appointmentCount: number;
  hasTimeOff: boolean;
}

export type Schedule = Awaited<ReturnType<typeof loadSchedule>>;

export async function loadSchedule(database: SqlExecutor, dateRange: DateRange, timeZone: string) {
  const range = toInstantRange(dateRange, timeZone);
  return {
    appointments: await listAppointmentsInRange(database, range),
    timeOff: await listTimeOffInRange(database, range),
  };
}

export async function listDaySummaries(
  database: SqlExecutor,
  dateRange: DateRange,
  timeZone: string,
): Promise<DaySummary[]> {
  const days = listDates(dateRange).map(date => ({
    date,
    start: getStartOfDay(date, timeZone),
    end: getStartOfDay(addDays(date, 1), timeZone),
  }));
  const rows = await database.query<{ appointmentCount: number }>(
    `SELECT (
       SELECT count(*) FROM appointment
       WHERE start >= day.value ->> 'start' AND start < day.value ->> 'end'
         AND status IN ('booked', 'completed')
     ) AS appointmentCount
     FROM json_each(?) day ORDER BY day.key`,
    [JSON.stringify(days)],
  );
  const timeOff = await listTimeOffInRange(database, toInstantRange(dateRange, timeZone));
  return days.map(({ date, start, end }, index) => ({
    date,
    appointmentCount: rows[index]?.appointmentCount ?? 0,
    hasTimeOff: timeOff.some(period => period.start < end && period.end > start),
  }));
}
