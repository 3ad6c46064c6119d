import { splitByMonth, type Period } from '@foilio/domain/money/period';
import type { ProfitReport } from '@foilio/domain/money/profit';
import type { LocalDate } from '@foilio/domain/time/localDate';
import type { SqlExecutor } from '../../core/database/Database';
import { readProfitReport } from '../money/profit.repository';
import { listRentRates } from '../rent/rent.repository';

export interface StatementMonth {
  firstDate: LocalDate;
  report: ProfitReport;
}

export interface AnnualStatement {
  period: Period;
  months: StatementMonth[];
  total: ProfitReport;
}

export async function readAnnualStatement(
  database: SqlExecutor,
  yearPeriod: Period,
  timeZone: string,
): Promise<AnnualStatement> {
  const rates = await listRentRates(database);
  const months: StatementMonth[] = [];
  for (const range of splitByMonth(yearPeriod)) {
    const report = await readProfitReport(database, { unit: 'month', ...range }, timeZone, rates);
    months.push({ firstDate: range.firstDate, report });
  }
  const total = await readProfitReport(database, yearPeriod, timeZone, rates);
  return { period: yearPeriod, months, total };
}
