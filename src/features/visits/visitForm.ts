import { visitSchema } from '@foilio/domain/entities/clientBook';
import { MAX_AMOUNT_CENTS, shortTextSchema } from '@foilio/domain/entities/fields';
import { PAYMENT_METHODS } from '@foilio/domain/entities/money';
import { formatAmountInput, parseAmount } from '@foilio/domain/parseAmount';
import type { Instant } from '@foilio/domain/time/instant';
import type { LocalDate } from '@foilio/domain/time/localDate';
import {
  resolveOrShiftLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from '@foilio/domain/time/timeZone';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';
import { i18n } from '../../core/i18n/i18n';
import type { VisitDraft, VisitFields } from './visitDraft';

export type VisitFormValues = z.input<ReturnType<typeof createVisitFormSchema>>;
export type VisitForm = UseFormReturn<VisitFormValues, unknown, VisitFields>;

export interface VisitFormSettings {
  timeZone: string;
  decimalSeparator: string;
  today: LocalDate;
}

/** The form edits only the day of `initialInstant`, and keeps its time. */
export function createVisitFormSchema(
  initialInstant: Instant,
  { timeZone, decimalSeparator, today }: VisitFormSettings,
) {
  const { date: initialDate, time } = toLocalDateTime(initialInstant, timeZone);
  const amountInputSchema = createAmountInputSchema(decimalSeparator);
  const optionalAmountSchema = amountInputSchema.transform(cents => cents ?? 0);
  return z
    .object({
      clientId: z.string().nullable(),
      date: z
        .string()
        .refine(
          date => date <= today || date === initialDate,
          i18n.t('clients.visits.form.futureDate'),
        )
        .transform(date =>
          date === initialDate
            ? initialInstant
            : resolveOrShiftLocalDateTime({ date, time }, timeZone),
        ),
      service: z.string().trim().pipe(shortTextSchema),
      formulaId: z.string().nullable(),
      priceChargedCents: amountInputSchema.pipe(
        z.number(i18n.t('clients.visits.form.priceRequired')),
      ),
      tipCents: optionalAmountSchema,
      method: z.enum(PAYMENT_METHODS),
      productCostCents: optionalAmountSchema,
      postIds: visitSchema.shape.postIds.unwrap(),
    })
    .refine(fields => fields.priceChargedCents + fields.tipCents <= MAX_AMOUNT_CENTS, {
      path: ['tipCents'],
      error: i18n.t('common.validation.amountTooLarge'),
    });
}

export function toVisitFormValues(
  { fields, visit }: Pick<VisitDraft, 'fields' | 'visit'>,
  { timeZone, decimalSeparator }: VisitFormSettings,
): VisitFormValues {
  const formatAmount = (cents: number) =>
    cents === 0 ? '' : formatAmountInput(cents, decimalSeparator);
  return {
    ...fields,
    date: toLocalDate(fields.date, timeZone),
    // Zero is a free visit once saved, and an unknown price in a new one.
    priceChargedCents: formatAmount(fields.priceChargedCents) || (visit ? '0' : ''),
    tipCents: formatAmount(fields.tipCents),
    productCostCents: formatAmount(fields.productCostCents),
  };
}

/** For a running total: text that is not a valid amount yet counts as zero. */
export function parseTypedCents(text: string, decimalSeparator: string): number {
  const result = parseAmount(text, decimalSeparator);
  return result.isValid ? result.amountCents : 0;
}
