import type { Expense, RentRate } from '../entities/money';
import type { Stylist } from '../entities/stylist';
import {
  addDays,
  countDaysBetween,
  getDateParts,
  getDaysInMonth,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '../time/localDate';
import { toLocalDate } from '../time/timeZone';
import { splitByMonth, type Period } from './period';

// Every `rates` parameter is in ascending order of effectiveDate. Of equal dates, the last applies.

/** The least common multiple of 7, 28, 29, 30 and 31, which makes each day's rent an integer. */
const UNITS_PER_CENT = 377_580n;

export type RentTerms = Pick<RentRate, 'effectiveDate' | 'amountCents' | 'period'>;

/** Consecutive days with one rate. */
export interface RentSegment extends DateRange {
  rate: RentTerms;
  dayCount: number;
}

export function findRentRateOn<Rate extends RentTerms>(
  rates: readonly Rate[],
  date: LocalDate,
): Rate | undefined {
  return rates.filter(rate => rate.effectiveDate <= date).at(-1);
}

export function hasChairRentOn(rates: readonly RentTerms[], date: LocalDate): boolean {
  return (findRentRateOn(rates, date)?.amountCents ?? 0) > 0;
}

/** True when the expense pays rent that proration already deducts. */
export function isChairRentPayment(
  expense: Pick<Expense, 'category' | 'isExtraRent' | 'date'>,
  rates: readonly RentTerms[],
): boolean {
  return expense.category === 'rent' && !expense.isExtraRent && hasChairRentOn(rates, expense.date);
}

/** Omits days without rent. */
export function listRentSegments(rates: readonly RentTerms[], range: DateRange): RentSegment[] {
  return rates.flatMap((rate, index) => {
    const nextDate = rates[index + 1]?.effectiveDate;
    const firstDate = rate.effectiveDate > range.firstDate ? rate.effectiveDate : range.firstDate;
    const lastDate =
      nextDate && nextDate <= range.lastDate ? addDays(nextDate, -1) : range.lastDate;
    if (firstDate > lastDate || rate.amountCents === 0) return [];
    return [{ rate, firstDate, lastDate, dayCount: countDaysBetween(firstDate, lastDate) + 1 }];
  });
}

/** Prorates each day with its own month and rate, and rounds once, half up. */
export function calculateProratedRent(rates: readonly RentTerms[], range: DateRange): number {
  let totalUnits = 0n;
  for (const monthPart of splitByMonth(range)) {
    const { year, month } = getDateParts(monthPart.firstDate);
    for (const { rate, dayCount } of listRentSegments(rates, monthPart)) {
      const periodDayCount = rate.period === 'week' ? 7 : getDaysInMonth(year, month);
      const dailyUnits = (BigInt(rate.amountCents) * UNITS_PER_CENT) / BigInt(periodDayCount);
      totalUnits += dailyUnits * BigInt(dayCount);
    }
  }
  return Number((totalUnits + UNITS_PER_CENT / 2n) / UNITS_PER_CENT);
}

/** A year is the sum of its rounded months, so that a statement adds up to the cent. */
export function calculateChairRent(rates: readonly RentTerms[], period: Period): number {
  const ranges = period.unit === 'year' ? splitByMonth(period) : [period];
  return ranges.reduce((sumCents, range) => sumCents + calculateProratedRent(rates, range), 0);
}

/** The start of the setup month or week, whichever is earlier, so both show their full rent. */
export function getFirstRentDate(
  stylist: Pick<Stylist, 'createdAt' | 'timeZone' | 'weekStartsOn'>,
): LocalDate {
  const setupDate = toLocalDate(stylist.createdAt, stylist.timeZone);
  const monthStart = getMonthRange(setupDate).firstDate;
  const weekStart = getWeekRange(setupDate, stylist.weekStartsOn).firstDate;
  return weekStart < monthStart ? weekStart : monthStart;
}
