import type { Period } from '@foilio/domain/money/period';
import { formatLocalDate, type DateRange, type LocalDate } from '@foilio/domain/time/localDate';

/** For example `April 5–11` or `Mar 29–Apr 4`, with the year when it differs from that of `today`. */
export function formatDateRange({ firstDate, lastDate }: DateRange, today: LocalDate): string {
  const yearSuffix = lastDate.slice(0, 4) === today.slice(0, 4) ? '' : `, ${lastDate.slice(0, 4)}`;
  if (firstDate === lastDate) return formatLocalDate(firstDate, 'MMMM D') + yearSuffix;
  const [firstPattern, lastPattern] =
    firstDate.slice(0, 7) === lastDate.slice(0, 7) ? ['MMMM D', 'D'] : ['MMM D', 'MMM D'];
  const firstText = formatLocalDate(firstDate, firstPattern);
  return `${firstText}–${formatLocalDate(lastDate, lastPattern)}${yearSuffix}`;
}

export function formatPeriod(period: Period, today: LocalDate): string {
  if (period.unit === 'week') return formatDateRange(period, today);
  return formatLocalDate(period.firstDate, period.unit === 'month' ? 'MMMM YYYY' : 'YYYY');
}
