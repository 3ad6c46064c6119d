import type { Expense, Payment } from '@foilio/domain/entities/money';
import type { RecordWriter } from '../../core/sync/RecordWriter';

export type PaymentInput = Pick<
  Payment,
  'clientId' | 'date' | 'amountCents' | 'tipCents' | 'method'
>;
export type ExpenseInput = Pick<
  Expense,
  'date' | 'amountCents' | 'category' | 'isExtraRent' | 'note'
>;

function assertStandalonePayment({ id, visitId }: Payment): void {
  if (visitId) throw new Error(`payment ${id} can change only through its visit ${visitId}`);
}

/** Edits `baseline`, or adds a payment when it is null. */
export async function savePayment(
  writer: RecordWriter,
  input: PaymentInput,
  baseline: Payment | null,
): Promise<Payment> {
  if (!baseline) return writer.create('payment', input);
  assertStandalonePayment(baseline);
  return writer.update('payment', baseline.id, input, baseline);
}

export async function deletePayment(writer: RecordWriter, payment: Payment): Promise<void> {
  assertStandalonePayment(payment);
  await writer.delete('payment', payment.id);
}

/** Edits `baseline`, or adds an expense when it is null. */
export function saveExpense(
  writer: RecordWriter,
  input: ExpenseInput,
  baseline: Expense | null,
): Promise<Expense> {
  const fields = { ...input, isExtraRent: input.category === 'rent' && input.isExtraRent };
  return baseline
    ? writer.update('expense', baseline.id, fields, baseline)
    : writer.create('expense', fields);
}
