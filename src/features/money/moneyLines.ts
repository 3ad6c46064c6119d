import {
  OTHER_EXPENSE_CATEGORIES,
  type ExpenseCategory,
  type ProfitReport,
} from '@foilio/domain/money/profit';
import type { LedgerFilter } from './ledger.repository';

/** A figure on the Money screen that opens the records behind it. */
export type MoneyLine = 'activity' | 'revenue' | 'otherExpenses' | ExpenseCategory;

export function getLineFilter(line: MoneyLine): LedgerFilter {
  if (line === 'activity') return { source: 'all' };
  if (line === 'revenue') return { source: 'payments' };
  const categories = line === 'otherExpenses' ? OTHER_EXPENSE_CATEGORIES : [line];
  return { source: 'expenses', categories };
}

export function getLineAmountCents(line: MoneyLine, report: ProfitReport): number {
  if (line === 'activity') return report.profitCents;
  if (line === 'revenue') return report.revenueCents;
  return line === 'otherExpenses' ? report.otherExpenseCents : report.costCentsByCategory[line];
}
