import type { Stylist } from '@foilio/domain/entities/stylist';
import type { ProfitReport } from '@foilio/domain/money/profit';
import { formatLocalDate } from '@foilio/domain/time/localDate';
import { i18n } from '../../core/i18n/i18n';
import { toCsv, type CsvCell } from '../documents/csv';
import type { AnnualStatement } from './statement.repository';
import { getStatementAmounts, STATEMENT_LINES } from './statementLines';

/** A header, one row for each month, and the total. Amounts are numbers in currency units. */
export function buildStatementCsv({ months, total }: AnnualStatement, stylist: Stylist): string {
  function buildRow(label: string, report: ProfitReport): CsvCell[] {
    const amounts = getStatementAmounts(report);
    const amountCells = STATEMENT_LINES.map(line => amounts[line] / 100);
    return [label, ...amountCells, stylist.currency, stylist.businessName];
  }

  return toCsv([
    [
      i18n.t('money.statement.month'),
      ...STATEMENT_LINES.map(line => i18n.t(`money.statement.lines.${line}`)),
      i18n.t('money.statement.currency'),
      i18n.t('money.statement.business'),
    ],
    ...months.map(month => buildRow(formatLocalDate(month.firstDate, 'MMMM YYYY'), month.report)),
    buildRow(i18n.t('money.statement.total'), total),
  ]);
}
