import { CLIENT_DELETION_RULES } from '@foilio/domain/sync/clientDeletion';
import { isSameValue } from '@foilio/domain/sync/opPayload';
import type { RecordBatch } from './RecordBatch';
import {
  createTombstone,
  listDeletedClientIds,
  loadReferencingRecords,
  type StoredRecord,
} from './storedRecords';

function findClientReference({ entity, payload }: StoredRecord) {
  const rule = CLIENT_DELETION_RULES.find(candidate => candidate.entity === entity);
  const clientId = rule && payload[rule.referenceField];
  return rule && typeof clientId === 'string' ? { clientId, effect: rule.effect } : undefined;
}

/**
 * Applies the deletion rules to the stored records of `deletedClientIds`, and to records in the
 * batch that arrived after their client was deleted.
 */
export async function applyClientDeletions(
  batch: RecordBatch,
  deletedClientIds: string[],
): Promise<void> {
  if (deletedClientIds.length > 0) {
    for (const { entity, referenceField } of CLIENT_DELETION_RULES) {
      batch.add(
        await loadReferencingRecords(batch.transaction, entity, referenceField, deletedClientIds),
      );
    }
  }

  const references = batch.list().flatMap(record => {
    const reference = findClientReference(record);
    return reference ? [{ record, ...reference }] : [];
  });
  const clientIds = new Set(references.map(({ clientId }) => clientId));
  const allDeletedClientIds = new Set([
    ...deletedClientIds,
    ...(await listDeletedClientIds(batch.transaction, [...clientIds])),
  ]);

  for (const { record, clientId, effect } of references) {
    if (!allDeletedClientIds.has(clientId)) continue;
    const updatedRecord =
      effect === 'delete'
        ? createTombstone(record, record.updatedAt)
        : { ...record, payload: { ...record.payload, ...effect } };
    if (!isSameValue(updatedRecord.payload, record.payload)) batch.replace(updatedRecord);
  }
}
