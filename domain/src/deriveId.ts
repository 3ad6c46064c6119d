import { v5 as createNameBasedUuid } from 'uuid';
import type { EntityName } from './entities/entities';

// Stored ids depend on this value. It must never change.
const ID_NAMESPACE = '5b0f0c52-6a4e-4f0b-9d57-3f6f1c8e7a21';

/** Returns the same id on every device, so that concurrent creates merge into one record. */
export function deriveId(entity: EntityName, sourceId: string, counter = 0): string {
  return createNameBasedUuid(`${entity}:${sourceId}:${counter}`, ID_NAMESPACE);
}
