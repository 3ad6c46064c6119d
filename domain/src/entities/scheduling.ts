import { z } from 'zod';
import type { EntityRecord } from './entities';
import {
  centsSchema,
  createTextSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalIdSchema,
  phoneSchema,
  shortTextSchema,
} from './fields';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 480;
export const DURATION_STEP_MIN = 5;

const minuteCountSchema = z
  .int()
  .min(DURATION_STEP_MIN)
  .max(MAX_DURATION_MIN)
  .multipleOf(DURATION_STEP_MIN);

const durationShape = {
  durationMin: minuteCountSchema.min(MIN_DURATION_MIN),
  processingOffsetMin: minuteCountSchema.nullable().default(null),
  processingDurationMin: minuteCountSchema.nullable().default(null),
};

export const appointmentSchema = z.strictObject({
  clientId: idSchema,
  service: shortTextSchema.default(''),
  serviceId: optionalIdSchema,
  start: instantSchema,
  ...durationShape,
  note: freeTextSchema.default(''),
  status: z.enum(['booked', 'completed', 'cancelled', 'noShow']).default('booked'),
  confirmationSentAt: instantSchema.nullable().default(null),
  confirmedStart: instantSchema.nullable().default(null),
  bookingRequestId: optionalIdSchema,
  /** Shared by the appointments of one repeating booking. */
  seriesId: optionalIdSchema,
  createdAt: instantSchema,
});

export const serviceSchema = z.strictObject({
  name: nameSchema,
  ...durationShape,
  priceCents: centsSchema.nullable().default(null),
  rebookIntervalWeeks: z.int().min(1).max(52).nullable().default(null),
  isPublic: z.boolean().default(true),
  createdAt: instantSchema,
});

export const timeOffSchema = z.strictObject({
  title: shortTextSchema.default(''),
  start: instantSchema,
  end: instantSchema,
  createdAt: instantSchema,
});

export const bookingRequestSchema = z.strictObject({
  stylistHandle: z.string(),
  name: nameSchema,
  phone: phoneSchema,
  preferredStart: instantSchema,
  service: nameSchema,
  serviceId: optionalIdSchema,
  postId: optionalIdSchema,
  message: createTextSchema(500).default(''),
  status: z.enum(['pending', 'accepted', 'declined']).default('pending'),
  /** Set on accept, so that deleting the client erases the request. */
  clientId: optionalIdSchema,
  createdAt: instantSchema,
});

export type Appointment = EntityRecord<'appointment'>;
export type Service = EntityRecord<'service'>;
export type TimeOff = EntityRecord<'timeOff'>;
export type BookingRequest = EntityRecord<'bookingRequest'>;
