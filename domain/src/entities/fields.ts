import { z } from 'zod';
import { MEDIA_URL_PATTERN } from '../mediaUrl';

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_AMOUNT_CENTS = 99_999_999_999;

// PostgreSQL's jsonb rejects NUL and unpaired surrogates.
// eslint-disable-next-line no-control-regex
export const STORABLE_TEXT_PATTERN = /^[^\u0000\ud800-\udfff]*$/u;
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)/;
/** UTC with milliseconds needs no conversion, which is the slowest step of validating a record. */
const INSTANT_SUFFIX_PATTERN = /\.\d{3}Z$/;

export function createTextSchema(maxLength: number) {
  return z.string().max(maxLength).regex(STORABLE_TEXT_PATTERN);
}

export const idSchema = z.guid().toLowerCase();
export const optionalIdSchema = idSchema.nullable().default(null);
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(STORABLE_TEXT_PATTERN);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const freeTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const phoneSchema = z.e164();
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const mediaUrlSchema = z.string().max(400).regex(MEDIA_URL_PATTERN);
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
export const localTimeSchema = z.iso.time({ precision: -1 });

export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR_PATTERN)
  .transform(text => (INSTANT_SUFFIX_PATTERN.test(text) ? text : new Date(text).toISOString()));
