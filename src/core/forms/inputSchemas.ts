import { MAX_AMOUNT_CENTS } from '@foilio/domain/entities/fields';
import { parseAmount } from '@foilio/domain/parseAmount';
import { parsePhone } from '@foilio/domain/phone';
import { z } from 'zod';
import { i18n } from '../i18n/i18n';

// Schemas that turn typed text into the values that the domain stores.

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Outputs cents, or null for empty text. Add `.pipe(centsSchema)` to require an amount. */
export function createAmountInputSchema(decimalSeparator: string) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const result = parseAmount(text, decimalSeparator);
    if (!result.isValid) {
      return rejectInput(
        context,
        i18n.t(
          result.reason === 'precision'
            ? 'common.validation.amountPrecision'
            : 'common.validation.amountFormat',
        ),
      );
    }
    return result.amountCents <= MAX_AMOUNT_CENTS
      ? result.amountCents
      : rejectInput(context, i18n.t('common.validation.amountTooLarge'));
  });
}

/** Outputs E.164, or null for empty text. */
export function createPhoneInputSchema(country: string) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    return parsePhone(text, country) ?? rejectInput(context, i18n.t('common.validation.phone'));
  });
}

/** Outputs trimmed text, or null for empty text. Pipe it into a nullable field schema. */
export const optionalTextInputSchema = z.string().transform(text => text.trim() || null);
