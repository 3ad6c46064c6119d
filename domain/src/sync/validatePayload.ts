import type { z } from 'zod';
import { findCrossFieldViolation } from '../entities/crossFieldRules';
import { ENTITY_SCHEMAS, type EntityName, type Payload } from '../entities/entities';
import { allergyChangeSchema } from './allergyChanges';
import { photoUploadChangeSchema } from './photoUploads';

/** The message names the field and the violated rule, and never contains the field's value. */
export class InvalidPayloadError extends Error {
  override name = 'InvalidPayloadError';
}

function parseOrThrow<Output>(schema: z.ZodType<Output>, value: unknown, location: string): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    ({ path, message }) => `${[location, ...path].join('.')}: ${message}`,
  );
  throw new InvalidPayloadError(descriptions.join('; '));
}

function findFieldSchema(entity: EntityName, field: string): z.ZodType | undefined {
  const shapes: Record<string, z.ZodType>[] = [ENTITY_SCHEMAS[entity].shape];
  if (entity === 'client') shapes.push(allergyChangeSchema.shape);
  if (entity === 'post') shapes.push(photoUploadChangeSchema.shape);
  return shapes.find(shape => Object.hasOwn(shape, field))?.[field];
}

/** Validates the fields of a new record and fills in defaults. */
export function parseNewRecord(entity: EntityName, id: string, payload: Payload): Payload {
  const fields = parseOrThrow<Payload>(ENTITY_SCHEMAS[entity], payload, entity);
  assertCrossFieldRules(entity, id, fields);
  return fields;
}

/** Validates only the keys that `payload` has. */
export function parseUpdatePayload(entity: EntityName, payload: Payload): Payload {
  const parsedPayload: Payload = {};
  for (const [field, value] of Object.entries(payload)) {
    const schema = findFieldSchema(entity, field);
    if (!schema) throw new InvalidPayloadError(`${entity}.${field.slice(0, 100)}: unknown field`);
    parsedPayload[field] = parseOrThrow(schema, value, `${entity}.${field}`);
  }
  return parsedPayload;
}

export function assertCrossFieldRules(entity: EntityName, id: string, fields: Payload): void {
  const violation = findCrossFieldViolation(entity, id, fields);
  if (violation) throw new InvalidPayloadError(`${entity}: ${violation}`);
}
