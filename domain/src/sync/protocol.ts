import { z } from 'zod';
import { ENTITY_NAMES, type EntityName, type Payload } from '../entities/entities';
import { idSchema, instantSchema } from '../entities/fields';

export const MAX_OPS_PER_REQUEST = 1000;
export const MAX_RECORDS_PER_PAGE = 2000;
export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

/** The 409 error of a cursor from a history that the server lost in a restore. */
export const CURSOR_INVALID_CODE = 'cursor_invalid';

const entityNameSchema = z.enum(ENTITY_NAMES);

export const syncOpSchema = z.object({
  id: idSchema,
  entity: entityNameSchema,
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z
    .custom<Payload>(
      value => typeof value === 'object' && !Array.isArray(value),
      'payload must be an object',
    )
    .nullish()
    .transform(payload => payload ?? {}),
  createdAt: instantSchema,
});

export const syncRequestSchema = z.object({
  cursor: z.int().min(0).nullable().default(null),
  /** The `commitId` that was returned with `cursor`. */
  commitId: idSchema.nullable().default(null),
  /** Lets the server leave out the records that `ops` create, which the device already has. */
  skipsCreatedRecords: z.boolean().default(false),
  /** Only the id is checked here, so that an invalid op is rejected alone. */
  ops: z
    .array(z.looseObject({ id: z.string().max(100) }))
    .max(MAX_OPS_PER_REQUEST)
    .default([]),
  /** Records to return regardless of the cursor, after a failed op was discarded. */
  reloadRecords: z
    .array(z.object({ entity: entityNameSchema, id: idSchema }))
    .max(MAX_OPS_PER_REQUEST)
    .default([]),
});

export const syncResponseSchema = z.object({
  rejectedOps: z.array(z.object({ id: z.string(), code: z.string(), message: z.string() })),
  records: z.array(
    z.object({
      entity: entityNameSchema,
      id: z.string(),
      payload: z.record(z.string(), z.unknown()),
      updatedAt: z.string(),
      deleted: z.boolean(),
    }),
  ),
  cursor: z.int(),
  commitId: z.string().nullable(),
  hasMore: z.boolean(),
  serverTime: z.string(),
});

export type SyncOp = z.output<typeof syncOpSchema>;
export type SyncRequest = z.input<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
export type SyncRecord = SyncResponse['records'][number];
export type RejectedOp = SyncResponse['rejectedOps'][number];

export interface RecordReference {
  entity: EntityName;
  id: string;
}

export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}:${id}`;
}
