import type { Stylist } from './entities/stylist';
import { addMinutes, type Instant } from './time/instant';
import { formatLocalDate, type LocalDate } from './time/localDate';
import { formatLocalTime, formatLocalTimeRange } from './time/localTime';
import { toLocalDate, toLocalDateTime } from './time/timeZone';

export type FormatSettings = Pick<Stylist, 'timeZone' | 'uses24HourClock' | 'currency' | 'country'>;
export type Formatters = ReturnType<typeof createFormatters>;

/** For example `45 min`, `1 h` or `3 h 15 min`. */
export function formatDuration(durationMin: number): string {
  const hourCount = Math.floor(durationMin / 60);
  const minuteCount = durationMin % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

/** For example `Tue, Apr 13`. */
export function formatWeekdayDate(date: LocalDate): string {
  return formatLocalDate(date, 'ddd, MMM D');
}

/** For example `Apr 13`, with the year when it differs from the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMM D' : 'MMM D, YYYY');
}

/** Formats in the business time zone and currency, independent of the device's settings. */
export function createFormatters({ timeZone, uses24HourClock, currency, country }: FormatSettings) {
  const createCurrencyFormat = (fractionDigitCount: number) =>
    new Intl.NumberFormat(`en-${country}`, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  const centsFormat = createCurrencyFormat(2);
  const wholeUnitFormat = createCurrencyFormat(0);

  /** For example `$1,986.00` or `−$70.00`. */
  function formatMoney(amountCents: number): string {
    return (amountCents < 0 ? '−' : '') + centsFormat.format(Math.abs(amountCents) / 100);
  }

  /** Omits zero cents: `$240`, but `$85.50`. */
  function formatPrice(amountCents: number): string {
    return amountCents >= 0 && amountCents % 100 === 0
      ? wholeUnitFormat.format(amountCents / 100)
      : formatMoney(amountCents);
  }

  function formatTime(instant: Instant): string {
    return formatLocalTime(toLocalDateTime(instant, timeZone).time, uses24HourClock);
  }

  function formatTimeRange(start: Instant, durationMin: number): string {
    const range = {
      start: toLocalDateTime(start, timeZone).time,
      end: toLocalDateTime(addMinutes(start, durationMin), timeZone).time,
    };
    return formatLocalTimeRange(range, uses24HourClock);
  }

  function formatDate(instant: Instant): string {
    return formatWeekdayDate(toLocalDate(instant, timeZone));
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDate(instant)} at ${formatTime(instant)}`;
  }

  return { formatMoney, formatPrice, formatTime, formatTimeRange, formatDate, formatDateTime };
}
