import type { Payment } from '@foilio/domain/entities/money';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { getComparisonPeriod, splitByMonth, type Period } from '@foilio/domain/money/period';
import {
  calculateProfit,
  type ExpenseTotal,
  type MoneyTotals,
  type ProfitReport,
} from '@foilio/domain/money/profit';
import { listRentSegments, type RentTerms } from '@foilio/domain/money/rent';
import { listDates, type DateRange, type LocalDate } from '@foilio/domain/time/localDate';
import { toInstantRange } from '@foilio/domain/time/timeZone';
import type { SqlExecutor } from '../../core/database/Database';
import { decodeRow } from '../../core/database/rowCodec';
import { listRentRates } from '../rent/rent.repository';

export const PROFIT_TABLES = ['payment', 'expense', 'visit', 'rentRate'] as const;

export interface RevenueBucket {
  /** The day, or the first day of the month. */
  date: LocalDate;
  revenueCents: number;
}

export interface ServiceTotal {
  service: string;
  visitCount: number;
  amountCents: number;
}

export type MoneyOverview = Awaited<ReturnType<typeof readMoneyOverview>>;

async function readMoneyTotals(
  database: SqlExecutor,
  range: DateRange,
  timeZone: string,
): Promise<MoneyTotals> {
  const { start, end } = toInstantRange(range, timeZone);
  const [sums] = await database.query<Omit<MoneyTotals, 'expenseTotals'>>(
    `SELECT
       (SELECT coalesce(sum(productCostCents), 0) FROM visit WHERE date >= ? AND date < ?)
         AS visitProductCents,
       coalesce(sum(amountCents), 0) AS revenueCents, coalesce(sum(tipCents), 0) AS tipCents,
       count(*) AS paymentCount
     FROM payment WHERE date BETWEEN ? AND ?`,
    [start, end, range.firstDate, range.lastDate],
  );
  if (!sums) throw new Error('The aggregate query on payment returned no row');
  const expenseRows = await database.query(
    `SELECT category, isExtraRent, min(date) AS date, sum(amountCents) AS amountCents
     FROM expense WHERE date BETWEEN ? AND ?
     GROUP BY category, isExtraRent, iif(category = 'rent', date, NULL)`,
    [range.firstDate, range.lastDate],
  );
  return {
    ...sums,
    expenseTotals: expenseRows.map(row => decodeRow<ExpenseTotal>('expense', row)),
  };
}

export async function readProfitReport(
  database: SqlExecutor,
  period: Period,
  timeZone: string,
  rates: readonly RentTerms[],
): Promise<ProfitReport> {
  return calculateProfit(await readMoneyTotals(database, period, timeZone), rates, period);
}

/** One bucket for each day of a week or month, and for each of the 12 months of a year. */
function listRevenueBuckets(database: SqlExecutor, period: Period): Promise<RevenueBucket[]> {
  const { firstDate, lastDate } = period;
  const ranges =
    period.unit === 'year'
      ? splitByMonth({ firstDate, lastDate: `${firstDate.slice(0, 4)}-12-31` })
      : listDates(period).map(date => ({ firstDate: date, lastDate: date }));
  return database.query<RevenueBucket>(
    `SELECT value ->> 'firstDate' AS date, (
       SELECT coalesce(sum(amountCents), 0) FROM payment
       WHERE payment.date BETWEEN value ->> 'firstDate' AND min(value ->> 'lastDate', ?)
     ) AS revenueCents FROM json_each(?) ORDER BY key`,
    [lastDate, JSON.stringify(ranges)],
  );
}

/** In descending order of the price charged, which excludes tips. */
function listServiceTotals(
  database: SqlExecutor,
  range: DateRange,
  timeZone: string,
): Promise<ServiceTotal[]> {
  const { start, end } = toInstantRange(range, timeZone);
  return database.query<ServiceTotal>(
    `SELECT service, count(*) AS visitCount, sum(priceChargedCents) AS amountCents
     FROM visit WHERE date >= ? AND date < ? AND service <> ''
     GROUP BY service HAVING amountCents > 0 ORDER BY amountCents DESC, service`,
    [start, end],
  );
}

/** In descending order of amount, which includes tips. */
export function listMethodTotals(
  database: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<Pick<Payment, 'method' | 'amountCents'>[]> {
  return database.query(
    `SELECT method, sum(amountCents) AS amountCents FROM payment WHERE date BETWEEN ? AND ?
     GROUP BY method ORDER BY amountCents DESC, method`,
    [firstDate, lastDate],
  );
}

export async function readMoneyOverview(
  database: SqlExecutor,
  period: Period,
  { timeZone }: Pick<Stylist, 'timeZone'>,
) {
  const rates = await listRentRates(database);
  return {
    period,
    report: await readProfitReport(database, period, timeZone, rates),
    previousReport: await readProfitReport(database, getComparisonPeriod(period), timeZone, rates),
    rates,
    rentSegments: listRentSegments(rates, period),
    revenueBuckets: await listRevenueBuckets(database, period),
    serviceTotals: await listServiceTotals(database, period, timeZone),
  };
}
