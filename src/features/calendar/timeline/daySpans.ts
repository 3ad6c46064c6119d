import type { WorkingPeriod } from '@foilio/domain/entities/stylist';
import { getWeekday, type LocalDate } from '@foilio/domain/time/localDate';
import { toMinuteOfDay } from '@foilio/domain/time/localTime';
import { toLocalDateTime, type InstantRange } from '@foilio/domain/time/timeZone';

export const MINUTES_PER_DAY = 24 * 60;
const MIN_SPAN_MIN = 5;

/** A part of one day on the wall clock, in minutes from midnight. */
export interface DaySpan {
  startMinute: number;
  endMinute: number;
}

export function hasSpanOverlap(left: DaySpan, right: DaySpan): boolean {
  return left.startMinute < right.endMinute && right.startMinute < left.endMinute;
}

export function containsSpan(outer: DaySpan, inner: DaySpan): boolean {
  return outer.startMinute <= inner.startMinute && inner.endMinute <= outer.endMinute;
}

/** Returns the part of `range` that lies on `date`, or null when there is none. */
export function getDaySpan(range: InstantRange, date: LocalDate, timeZone: string): DaySpan | null {
  const start = toLocalDateTime(range.start, timeZone);
  const end = toLocalDateTime(range.end, timeZone);
  if (start.date > date || end.date < date) return null;
  const startMinute = start.date < date ? 0 : toMinuteOfDay(start.time);
  const endMinute = end.date > date ? MINUTES_PER_DAY : toMinuteOfDay(end.time);
  if (start.date < date && endMinute === 0) return null;
  // When the clocks go back, a range can end at an earlier wall-clock time than it starts.
  return { startMinute, endMinute: Math.max(endMinute, startMinute + MIN_SPAN_MIN) };
}

/** Without any working hours, no time counts as closed. */
export function listClosedSpans(
  date: LocalDate,
  workingHours: readonly WorkingPeriod[],
): DaySpan[] {
  if (workingHours.length === 0) return [];
  const openSpans = workingHours
    .filter(({ weekday }) => weekday === getWeekday(date))
    .map(({ start, end }) => ({ startMinute: toMinuteOfDay(start), endMinute: toMinuteOfDay(end) }))
    .sort((left, right) => left.startMinute - right.startMinute);

  const closedSpans: DaySpan[] = [];
  let startMinute = 0;
  for (const openSpan of openSpans) {
    closedSpans.push({ startMinute, endMinute: openSpan.startMinute });
    startMinute = Math.max(startMinute, openSpan.endMinute);
  }
  closedSpans.push({ startMinute, endMinute: MINUTES_PER_DAY });
  return closedSpans.filter(span => span.startMinute < span.endMinute);
}
