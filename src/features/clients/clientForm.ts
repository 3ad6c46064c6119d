import { allergyTagsSchema, clientSchema, type Client } from '@foilio/domain/entities/clientBook';
import { isValidBirthday } from '@foilio/domain/entities/crossFieldRules';
import {
  emailSchema,
  freeTextSchema,
  nameSchema,
  shortTextSchema,
} from '@foilio/domain/entities/fields';
import { formatPhone } from '@foilio/domain/phone';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createPhoneInputSchema, optionalTextInputSchema } from '../../core/forms/inputSchemas';
import { i18n } from '../../core/i18n/i18n';
import { addAllergyTags } from './allergies';

type ClientFormSchema = ReturnType<typeof createClientFormSchema>;
export type ClientFormValues = z.input<ClientFormSchema>;
export type ClientFormFields = z.output<ClientFormSchema>;
export type ClientFormControl = Control<ClientFormValues, unknown, ClientFormFields>;

const { shape } = clientSchema;

/** Outputs null for empty text, and reports `message` for a number that `isValid` rejects. */
function createNumberInputSchema(isValid: (value: number) => boolean, message: string) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : Number(text)))
    .refine(value => value === null || isValid(value), message);
}

export function createClientFormSchema(country: string, currentYear: number) {
  return z
    .object({
      name: nameSchema,
      phone: createPhoneInputSchema(country),
      email: optionalTextInputSchema.pipe(emailSchema.nullable()),
      birthMonth: z.number().nullable(),
      birthDay: createNumberInputSchema(
        day => shape.birthDay.safeParse(day).success,
        i18n.t('clients.form.birthdayInvalid'),
      ),
      birthYear: createNumberInputSchema(
        year => shape.birthYear.safeParse(year).success && year <= currentYear,
        i18n.t('clients.form.birthYearInvalid'),
      ),
      allergyTags: allergyTagsSchema,
      customTagText: shortTextSchema,
      allergyNotes: freeTextSchema,
      referredByClientId: z.string().nullable(),
      notes: freeTextSchema,
    })
    .superRefine((fields, context) => {
      if (isValidBirthday(fields)) return;
      const isComplete = fields.birthDay !== null && fields.birthMonth !== null;
      context.addIssue({
        code: 'custom',
        path: [fields.birthDay === null && fields.birthMonth === null ? 'birthYear' : 'birthDay'],
        message: i18n.t(`clients.form.${isComplete ? 'birthdayInvalid' : 'birthdayIncomplete'}`),
      });
    })
    .transform(({ customTagText, ...fields }) => ({
      ...fields,
      // An allergy that was typed but not yet added as a tag must not be lost.
      allergyTags: addAllergyTags(fields.allergyTags, customTagText),
    }));
}

/** Reads search text with a digit as a phone number, and any other as a name. */
export function toNameOrPhone(searchText: string): { name: string; phone: string } {
  const text = searchText.trim();
  return /\d/.test(text) ? { name: '', phone: text } : { name: text, phone: '' };
}

export function toClientFormValues(client: Client | null, country: string): ClientFormValues {
  return {
    name: client?.name ?? '',
    phone: client?.phone ? formatPhone(client.phone, country) : '',
    email: client?.email ?? '',
    birthMonth: client?.birthMonth ?? null,
    birthDay: String(client?.birthDay ?? ''),
    birthYear: String(client?.birthYear ?? ''),
    allergyTags: client?.allergyTags ?? [],
    customTagText: '',
    allergyNotes: client?.allergyNotes ?? '',
    referredByClientId: client?.referredByClientId ?? null,
    notes: client?.notes ?? '',
  };
}
