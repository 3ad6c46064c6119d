import {
  addDays,
  addMonths,
  createLocalDate,
  getDateParts,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface Period extends DateRange {
  unit: PeriodUnit;
}

export function isDateInRange(date: LocalDate, { firstDate, lastDate }: DateRange): boolean {
  return firstDate <= date && date <= lastDate;
}

/** The current year ends with the current month, so that future rent is not deducted. */
export function getYearPeriod(year: number, today: LocalDate): Period {
  const isCurrentYear = year === getDateParts(today).year;
  return {
    unit: 'year',
    firstDate: createLocalDate(year, 1, 1),
    lastDate: isCurrentYear ? getMonthRange(today).lastDate : createLocalDate(year, 12, 31),
  };
}

/** `offset` counts periods from the one that contains `today`: -1 is the previous one. */
export function getPeriod(
  unit: PeriodUnit,
  offset: number,
  today: LocalDate,
  weekStartsOn: number,
): Period {
  if (unit === 'week') return { unit, ...getWeekRange(addDays(today, 7 * offset), weekStartsOn) };
  if (unit === 'month') return { unit, ...getMonthRange(addMonths(today, offset)) };
  return getYearPeriod(getDateParts(today).year + offset, today);
}

/** A partial year is compared with the same months of the previous year. */
export function getComparisonPeriod({ unit, firstDate, lastDate }: Period): Period {
  if (unit === 'week') {
    return { unit, firstDate: addDays(firstDate, -7), lastDate: addDays(lastDate, -7) };
  }
  const monthCount = unit === 'month' ? 1 : 12;
  return {
    unit,
    firstDate: addMonths(firstDate, -monthCount),
    lastDate: getMonthRange(addMonths(lastDate, -monthCount)).lastDate,
  };
}

/** Splits `range` at each month boundary. */
export function splitByMonth(range: DateRange): DateRange[] {
  const parts: DateRange[] = [];
  for (let firstDate = range.firstDate; firstDate <= range.lastDate;) {
    const monthEnd = getMonthRange(firstDate).lastDate;
    parts.push({ firstDate, lastDate: monthEnd < range.lastDate ? monthEnd : range.lastDate });
    firstDate = addDays(monthEnd, 1);
  }
  return parts;
}
