import type { TimeOff } from '@foilio/domain/entities/scheduling';
import type { Stylist, WorkingPeriod } from '@foilio/domain/entities/stylist';
import { BOOKING_HORIZON_DAYS } from '@foilio/domain/scheduling/availability';
import {
  findConflictingAppointment,
  getAppointmentRange,
  type AppointmentTiming,
  type ScheduledAppointment,
} from '@foilio/domain/scheduling/conflicts';
import {
  FALLBACK_WORKING_HOURS,
  getNextSuggestionStart,
  suggestSlots,
} from '@foilio/domain/scheduling/suggestedSlots';
import type { Instant } from '@foilio/domain/time/instant';
import { addDays } from '@foilio/domain/time/localDate';
import { toInstantRange, toLocalDate, type InstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { getRecord, listRecords } from '../../core/database/readRecords';
import {
  attachClients,
  createRangeFilter,
  type AppointmentWithClient,
} from './appointments.repository';

const SUGGESTED_SLOT_COUNT = 3;
const SEARCH_WINDOW_DAYS = 4;

/** `id` is set when the candidate is an existing appointment, which cannot conflict with itself. */
export type Candidate = AppointmentTiming & { id?: string };
export type ScheduleSettings = Pick<Stylist, 'timeZone' | 'workingHours'>;

function listTimings(database: SqlExecutor, range: InstantRange): Promise<ScheduledAppointment[]> {
  const { sql, parameters } = createRangeFilter(range);
  return database.query(
    `SELECT id, status, start, durationMin, processingOffsetMin, processingDurationMin
     FROM appointment WHERE ${sql} ORDER BY start, id`,
    parameters,
  );
}

export function listTimeOffInRange(database: SqlExecutor, range: InstantRange): Promise<TimeOff[]> {
  return listRecords(database, 'timeOff', 'WHERE "end" > ? AND start < ? ORDER BY start', [
    range.start,
    range.end,
  ]);
}

/** Returns the earliest appointment that conflicts with `candidate`. */
export async function findConflict(
  database: SqlExecutor,
  candidate: Candidate,
): Promise<AppointmentWithClient | null> {
  const timings = await listTimings(database, getAppointmentRange(candidate));
  const conflict = findConflictingAppointment(candidate, timings);
  if (!conflict) return null;
  const appointment = await getRecord(database, 'appointment', conflict.id);
  const [appointmentWithClient = null] = await attachClients(database, [appointment]);
  return appointmentWithClient;
}

/** Reads a few days at a time, because the first days almost always hold enough slots. */
async function searchSlots(
  database: SqlExecutor,
  candidate: Candidate,
  timeZone: string,
  workingHours: readonly WorkingPeriod[],
  maxCount: number,
): Promise<Instant[]> {
  const slots: Instant[] = [];
  const startDate = toLocalDate(candidate.start, timeZone);
  for (let dayOffset = 0; dayOffset <= BOOKING_HORIZON_DAYS; dayOffset += SEARCH_WINDOW_DAYS) {
    const firstDate = addDays(startDate, dayOffset);
    const dateRange = { firstDate, lastDate: addDays(firstDate, SEARCH_WINDOW_DAYS - 1) };
    const range = toInstantRange(dateRange, timeZone);
    const lastSlot = slots.at(-1);
    const query = {
      timing: candidate,
      dateRange,
      earliestStart: lastSlot
        ? getNextSuggestionStart(lastSlot, candidate.durationMin)
        : candidate.start,
      timeZone,
      workingHours,
      appointments: (await listTimings(database, range)).filter(({ id }) => id !== candidate.id),
      timeOff: await listTimeOffInRange(database, range),
    };
    slots.push(...suggestSlots(query, maxCount - slots.length));
    if (slots.length === maxCount) break;
  }
  return slots;
}

/** Returns the next starts, from the later of `candidate.start` and `now`, at which it fits. */
export async function findNextSlots(
  database: SqlExecutor,
  candidate: Candidate,
  { timeZone, workingHours }: ScheduleSettings,
  now: Instant,
  maxCount = SUGGESTED_SLOT_COUNT,
): Promise<Instant[]> {
  const upcoming = { ...candidate, start: candidate.start > now ? candidate.start : now };
  const slots =
    workingHours.length > 0
      ? await searchSlots(database, upcoming, timeZone, workingHours, maxCount)
      : [];
  return slots.length > 0
    ? slots
    : searchSlots(database, upcoming, timeZone, FALLBACK_WORKING_HOURS, maxCount);
}
