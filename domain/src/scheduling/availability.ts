import type { WorkingPeriod } from '../entities/stylist';
import { MINUTE_MS } from '../time/durations';
import { toInstant, type Instant } from '../time/instant';
import { getWeekday, listDates, type DateRange, type LocalDate } from '../time/localDate';
import { resolveOrShiftLocalDateTime, type InstantRange } from '../time/timeZone';
import {
  getBusyIntervals,
  hasOverlap,
  isActiveAppointment,
  type Interval,
  type ScheduledAppointment,
  type ServiceTiming,
} from './conflicts';

export const BOOKING_HORIZON_DAYS = 90;
const DEFAULT_SLOT_STEP_MIN = 15;

export interface AvailabilityQuery {
  timing: ServiceTiming;
  dateRange: DateRange;
  earliestStart: Instant;
  timeZone: string;
  workingHours: readonly WorkingPeriod[];
  appointments: readonly ScheduledAppointment[];
  timeOff: readonly InstantRange[];
  stepMin?: number;
}

function getWorkingIntervals(
  date: LocalDate,
  { workingHours, timeZone }: AvailabilityQuery,
): Interval[] {
  const toEpochMs = (time: string) =>
    Date.parse(resolveOrShiftLocalDateTime({ date, time }, timeZone));
  const weekday = getWeekday(date);
  return workingHours
    .filter(period => period.weekday === weekday)
    .map(period => ({ startMs: toEpochMs(period.start), endMs: toEpochMs(period.end) }));
}

/** Returns, in ascending order, each start at which the service fits inside working hours. */
export function findAvailableSlots(query: AvailabilityQuery): Instant[] {
  const { timing, stepMin = DEFAULT_SLOT_STEP_MIN } = query;
  const earliestStartMs = Date.parse(query.earliestStart);
  const durationMs = timing.durationMin * MINUTE_MS;
  const appointmentIntervals = query.appointments
    .filter(isActiveAppointment)
    .flatMap(appointment => getBusyIntervals(Date.parse(appointment.start), appointment));
  const timeOffIntervals = query.timeOff.map(({ start, end }) => ({
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  }));

  const slotStartsMs = new Set<number>();
  for (const working of listDates(query.dateRange).flatMap(date =>
    getWorkingIntervals(date, query),
  )) {
    const booked = appointmentIntervals.filter(interval => hasOverlap([interval], [working]));
    for (
      let startMs = working.startMs;
      startMs + durationMs <= working.endMs;
      startMs += stepMin * MINUTE_MS
    ) {
      const isAvailable =
        startMs >= earliestStartMs &&
        !hasOverlap([{ startMs, endMs: startMs + durationMs }], timeOffIntervals) &&
        !hasOverlap(getBusyIntervals(startMs, timing), booked);
      if (isAvailable) slotStartsMs.add(startMs);
    }
  }
  return [...slotStartsMs].sort((left, right) => left - right).map(toInstant);
}
