import type { SyncOp } from '@foilio/domain/sync/protocol';

// The expected outcome of a history, from the list of all its writes. It shares no code with the
// merge, and does not know in which order the writes reached the server.

export interface ExpectedRecord {
  entity: string;
  id: string;
  /** `either` when a client that it once referred to is deleted, so arrival order decides. */
  existence: 'live' | 'deleted' | 'either';
  /** The fields that have exactly one correct value. */
  fields: Record<string, unknown>;
}

const ENTITIES_DELETED_WITH_CLIENT = ['formula', 'pinnedReminder', 'appointment', 'bookingRequest'];

function compareByTime(left: { createdAt: string; id: string }, right: typeof left): number {
  return left.createdAt + left.id < right.createdAt + right.id ? -1 : 1;
}

/** The latest write of each field and of each allergy tag wins. Allergy notes are left out. */
function mergeFields(entity: string, writes: SyncOp[]): Record<string, unknown> {
  const fields = {};
  const tags = new Set<string>();
  for (const { payload } of [...writes].sort(compareByTime)) {
    const {
      allergyTags = [],
      addedAllergyTags = [],
      removedAllergyTags = [],
      allergyNotes,
      replacedAllergyNotes,
      uploadedPhotos,
      ...plainFields
    } = payload;
    Object.assign(fields, plainFields);
    for (const tag of [...allergyTags, ...addedAllergyTags]) tags.add(tag);
    for (const tag of removedAllergyTags) tags.delete(tag);
  }
  const uploads = writes.flatMap(({ payload }) => payload.uploadedPhotos ?? []);
  const upload = uploads.find(({ photoId }) => photoId === fields.afterPhotoId);
  if (upload) fields.afterUrl ??= upload.url;
  return entity === 'client' ? { ...fields, allergyTags: [...tags].sort() } : fields;
}

function predictRecord(writes: SyncOp[], deletedIds: Set<unknown>): ExpectedRecord {
  const { entity, entityId: id } = writes[0];
  if (deletedIds.has(id)) return { entity, id, existence: 'deleted', fields: {} };

  const fields = mergeFields(entity, writes);
  const isClientDeleted = deletedIds.has(fields.clientId);
  const isAnyClientDeleted = writes.some(({ payload }) => deletedIds.has(payload.clientId));
  if (ENTITIES_DELETED_WITH_CLIENT.includes(entity) && isAnyClientDeleted) {
    return { entity, id, existence: isClientDeleted ? 'deleted' : 'either', fields };
  }
  if (entity === 'post' && isClientDeleted) fields.clientId = null;
  if (deletedIds.has(fields.referredByClientId)) fields.referredByClientId = null;
  if (entity === 'visit' && isAnyClientDeleted) {
    const { formulaId, formulaCopy, ...otherFields } = fields;
    const erasedFields = isClientDeleted ? { formulaId: null, formulaCopy: null } : {};
    return { entity, id, existence: 'live', fields: { ...otherFields, ...erasedFields } };
  }
  return { entity, id, existence: 'live', fields };
}

export function predictRecords(writes: SyncOp[]): ExpectedRecord[] {
  const deletedIds = new Set(writes.filter(({ op }) => op === 'delete').map(op => op.entityId));
  return [...new Set(writes.map(write => write.entityId))].map(id =>
    predictRecord(
      writes.filter(write => write.entityId === id),
      deletedIds,
    ),
  );
}

function listLiveFields(records: ExpectedRecord[], entity: string) {
  return records
    .filter(record => record.entity === entity && record.existence === 'live')
    .map(({ id, fields }) => ({ id, ...fields }));
}

/** Counts a visit's price from the visit, not from its payment, so the two must agree. */
export function predictRevenueCents(records: ExpectedRecord[]): number {
  const amountsCents = [
    ...listLiveFields(records, 'visit').map(visit => visit.priceChargedCents),
    ...listLiveFields(records, 'payment').map(({ visitId, tipCents, amountCents }) =>
      visitId ? tipCents : amountCents,
    ),
  ];
  return amountsCents.reduce((total, amountCents) => total + amountCents, 0);
}

export function predictStock(records: ExpectedRecord[], supplyItemId: string): number {
  return listLiveFields(records, 'supplyAdjustment')
    .filter(adjustment => adjustment.supplyItemId === supplyItemId)
    .sort(compareByTime)
    .reduce(
      (stock, { kind, quantity }) => Math.max(0, quantity + (kind === 'step' ? stock : 0)),
      0,
    );
}
