import {
  centsSchema,
  freeTextSchema,
  idSchema,
  localDateSchema,
  MAX_AMOUNT_CENTS,
} from '@foilio/domain/entities/fields';
import { EXPENSE_CATEGORIES, PAYMENT_METHODS } from '@foilio/domain/entities/money';
import { z } from 'zod';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';
import { i18n } from '../../core/i18n/i18n';

/** The form takes the tip on top of the amount, and the output's `amountCents` includes it. */
export function createPaymentFormSchema(decimalSeparator: string) {
  const amountSchema = createAmountInputSchema(decimalSeparator);
  return z
    .object({
      amount: amountSchema.pipe(centsSchema),
      tip: amountSchema,
      date: localDateSchema,
      method: z.enum(PAYMENT_METHODS),
      clientId: idSchema.nullable(),
    })
    .transform(({ amount, tip, ...fields }) => ({
      ...fields,
      amountCents: amount + (tip ?? 0),
      tipCents: tip ?? 0,
    }))
    .refine(({ amountCents }) => amountCents <= MAX_AMOUNT_CENTS, {
      path: ['amount'],
      error: () => i18n.t('common.validation.amountTooLarge'),
    });
}

export function createExpenseFormSchema(decimalSeparator: string) {
  return z
    .object({
      amount: createAmountInputSchema(decimalSeparator).pipe(centsSchema),
      date: localDateSchema,
      category: z.enum(EXPENSE_CATEGORIES),
      isExtraRent: z.boolean(),
      note: z.string().trim().pipe(freeTextSchema),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount }));
}
