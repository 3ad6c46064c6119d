import { DURATION_STEP_MIN, MAX_DURATION_MIN } from '@foilio/domain/entities/scheduling';
import { BOOKING_HORIZON_DAYS, findAvailableSlots } from '@foilio/domain/scheduling/availability';
import type { ScheduledAppointment } from '@foilio/domain/scheduling/conflicts';
import { HOUR_MS } from '@foilio/domain/time/durations';
import { addMinutes, toInstant, type Instant } from '@foilio/domain/time/instant';
import { addDays, type DateRange } from '@foilio/domain/time/localDate';
import { toInstantRange, toLocalDate } from '@foilio/domain/time/timeZone';
import type { ServerDependencies } from '../../dependencies';
import { listRecords } from '../../sync/readRecords';
import type { PublicProfile, PublicService } from '../profile/publicProfile';

const OFFERED_SLOT_STEP_MIN = 30;

/** Without services or working hours, visitors type a service and any future time. */
export function hasSchedule({ services, workingHours }: PublicProfile): boolean {
  return services.length > 0 && workingHours.length > 0;
}

function getBookableDateRange({ timeZone }: PublicProfile, nowMs: number): DateRange {
  const today = toLocalDate(toInstant(nowMs), timeZone);
  return { firstDate: today, lastDate: addDays(today, BOOKING_HORIZON_DAYS) };
}

/** Pending requests do not block a slot. Only appointments and time off do. */
async function loadSlots(
  { pool, clock }: ServerDependencies,
  profile: PublicProfile,
  service: PublicService,
  dateRange: DateRange,
  stepMin: number,
): Promise<Instant[]> {
  const { stylistId, timeZone, workingHours, minimumNoticeHours } = profile;
  const nowMs = clock.getNowMs();
  const { start, end } = toInstantRange(dateRange, timeZone);
  const [{ rows: appointments }, timeOff] = await Promise.all([
    pool.query<ScheduledAppointment>(
      `SELECT id, payload ->> 'status' AS status, payload ->> 'start' AS start,
              payload -> 'durationMin' AS "durationMin",
              payload -> 'processingOffsetMin' AS "processingOffsetMin",
              payload -> 'processingDurationMin' AS "processingDurationMin"
       FROM records WHERE stylist_id = $1 AND entity = 'appointment'
         AND payload ->> 'start' >= $2 AND payload ->> 'start' < $3`,
      [stylistId, addMinutes(start, -MAX_DURATION_MIN), end],
    ),
    listRecords(pool, stylistId, 'timeOff'),
  ]);
  return findAvailableSlots({
    timing: service,
    dateRange,
    earliestStart: toInstant(nowMs + minimumNoticeHours * HOUR_MS),
    timeZone,
    workingHours,
    appointments,
    timeOff: timeOff.filter(period => period.end > start),
    stepMin,
  });
}

export function loadAvailableSlots(
  dependencies: ServerDependencies,
  profile: PublicProfile,
  service: PublicService,
): Promise<Instant[]> {
  const dateRange = getBookableDateRange(profile, dependencies.clock.getNowMs());
  return loadSlots(dependencies, profile, service, dateRange, OFFERED_SLOT_STEP_MIN);
}

/** Also accepts a start between two offered slots, as long as the service fits there. */
export async function isSlotAvailable(
  dependencies: ServerDependencies,
  profile: PublicProfile,
  service: PublicService,
  start: Instant,
): Promise<boolean> {
  const date = toLocalDate(start, profile.timeZone);
  if (date > getBookableDateRange(profile, dependencies.clock.getNowMs()).lastDate) return false;
  const dateRange = { firstDate: date, lastDate: date };
  const slots = await loadSlots(dependencies, profile, service, dateRange, DURATION_STEP_MIN);
  return slots.includes(start);
}
