import type {
  EntityFields,
  EntityInput,
  EntityName,
  EntityRecord,
} from '@foilio/domain/entities/entities';
import { isSameValue } from '@foilio/domain/sync/opPayload';
import { parseNewRecord } from '@foilio/domain/sync/validatePayload';
import type { Instant } from '@foilio/domain/time/instant';
import type { AccountTransaction } from './accountTransaction';
import { loadStoredRecords, saveStoredRecords } from './storedRecords';

/** The record has no field timestamps, so any later edit from a device wins. */
export async function createServerRecord<Name extends EntityName>(
  transaction: AccountTransaction,
  entity: Name,
  id: string,
  input: EntityInput<Name>,
  createdAt: Instant,
): Promise<EntityRecord<Name>> {
  const payload = parseNewRecord(entity, id, { ...input, createdAt });
  await saveStoredRecords(transaction, [
    { entity, id, payload, fieldTimestamps: {}, updatedAt: createdAt, deleted: false },
  ]);
  return { ...(payload as EntityFields<Name>), id, updatedAt: createdAt };
}

/** For fields that devices cannot write, such as `plan` and `handle`. */
export async function updateServerRecord<Name extends EntityName>(
  transaction: AccountTransaction,
  entity: Name,
  id: string,
  changes: Partial<EntityFields<Name>>,
): Promise<void> {
  const [record] = await loadStoredRecords(transaction.client, transaction.stylistId, [
    { entity, id },
  ]);
  if (!record || record.deleted) throw new Error(`${entity} ${id} does not exist`);
  const payload = { ...record.payload, ...changes };
  if (!isSameValue(payload, record.payload))
    await saveStoredRecords(transaction, [{ ...record, payload }]);
}
