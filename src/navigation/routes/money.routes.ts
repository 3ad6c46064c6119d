import type { Period } from '@foilio/domain/money/period';
import type { ExpenseCategory } from '@foilio/domain/money/profit';
import type { MoneyLine } from '../../features/money/moneyLines';

export type MoneyRoutes = {
  Money: undefined;
  /** With `service`, lists the visits of that service. */
  MoneyRecords: { period: Period; line: MoneyLine; service?: string };
  /** Only for a payment without a visit. A visit's payment is edited in `VisitLog`. */
  PaymentEdit: { paymentId?: string } | undefined;
  /** `category` and `note` prefill a new expense. */
  ExpenseEdit: { expenseId?: string; category?: ExpenseCategory; note?: string } | undefined;
  ChairRent: undefined;
  RentRateEdit: { rentRateId?: string } | undefined;
  /** A `yearOffset` of -1 opens the previous year. */
  AnnualStatement: { yearOffset: number } | undefined;
  StatementPreview: { uri: string; fileName: string };
  Supplies: undefined;
  SupplyPresets: undefined;
  SupplyEdit: { supplyItemId?: string } | undefined;
  ReorderList: undefined;
};
