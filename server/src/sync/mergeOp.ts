import type { Payload } from '@foilio/domain/entities/entities';
import type { AllergyChange } from '@foilio/domain/sync/allergyChanges';
import { applyOpPayload } from '@foilio/domain/sync/opPayload';
import { selectUploadedUrls, type PhotoUploadChange } from '@foilio/domain/sync/photoUploads';
import type { SyncOp } from '@foilio/domain/sync/protocol';
import {
  assertCrossFieldRules,
  parseNewRecord,
  parseUpdatePayload,
} from '@foilio/domain/sync/validatePayload';
import { createTombstone, type StoredRecord } from './storedRecords';

/** The timestamp of every field that has not been written since the record was created. */
const CREATION_KEY = '*';

/** Payload keys to which "the latest write of a field wins" does not apply. */
const SEPARATELY_MERGED_KEYS = [
  'allergyTags',
  'addedAllergyTags',
  'removedAllergyTags',
  'allergyNotes',
  'replacedAllergyNotes',
  'uploadedPhotos',
];

export interface MergeResult {
  /** The same object as the input when the op changes nothing. */
  record: StoredRecord;
  hasLostField: boolean;
}

/** Compares as a string: by time, then by op id. */
function getOpTimestamp(op: SyncOp): string {
  return `${op.createdAt} ${op.id}`;
}

function getTagKey(tag: string): string {
  return `allergyTag:${tag}`;
}

/** Allergy notes merge instead of losing, so a replay is recognized by its op id. */
function getNotesKey(op: SyncOp): string {
  return `allergyNotes:${op.id}`;
}

function createRecord(op: SyncOp): StoredRecord {
  const { addedAllergyTags, removedAllergyTags, replacedAllergyNotes, ...clientFields } =
    op.payload;
  const fields = op.entity === 'client' ? clientFields : op.payload;
  const payload = parseNewRecord(op.entity, op.entityId, { createdAt: op.createdAt, ...fields });
  const fieldTimestamps = { [CREATION_KEY]: getOpTimestamp(op) };
  const record = {
    entity: op.entity,
    id: op.entityId,
    payload,
    fieldTimestamps,
    updatedAt: op.createdAt,
    deleted: false,
  };

  const hasAllergy =
    addedAllergyTags !== undefined ||
    payload.allergyNotes ||
    (payload.allergyTags as string[] | undefined)?.length;
  // Allergies take the update path, which gives each tag and note its own timestamp.
  if (!hasAllergy) return record;
  return updateRecord({ ...record, payload: { ...payload, allergyTags: [], allergyNotes: '' } }, op)
    .record;
}

/** Returns the part of the op's allergy changes that `claimKey` grants. */
function claimAllergyChanges(
  op: SyncOp,
  change: AllergyChange,
  claimKey: (key: string) => boolean,
): AllergyChange {
  const { allergyTags = [], addedAllergyTags = [], removedAllergyTags = [] } = change;
  const { allergyNotes, replacedAllergyNotes = '' } = change;
  const claimTag = (tag: string) => claimKey(getTagKey(tag));
  const changesNotes = allergyNotes !== undefined && allergyNotes !== replacedAllergyNotes;
  return {
    addedAllergyTags: [...allergyTags, ...addedAllergyTags].filter(claimTag),
    removedAllergyTags: removedAllergyTags.filter(claimTag),
    ...(changesNotes && claimKey(getNotesKey(op)) && { allergyNotes, replacedAllergyNotes }),
  };
}

function updateRecord(record: StoredRecord, op: SyncOp): MergeResult {
  const timestamp = getOpTimestamp(op);
  const change: AllergyChange & PhotoUploadChange = parseUpdatePayload(op.entity, op.payload);

  const wonTimestamps: Record<string, string> = {};
  let hasLostField = false;
  function claimKey(key: string, defaultTimestamp = ''): boolean {
    const isNewer = timestamp > (record.fieldTimestamps[key] ?? defaultTimestamp);
    if (isNewer) wonTimestamps[key] = timestamp;
    else hasLostField = true;
    return isNewer;
  }

  const creationTimestamp = record.fieldTimestamps[CREATION_KEY];
  const wonPayload: Payload = Object.fromEntries(
    Object.entries(change).filter(
      ([field]) => !SEPARATELY_MERGED_KEYS.includes(field) && claimKey(field, creationTimestamp),
    ),
  );
  if (op.entity === 'client') Object.assign(wonPayload, claimAllergyChanges(op, change, claimKey));

  // An upload claims no timestamp, so a replacement of its photo wins whenever it was made.
  const uploadedUrls = selectUploadedUrls({ ...record.payload, ...wonPayload }, change);
  const uploadedUrlCount = Object.keys(uploadedUrls).length;
  if (uploadedUrlCount < (change.uploadedPhotos?.length ?? 0)) hasLostField = true;
  if (Object.keys(wonTimestamps).length + uploadedUrlCount === 0) return { record, hasLostField };

  const payload = applyOpPayload(op.entity, record.payload, { ...wonPayload, ...uploadedUrls });
  assertCrossFieldRules(op.entity, op.entityId, payload);
  const fieldTimestamps = { ...record.fieldTimestamps, ...wonTimestamps };
  const updatedAt = op.createdAt > record.updatedAt ? op.createdAt : record.updatedAt;
  return { record: { ...record, payload, fieldTimestamps, updatedAt }, hasLostField };
}

/** The latest write wins for each field, and a delete beats any edit. */
export function mergeOp(record: StoredRecord | undefined, op: SyncOp): MergeResult {
  if (record?.deleted) return { record, hasLostField: false };
  if (op.op === 'delete') {
    return {
      record: createTombstone({ entity: op.entity, id: op.entityId }, op.createdAt),
      hasLostField: false,
    };
  }
  return record ? updateRecord(record, op) : { record: createRecord(op), hasLostField: false };
}
