import { addDays, countDaysBetween, type LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/localTime';
import {
  getStartOfDay,
  resolveLocalDateTime,
  toInstantRange,
  toLocalDateTime,
  type InstantRange,
} from '../time/timeZone';

/** Time off in the business time zone. With `isAllDay`, `endDate` is inclusive and the times are unused. */
export interface TimeOffSpan {
  isAllDay: boolean;
  startDate: LocalDate;
  startTime: LocalTime;
  endDate: LocalDate;
  endTime: LocalTime;
}

export type TimeOffSpanError = 'nonexistentStart' | 'nonexistentEnd' | 'endNotAfterStart';

export function createAllDaySpan(startDate: LocalDate, endDate = startDate): TimeOffSpan {
  return { isAllDay: true, startDate, startTime: '12:00', endDate, endTime: '13:00' };
}

export function toTimeOffSpan(range: InstantRange, timeZone: string): TimeOffSpan {
  const start = toLocalDateTime(range.start, timeZone);
  const end = toLocalDateTime(range.end, timeZone);
  const isAllDay =
    range.start === getStartOfDay(start.date, timeZone) &&
    range.end === getStartOfDay(end.date, timeZone);
  if (isAllDay) return createAllDaySpan(start.date, addDays(end.date, -1));
  return {
    isAllDay,
    startDate: start.date,
    startTime: start.time,
    endDate: end.date,
    endTime: end.time,
  };
}

/** Keeps the span's length in days. */
export function moveTimeOffSpan(span: TimeOffSpan, startDate: LocalDate): TimeOffSpan {
  const dayCount = Math.max(0, countDaysBetween(span.startDate, span.endDate));
  return { ...span, startDate, endDate: addDays(startDate, dayCount) };
}

export function resolveTimeOffSpan(
  span: TimeOffSpan,
  timeZone: string,
): { range: InstantRange; error?: undefined } | { range?: undefined; error: TimeOffSpanError } {
  const { start, end } = span.isAllDay
    ? toInstantRange({ firstDate: span.startDate, lastDate: span.endDate }, timeZone)
    : {
        start: resolveLocalDateTime({ date: span.startDate, time: span.startTime }, timeZone),
        end: resolveLocalDateTime({ date: span.endDate, time: span.endTime }, timeZone),
      };
  if (start === null) return { error: 'nonexistentStart' };
  if (end === null) return { error: 'nonexistentEnd' };
  return start < end ? { range: { start, end } } : { error: 'endNotAfterStart' };
}
