import { z } from 'zod';
import type { EntityRecord } from './entities';
import { createTextSchema, idSchema, instantSchema, nameSchema, shortTextSchema } from './fields';

export const SUPPLY_CATEGORIES = [
  'color',
  'developer',
  'toner',
  'lightener',
  'foils',
  'gloves',
  'tools',
  'backbar',
  'retail',
] as const;

export const MAX_QUANTITY = 1_000_000;
export const quantitySchema = z.number().min(0).max(MAX_QUANTITY);

/** The quantity is not a field: it is the result of the item's `supplyAdjustment` records. */
export const supplyItemSchema = z.strictObject({
  name: nameSchema,
  category: z.enum(SUPPLY_CATEGORIES),
  brand: shortTextSchema.nullable().default(null),
  shade: shortTextSchema.nullable().default(null),
  unit: createTextSchema(40).min(1),
  lowThreshold: quantitySchema.default(0),
  reorderQty: quantitySchema.default(0),
  createdAt: instantSchema,
});

export const supplyAdjustmentSchema = z.strictObject({
  supplyItemId: idSchema,
  /** A `step` adds `quantity`, which can be negative. A `count` replaces the stock with it. */
  kind: z.enum(['step', 'count']),
  quantity: z.number().min(-MAX_QUANTITY).max(MAX_QUANTITY),
  createdAt: instantSchema,
});

export type SupplyItem = EntityRecord<'supplyItem'>;
export type SupplyAdjustment = EntityRecord<'supplyAdjustment'>;
