import {
  getRecordKey,
  MAX_RECORDS_PER_PAGE,
  MAX_SYNC_BODY_BYTES,
  type RecordReference,
} from '@foilio/domain/sync/protocol';
import type { Queryable } from '../database/pool';
import { loadStoredRecords } from './storedRecords';

/** An upper bound for the JSON around one record's payload. */
const RECORD_ENVELOPE_BYTES = 160;
/** Leaves room for the rest of the response. */
const MAX_PAGE_BYTES = MAX_SYNC_BODY_BYTES - 256 * 1024;

export interface RecordPage {
  /** JSON text by record key. Payloads pass from PostgreSQL to the device without being parsed. */
  recordJsonByKey: Map<string, string>;
  cursor: number;
  hasMore: boolean;
}

interface PageRow extends RecordReference {
  payload: string;
  updated_at: string;
  deleted: boolean;
  sync_version: string;
  account_version: string;
}

function formatRecordJson(
  { entity, id }: RecordReference,
  payloadJson: string,
  updatedAt: string,
  deleted: boolean,
): string {
  return `{"entity":"${entity}","id":"${id}","payload":${payloadJson},"updatedAt":"${updatedAt}","deleted":${deleted}}`;
}

export async function pullRecords(
  database: Queryable,
  stylistId: string,
  cursor: number,
): Promise<RecordPage> {
  const { rows } = await database.query<PageRow>({
    name: 'pullRecords',
    text: `SELECT page.*, accounts.sync_version AS account_version FROM accounts, LATERAL (
             SELECT *, sum(octet_length(payload) + $4) OVER (ORDER BY sync_version ROWS UNBOUNDED PRECEDING) AS page_bytes
             FROM (
               SELECT entity, id, payload::text, updated_at, deleted, sync_version FROM records
               WHERE stylist_id = $1 AND sync_version > $2
               ORDER BY sync_version LIMIT $3
             ) AS newer
           ) AS page
           WHERE accounts.stylist_id = $1 AND page_bytes <= $5 ORDER BY page.sync_version`,
    values: [stylistId, cursor, MAX_RECORDS_PER_PAGE, RECORD_ENVELOPE_BYTES, MAX_PAGE_BYTES],
  });
  const lastRow = rows.at(-1);
  return {
    recordJsonByKey: new Map(
      rows.map(row => [
        getRecordKey(row.entity, row.id),
        formatRecordJson(row, row.payload, row.updated_at, row.deleted),
      ]),
    ),
    cursor: lastRow ? Number(lastRow.sync_version) : cursor,
    hasMore: lastRow !== undefined && lastRow.sync_version !== lastRow.account_version,
  };
}

/** Adds the current state of `references` to the page, regardless of the cursor. */
export async function addRecordsToPage(
  database: Queryable,
  stylistId: string,
  references: RecordReference[],
  page: RecordPage,
): Promise<void> {
  const missingReferences = references.filter(
    ({ entity, id }) => !page.recordJsonByKey.has(getRecordKey(entity, id)),
  );
  for (const record of await loadStoredRecords(database, stylistId, missingReferences)) {
    const json = formatRecordJson(
      record,
      JSON.stringify(record.payload),
      record.updatedAt,
      record.deleted,
    );
    page.recordJsonByKey.set(getRecordKey(record.entity, record.id), json);
  }
}
