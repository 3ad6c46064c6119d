import type { Payment } from '@foilio/domain/entities/money';
import type { ExpenseCategory } from '@foilio/domain/money/profit';
import type { IconName } from '../../ui/components/Icon';

export const EXPENSE_CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  products: 'flask-outline',
  rent: 'chair-rolling',
  tools: 'content-cut',
  education: 'school-outline',
  marketing: 'bullhorn-outline',
  other: 'receipt-text-outline',
};

export const PAYMENT_METHOD_ICONS: Record<Payment['method'], IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  other: 'wallet-outline',
};
