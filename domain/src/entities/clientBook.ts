import { z } from 'zod';
import type { EntityRecord } from './entities';
import {
  centsSchema,
  createTextSchema,
  emailSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalIdSchema,
  phoneSchema,
  shortTextSchema,
} from './fields';

export const DEVELOPER_VOLUMES = [10, 20, 30, 40] as const;

export const allergyTagsSchema = z.array(nameSchema).max(100);

export const clientSchema = z.strictObject({
  name: nameSchema,
  phone: phoneSchema.nullable().default(null),
  email: emailSchema.nullable().default(null),
  birthDay: z.int().min(1).max(31).nullable().default(null),
  birthMonth: z.int().min(1).max(12).nullable().default(null),
  birthYear: z.int().min(1901).max(2999).nullable().default(null),
  allergyTags: allergyTagsSchema.default([]),
  allergyNotes: freeTextSchema.default(''),
  /** Set by the importer when imported notes mention an allergy. */
  needsAllergyReview: z.boolean().default(false),
  referredByClientId: optionalIdSchema,
  notes: freeTextSchema.default(''),
  createdAt: instantSchema,
});

export const pinnedReminderSchema = z.strictObject({
  clientId: idSchema,
  text: createTextSchema(200).min(1),
  createdAt: instantSchema,
});

export const formulaContentSchema = z.strictObject({
  title: nameSchema,
  baseColor: freeTextSchema.default(''),
  highlights: freeTextSchema.default(''),
  toner: freeTextSchema.default(''),
  developerVol: z.literal(DEVELOPER_VOLUMES).nullable().default(null),
  processMinutes: z.int().min(1).max(120).nullable().default(null),
  notes: freeTextSchema.default(''),
});

export const formulaSchema = formulaContentSchema.extend({
  clientId: idSchema,
  createdAt: instantSchema,
});

export const visitSchema = z.strictObject({
  /** Null for a walk-in. Keeps its value after the client is deleted. */
  clientId: optionalIdSchema,
  date: instantSchema,
  service: shortTextSchema.default(''),
  formulaId: optionalIdSchema,
  formulaCopy: formulaContentSchema.nullable().default(null),
  priceChargedCents: centsSchema.default(0),
  productCostCents: centsSchema.default(0),
  postIds: z.array(idSchema).max(50).default([]),
  appointmentId: optionalIdSchema,
  createdAt: instantSchema,
});

export type Client = EntityRecord<'client'>;
export type PinnedReminder = EntityRecord<'pinnedReminder'>;
export type Formula = EntityRecord<'formula'>;
export type FormulaContent = z.output<typeof formulaContentSchema>;
export type Visit = EntityRecord<'visit'>;
