import { formatShortDate, formatWeekdayDate } from '@foilio/domain/formatters';
import type { TimeOffSpan } from '@foilio/domain/scheduling/timeOffSpan';
import { addDays, formatLocalDate, type LocalDate } from '@foilio/domain/time/localDate';
import { formatLocalTime, formatLocalTimeRange } from '@foilio/domain/time/localTime';
import { i18n } from '../../core/i18n/i18n';

const REFERENCE_SUNDAY = '2023-01-01';

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, width: 'long' | 'short' = 'long'): string {
  return formatLocalDate(addDays(REFERENCE_SUNDAY, weekday), width === 'long' ? 'dddd' : 'ddd');
}

export function formatTimeOffSpan(
  { isAllDay, startDate, startTime, endDate, endTime }: TimeOffSpan,
  today: LocalDate,
  uses24HourClock: boolean,
): string {
  if (startDate === endDate) {
    const hours = isAllDay
      ? i18n.t('today.timeOff.allDay')
      : formatLocalTimeRange({ start: startTime, end: endTime }, uses24HourClock);
    return `${formatWeekdayDate(startDate)} · ${hours}`;
  }
  const formatEndpoint = (date: LocalDate, time: string) =>
    isAllDay
      ? formatShortDate(date, today)
      : `${formatShortDate(date, today)}, ${formatLocalTime(time, uses24HourClock)}`;
  return `${formatEndpoint(startDate, startTime)} – ${formatEndpoint(endDate, endTime)}`;
}
