import { nameSchema, shortTextSchema } from '@foilio/domain/entities/fields';
import { quantitySchema, supplyItemSchema } from '@foilio/domain/entities/supplies';
import { parseAmount } from '@foilio/domain/parseAmount';
import { z } from 'zod';
import { optionalTextInputSchema } from '../../core/forms/inputSchemas';
import { i18n } from '../../core/i18n/i18n';

export function formatQuantityInput(quantity: number, decimalSeparator: string): string {
  return String(quantity).replace('.', decimalSeparator);
}

/** A quantity is typed like an amount, with up to 2 decimals. Empty text is 0. */
export function createQuantityInputSchema(decimalSeparator: string) {
  return z
    .string()
    .transform((text, context) => {
      const result = parseAmount(text.trim() || '0', decimalSeparator);
      if (result.isValid) return result.amountCents / 100;
      const message = i18n.t(
        result.reason === 'precision'
          ? 'common.validation.amountPrecision'
          : 'money.supplies.quantityFormat',
      );
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    })
    .pipe(quantitySchema);
}

export function createSupplyFormSchema(decimalSeparator: string) {
  const quantityInputSchema = createQuantityInputSchema(decimalSeparator);
  const optionalShortTextSchema = optionalTextInputSchema.pipe(shortTextSchema.nullable());
  return z.object({
    name: nameSchema,
    category: supplyItemSchema.shape.category,
    brand: optionalShortTextSchema,
    shade: optionalShortTextSchema,
    unit: z.string().trim().pipe(supplyItemSchema.shape.unit),
    quantity: quantityInputSchema,
    lowThreshold: quantityInputSchema,
    reorderQty: quantityInputSchema,
  });
}

export type SupplyFormValues = z.input<ReturnType<typeof createSupplyFormSchema>>;
export type SupplyFormOutput = z.output<ReturnType<typeof createSupplyFormSchema>>;
