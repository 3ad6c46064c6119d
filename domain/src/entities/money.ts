import { z } from 'zod';
import type { EntityRecord } from './entities';
import {
  centsSchema,
  freeTextSchema,
  instantSchema,
  localDateSchema,
  optionalIdSchema,
} from './fields';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;
export const EXPENSE_CATEGORIES = [
  'products',
  'rent',
  'tools',
  'education',
  'marketing',
  'other',
] as const;
export const RENT_PERIODS = ['week', 'month'] as const;

export const paymentSchema = z.strictObject({
  visitId: optionalIdSchema,
  clientId: optionalIdSchema,
  date: localDateSchema,
  /** Includes the tip. */
  amountCents: centsSchema,
  tipCents: centsSchema.default(0),
  method: z.enum(PAYMENT_METHODS).default('other'),
  createdAt: instantSchema,
});

export const expenseSchema = z.strictObject({
  date: localDateSchema,
  amountCents: centsSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  /** A rent expense is deducted in addition to chair rent only when this is true. */
  isExtraRent: z.boolean().default(false),
  note: freeTextSchema.default(''),
  createdAt: instantSchema,
});

export const rentRateSchema = z.strictObject({
  effectiveDate: localDateSchema,
  amountCents: centsSchema,
  period: z.enum(RENT_PERIODS),
  createdAt: instantSchema,
});

export type Payment = EntityRecord<'payment'>;
export type Expense = EntityRecord<'expense'>;
export type RentRate = EntityRecord<'rentRate'>;
