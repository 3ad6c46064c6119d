import type { Expense } from '../entities/money';
import type { Period } from './period';
import { calculateChairRent, isChairRentPayment, type RentTerms } from './rent';

export type ExpenseCategory = Expense['category'];

/** The categories that are neither product costs nor rent. */
export const OTHER_EXPENSE_CATEGORIES = ['tools', 'education', 'marketing', 'other'] as const;

/** A sum of expenses of one category. A sum of rent expenses has one `date` and `isExtraRent`. */
export type ExpenseTotal = Pick<Expense, 'category' | 'date' | 'isExtraRent' | 'amountCents'>;

export interface MoneyTotals {
  /** Includes tips. */
  revenueCents: number;
  tipCents: number;
  paymentCount: number;
  visitProductCents: number;
  expenseTotals: readonly ExpenseTotal[];
}

export type ProfitReport = ReturnType<typeof calculateProfit>;

/** The only source of the figures on the screens, in the PDF and in the CSV. */
export function calculateProfit(totals: MoneyTotals, rates: readonly RentTerms[], period: Period) {
  const { revenueCents, tipCents, paymentCount, visitProductCents } = totals;
  const deductedCents = { products: 0, rent: 0, tools: 0, education: 0, marketing: 0, other: 0 };
  for (const total of totals.expenseTotals) {
    if (!isChairRentPayment(total, rates)) deductedCents[total.category] += total.amountCents;
  }

  const chairRentCents = calculateChairRent(rates, period);
  const costCentsByCategory: Record<ExpenseCategory, number> = {
    ...deductedCents,
    products: visitProductCents + deductedCents.products,
    rent: chairRentCents + deductedCents.rent,
  };
  const otherExpenseCents = OTHER_EXPENSE_CATEGORIES.reduce(
    (sumCents, category) => sumCents + deductedCents[category],
    0,
  );
  const costCents = costCentsByCategory.products + costCentsByCategory.rent + otherExpenseCents;

  return {
    revenueCents,
    salesCents: revenueCents - tipCents,
    tipCents,
    paymentCount,
    visitProductCents,
    purchasedProductCents: deductedCents.products,
    chairRentCents,
    extraRentCents: deductedCents.rent,
    otherExpenseCents,
    costCentsByCategory,
    costCents,
    profitCents: revenueCents - costCents,
  };
}
