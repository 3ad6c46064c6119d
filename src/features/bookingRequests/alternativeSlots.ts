import type { BookingRequest } from '@foilio/domain/entities/scheduling';
import type { Instant } from '@foilio/domain/time/instant';
import { addDays, type LocalDate } from '@foilio/domain/time/localDate';
import { getStartOfDay, toLocalDate } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { findNextSlots, type ScheduleSettings } from '../appointments/availability.repository';
import { readRequestTiming } from './bookingRequests.repository';

const DAY_COUNT = 3;
const MAX_DAILY_SLOT_COUNT = 12;

export interface AlternativeDay {
  date: LocalDate;
  slots: Instant[];
}

/** The first days, from the requested one on, with another slot that fits the requested service. */
export async function listAlternativeDays(
  database: SqlExecutor,
  request: BookingRequest,
  settings: ScheduleSettings,
  now: Instant,
): Promise<AlternativeDay[]> {
  const { timeZone } = settings;
  const timing = await readRequestTiming(database, request);
  const days: AlternativeDay[] = [];
  let firstDate = toLocalDate(request.preferredStart, timeZone);
  while (days.length < DAY_COUNT) {
    const candidate = { ...timing, start: getStartOfDay(firstDate, timeZone) };
    const nextSlots = await findNextSlots(database, candidate, settings, now, MAX_DAILY_SLOT_COUNT);
    const otherSlots = nextSlots.filter(slot => slot !== request.preferredStart);
    if (!otherSlots[0]) break;
    const date = toLocalDate(otherSlots[0], timeZone);
    days.push({ date, slots: otherSlots.filter(slot => toLocalDate(slot, timeZone) === date) });
    firstDate = addDays(date, 1);
  }
  return days;
}
