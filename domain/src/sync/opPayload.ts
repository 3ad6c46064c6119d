import type { EntityFields, EntityName, Payload } from '../entities/entities';
import { applyTagChanges, mergeAllergyNotes, type AllergyChange } from './allergyChanges';
import { describePhotoUploads, selectUploadedUrls } from './photoUploads';

const TIMING_FIELDS = ['durationMin', 'processingOffsetMin', 'processingDurationMin'] as const;

/** Fields that are valid only together. An op carries the whole group, under one timestamp. */
const FIELD_GROUPS: { [Name in EntityName]?: (keyof EntityFields<Name>)[][] } = {
  client: [['birthDay', 'birthMonth', 'birthYear']],
  visit: [['formulaId', 'formulaCopy']],
  appointment: [
    ['start', ...TIMING_FIELDS],
    ['service', 'serviceId'],
    ['confirmationSentAt', 'confirmedStart'],
  ],
  service: [[...TIMING_FIELDS]],
  timeOff: [['start', 'end']],
  post: [
    ['beforePhotoId', 'beforeUrl'],
    ['afterPhotoId', 'afterUrl'],
  ],
  payment: [['amountCents', 'tipCents']],
  rentRate: [['amountCents', 'period']],
};

export function isSameValue(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}

/** Builds the op payload that turns `baseline` into `baseline` with `changes`. Empty if equal. */
export function createUpdatePayload(
  entity: EntityName,
  baseline: Payload,
  changes: Payload,
): Payload {
  const edited = { ...baseline };
  const payload: Payload = {};
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined || isSameValue(value, baseline[field])) continue;
    edited[field] = value;
    payload[field] = value;
  }
  const groups: string[][] = FIELD_GROUPS[entity] ?? [];
  for (const group of groups.filter(fields => fields.some(field => field in payload))) {
    for (const field of group) payload[field] = edited[field];
  }
  if (entity === 'client') return describeAllergyChanges(baseline, payload);
  return entity === 'post' ? describePhotoUploads(baseline, payload) : payload;
}

function describeAllergyChanges(baseline: AllergyChange, changedFields: AllergyChange): Payload {
  const { allergyTags, ...payload } = changedFields;
  if (allergyTags) {
    const baselineTags = baseline.allergyTags ?? [];
    payload.addedAllergyTags = allergyTags.filter(tag => !baselineTags.includes(tag));
    payload.removedAllergyTags = baselineTags.filter(tag => !allergyTags.includes(tag));
  }
  if (payload.allergyNotes !== undefined) payload.replacedAllergyNotes = baseline.allergyNotes;
  return payload;
}

function applyClientPayload(fields: Payload, payload: Payload): Payload {
  const current: AllergyChange = fields;
  const change: AllergyChange = payload;
  const {
    allergyTags = [],
    addedAllergyTags = [],
    removedAllergyTags = [],
    replacedAllergyNotes = '',
    allergyNotes,
    ...plainFields
  } = change;
  const currentNotes = current.allergyNotes ?? '';
  return {
    ...fields,
    ...plainFields,
    allergyTags: applyTagChanges(
      current.allergyTags ?? [],
      [...allergyTags, ...addedAllergyTags],
      removedAllergyTags,
    ),
    allergyNotes:
      allergyNotes === undefined
        ? currentNotes
        : mergeAllergyNotes(currentNotes, replacedAllergyNotes, allergyNotes),
  };
}

function applyPostPayload(fields: Payload, payload: Payload): Payload {
  const { uploadedPhotos, ...plainFields } = payload;
  const post = { ...fields, ...plainFields };
  return { ...post, ...selectUploadedUrls(post, payload) };
}

/** Applies an op's payload to a record's fields, without regard to timestamps. */
export function applyOpPayload(entity: EntityName, fields: Payload, payload: Payload): Payload {
  if (entity === 'client') return applyClientPayload(fields, payload);
  return entity === 'post' ? applyPostPayload(fields, payload) : { ...fields, ...payload };
}

/** Returns `payload` with the values that `record` has now, after later edits. */
export function correctOpPayload(payload: Payload, record: Payload): Payload {
  const corrected: Payload = {};
  for (const [field, value] of Object.entries(payload)) {
    corrected[field] = field in record ? record[field] : value;
  }
  const { addedAllergyTags, removedAllergyTags }: AllergyChange = payload;
  const { allergyTags = [] }: AllergyChange = record;
  if (addedAllergyTags) {
    corrected.addedAllergyTags = addedAllergyTags.filter(tag => allergyTags.includes(tag));
  }
  if (removedAllergyTags) {
    corrected.removedAllergyTags = removedAllergyTags.filter(tag => !allergyTags.includes(tag));
  }
  return corrected;
}
