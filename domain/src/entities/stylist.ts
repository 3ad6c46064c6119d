import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { DEFAULT_THEME_ID, THEMES } from '../themes';
import { isValidTimeZone } from '../time/timeZone';
import type { EntityRecord } from './entities';
import {
  createTextSchema,
  instantSchema,
  localTimeSchema,
  mediaUrlSchema,
  nameSchema,
  shortTextSchema,
} from './fields';

export const DEFAULT_SMS_TEMPLATE =
  'Hi {firstName}, you’re booked at {businessName} on {date} at {time}. See you then!';

export const handleSchema = z
  .string()
  .min(3)
  .max(30)
  .regex(/^[a-z0-9-]+$/);

const weekdaySchema = z.int().min(0).max(6);

const workingPeriodSchema = z
  .strictObject({ weekday: weekdaySchema, start: localTimeSchema, end: localTimeSchema })
  .refine(({ start, end }) => start < end, { path: ['end'], error: 'end must be after start' });

export const stylistSchema = z.strictObject({
  businessName: nameSchema,
  handle: handleSchema,
  themeId: z.int().min(1).max(THEMES.length).default(DEFAULT_THEME_ID),
  logoUrl: mediaUrlSchema.nullable().default(null),
  bio: createTextSchema(300).default(''),
  location: shortTextSchema.default(''),
  currency: z.string().regex(/^[A-Z]{3}$/),
  timeZone: z.string().max(64).refine(isValidTimeZone, 'timeZone must be an IANA zone name'),
  country: z
    .string()
    .refine(
      (code): boolean => isSupportedCountry(code),
      'country must be an ISO 3166-1 alpha-2 code',
    ),
  uses24HourClock: z.boolean().default(false),
  weekStartsOn: weekdaySchema.default(1),
  workingHours: z.array(workingPeriodSchema).max(28).default([]),
  minimumNoticeHours: z.int().min(0).max(720).default(12),
  smsTemplate: createTextSchema(1000).min(1).default(DEFAULT_SMS_TEMPLATE),
  birthdayReminderHour: z.int().min(0).max(23).default(9),
  plan: z.enum(['free', 'pro']).default('free'),
  proUntil: instantSchema.nullable().default(null),
  createdAt: instantSchema,
});

export type Stylist = EntityRecord<'stylist'>;
export type WorkingPeriod = z.output<typeof workingPeriodSchema>;
