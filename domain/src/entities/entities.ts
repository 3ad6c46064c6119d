import type { z } from 'zod';
import type { Instant } from '../time/instant';
import { clientSchema, formulaSchema, pinnedReminderSchema, visitSchema } from './clientBook';
import { expenseSchema, paymentSchema, rentRateSchema } from './money';
import { postSchema } from './post';
import {
  appointmentSchema,
  bookingRequestSchema,
  serviceSchema,
  timeOffSchema,
} from './scheduling';
import { stylistSchema } from './stylist';
import { supplyAdjustmentSchema, supplyItemSchema } from './supplies';

export const ENTITY_SCHEMAS = {
  stylist: stylistSchema,
  client: clientSchema,
  pinnedReminder: pinnedReminderSchema,
  formula: formulaSchema,
  visit: visitSchema,
  appointment: appointmentSchema,
  bookingRequest: bookingRequestSchema,
  post: postSchema,
  payment: paymentSchema,
  expense: expenseSchema,
  supplyItem: supplyItemSchema,
  supplyAdjustment: supplyAdjustmentSchema,
  service: serviceSchema,
  timeOff: timeOffSchema,
  rentRate: rentRateSchema,
};

export type EntityName = keyof typeof ENTITY_SCHEMAS;

export const ENTITY_NAMES = Object.keys(ENTITY_SCHEMAS) as EntityName[];

/** The fields that sync. */
export type EntityFields<Name extends EntityName> = z.output<(typeof ENTITY_SCHEMAS)[Name]>;

/** The fields of a new record. Those with a default can be omitted. */
export type EntityInput<Name extends EntityName> = Omit<
  z.input<(typeof ENTITY_SCHEMAS)[Name]>,
  'createdAt'
>;

export type EntityRecord<Name extends EntityName> = EntityFields<Name> & {
  id: string;
  updatedAt: Instant;
};

/** Fields of any entity, for code that treats all entities alike. */
export type Payload = Record<string, unknown>;
