import { OTHER_EXPENSE_CATEGORIES, type ProfitReport } from '@foilio/domain/money/profit';

export const REVENUE_LINES = ['sales', 'tips', 'revenue'] as const;
export const EXPENSE_LINES = [
  'visitProducts',
  'purchasedProducts',
  'rent',
  ...OTHER_EXPENSE_CATEGORIES,
  'costs',
] as const;
export const STATEMENT_LINES = [...REVENUE_LINES, ...EXPENSE_LINES, 'profit'] as const;

export type StatementLine = (typeof STATEMENT_LINES)[number];

export function isTotalLine(line: StatementLine): boolean {
  return line === 'revenue' || line === 'costs' || line === 'profit';
}

/** Expenses are positive. Only `profit` can be negative. */
export function getStatementAmounts(report: ProfitReport): Record<StatementLine, number> {
  const { products, ...categoryAmounts } = report.costCentsByCategory;
  return {
    sales: report.salesCents,
    tips: report.tipCents,
    revenue: report.revenueCents,
    visitProducts: report.visitProductCents,
    purchasedProducts: report.purchasedProductCents,
    ...categoryAmounts,
    costs: report.costCents,
    profit: report.profitCents,
  };
}
