import type { WorkingPeriod } from '@foilio/domain/entities/stylist';
import { toMinuteOfDay } from '@foilio/domain/time/localTime';
import type { LocalDateTime } from '@foilio/domain/time/timeZone';
import type { DayLayout } from './dayLayout';

const DEFAULT_OPENING_MINUTE = 9 * 60;
const ELAPSED_CONTEXT_MIN = 30;

/** The full hour to open on: just before now for today, else the day's first start or opening. */
export function getFocusMinute(
  layouts: readonly DayLayout[],
  workingHours: readonly WorkingPeriod[],
  now: LocalDateTime,
): number {
  const openingMinutes = workingHours.map(({ start }) => toMinuteOfDay(start));
  const allStartMinutes = layouts.flatMap(({ entries }) =>
    entries.map(({ span }) => span.startMinute),
  );
  // An appointment that runs in from the previous night counts only when it is the only one.
  const startMinutes =
    allStartMinutes.length > 1 ? allStartMinutes.filter(minute => minute > 0) : allStartMinutes;
  const openingMinute =
    openingMinutes.length > 0 ? Math.min(...openingMinutes) : DEFAULT_OPENING_MINUTE;

  let minute = Math.min(openingMinute, ...startMinutes);
  if (layouts.length === 1 && layouts[0]?.date === now.date) {
    minute = Math.max(minute, toMinuteOfDay(now.time) - ELAPSED_CONTEXT_MIN);
  } else if (layouts.length === 1 && startMinutes.length > 0) {
    minute = Math.max(minute, Math.min(...startMinutes) - 60);
  }
  return minute - (minute % 60);
}
