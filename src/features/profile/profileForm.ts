import { accountRequestSchema } from '@foilio/domain/api/account';
import { RENT_PERIODS } from '@foilio/domain/entities/money';
import { handleSchema, stylistSchema } from '@foilio/domain/entities/stylist';
import { normalizeForSearch } from '@foilio/domain/text';
import { z } from 'zod';
import { createAmountInputSchema } from '../../core/forms/inputSchemas';
import { i18n } from '../../core/i18n/i18n';

const MAX_HANDLE_LENGTH = 30;

function createWordedSchema(schema: z.ZodType<string, string>, message: string) {
  return z
    .string()
    .trim()
    .refine(text => schema.safeParse(text).success, message);
}

/** The fields that Business Setup and Business Profile share. */
export const profileFormSchema = accountRequestSchema.extend({
  handle: createWordedSchema(handleSchema, i18n.t('account.profile.handleInvalid')),
  timeZone: createWordedSchema(
    stylistSchema.shape.timeZone,
    i18n.t('account.profile.timeZoneUnknown'),
  ),
  country: createWordedSchema(stylistSchema.shape.country, i18n.t('common.validation.invalid')),
  /** A newly picked file, null to remove the logo, or undefined to keep it. */
  logoUri: z.string().nullish(),
});

export type ProfileFormInput = z.input<typeof profileFormSchema>;

export function createSetupFormSchema(decimalSeparator: string) {
  return profileFormSchema.extend({
    themeId: z.int(),
    rent: z.object({
      amountCents: createAmountInputSchema(decimalSeparator).transform(cents => cents ?? 0),
      period: z.enum(RENT_PERIODS),
    }),
  });
}

export type SetupFormInput = z.input<ReturnType<typeof createSetupFormSchema>>;
export type SetupFormOutput = z.output<ReturnType<typeof createSetupFormSchema>>;

export function suggestHandle(businessName: string): string {
  const words =
    normalizeForSearch(businessName)
      .replaceAll("'", '')
      .match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, MAX_HANDLE_LENGTH).replace(/-$/, '');
}
