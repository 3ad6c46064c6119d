import type { Payload } from '@foilio/domain/entities/entities';
import type { RecordReference, SyncRecord } from '@foilio/domain/sync/protocol';
import type { Queryable } from '../database/pool';
import type { AccountTransaction } from './accountTransaction';

export interface StoredRecord extends SyncRecord {
  /** The `createdAt` and id of the op that last wrote each field. See `mergeOp`. */
  fieldTimestamps: Record<string, string>;
}

const STORED_RECORD_COLUMNS =
  'entity, id, payload, field_timestamps AS "fieldTimestamps", updated_at AS "updatedAt", deleted';

export function createTombstone({ entity, id }: RecordReference, updatedAt: string): StoredRecord {
  return { entity, id, payload: {}, fieldTimestamps: {}, updatedAt, deleted: true };
}

export async function loadStoredRecords(
  database: Queryable,
  stylistId: string,
  references: RecordReference[],
): Promise<StoredRecord[]> {
  if (references.length === 0) return [];
  // LIMIT keeps this one index lookup per key, also while a new account has no statistics.
  const { rows } = await database.query<StoredRecord>({
    name: 'loadStoredRecords',
    text: `SELECT record.* FROM unnest($2::text[], $3::uuid[]) AS key (entity, id), LATERAL (
             SELECT ${STORED_RECORD_COLUMNS} FROM records
             WHERE stylist_id = $1 AND entity = key.entity AND id = key.id LIMIT 1
           ) AS record`,
    values: [stylistId, references.map(({ entity }) => entity), references.map(({ id }) => id)],
  });
  return rows;
}

export async function loadReferencingRecords(
  { client, stylistId }: AccountTransaction,
  entity: RecordReference['entity'],
  referenceField: keyof Payload,
  referencedIds: string[],
): Promise<StoredRecord[]> {
  const { rows } = await client.query<StoredRecord>(
    `SELECT ${STORED_RECORD_COLUMNS} FROM records
     WHERE stylist_id = $1 AND entity = $2 AND payload ->> $3 = ANY($4)`,
    [stylistId, entity, referenceField, referencedIds],
  );
  return rows;
}

export async function listDeletedClientIds(
  { client, stylistId }: AccountTransaction,
  clientIds: string[],
): Promise<string[]> {
  if (clientIds.length === 0) return [];
  const { rows } = await client.query<{ id: string }>({
    name: 'listDeletedClientIds',
    text: `SELECT id FROM unnest($2::uuid[]) AS key (id) WHERE (
             SELECT deleted FROM records WHERE stylist_id = $1 AND entity = 'client' AND id = key.id
           )`,
    values: [stylistId, clientIds],
  });
  return rows.map(({ id }) => id);
}

/** Gives each record the account's next version, in array order. */
export async function saveStoredRecords(
  { client, stylistId }: AccountTransaction,
  records: StoredRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await client.query({
    name: 'saveStoredRecords',
    text: `WITH account AS (
             UPDATE accounts SET sync_version = sync_version + $3 WHERE stylist_id = $1
             RETURNING sync_version - $3 AS previous_version
           ), sync_commit AS (
             INSERT INTO sync_commits (stylist_id, last_version) SELECT $1, previous_version + $3 FROM account
           )
           INSERT INTO records (stylist_id, entity, id, payload, field_timestamps, updated_at, deleted, sync_version)
           SELECT $1, entity, id, payload, "fieldTimestamps", "updatedAt", deleted, previous_version + ordinality
           FROM account, ROWS FROM (
             jsonb_to_recordset($2)
             AS (entity text, id uuid, payload jsonb, "fieldTimestamps" jsonb, "updatedAt" text, deleted boolean)
           ) WITH ORDINALITY
           ON CONFLICT (stylist_id, entity, id) DO UPDATE SET
             payload = excluded.payload, field_timestamps = excluded.field_timestamps,
             updated_at = excluded.updated_at, deleted = excluded.deleted, sync_version = excluded.sync_version`,
    values: [stylistId, JSON.stringify(records), records.length],
  });
}
