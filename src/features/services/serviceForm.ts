import { serviceSchema, type Service } from '@foilio/domain/entities/scheduling';
import { formatAmountInput } from '@foilio/domain/parseAmount';
import type { ServiceTiming } from '@foilio/domain/scheduling/conflicts';
import { DEFAULT_TIMING, pickTiming } from '@foilio/domain/scheduling/processingGap';
import { z } from 'zod';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';

export const MAX_REBOOK_INTERVAL_WEEKS = 52;

/** A `rebookIntervalWeeks` of 0 means none. */
export function createServiceFormSchema(decimalSeparator: string) {
  return z
    .object({
      name: serviceSchema.shape.name,
      price: createAmountInputSchema(decimalSeparator),
      timing: z.custom<ServiceTiming>(),
      rebookIntervalWeeks: z.int().transform(weekCount => weekCount || null),
      isPublic: z.boolean(),
    })
    .transform(({ price, timing, ...fields }) => ({ ...fields, ...timing, priceCents: price }));
}

export function getServiceFormValues(service: Service | null, decimalSeparator: string) {
  const priceCents = service?.priceCents ?? null;
  return {
    name: service?.name ?? '',
    price: priceCents === null ? '' : formatAmountInput(priceCents, decimalSeparator),
    timing: pickTiming(service ?? DEFAULT_TIMING),
    rebookIntervalWeeks: service?.rebookIntervalWeeks ?? 0,
    isPublic: service?.isPublic ?? true,
  };
}
