import type { Client } from '@foilio/domain/entities/clientBook';
import type { SqlExecutor } from '../../core/database/Database';
import { decodeRow } from '../../core/database/rowCodec';
import type { SqlValue } from '../../core/device/storage.types';

export type ClientAllergies = Pick<Client, 'allergyTags' | 'allergyNotes' | 'needsAllergyReview'>;

/** What is shown wherever a client appears. The photo is the after photo of their latest post. */
export interface ClientSummary
  extends ClientAllergies, Pick<Client, 'id' | 'name' | 'phone' | 'birthDay' | 'birthMonth'> {
  photoId: string | null;
  photoUrl: string | null;
}

export const CLIENT_SUMMARY_TABLES = ['client', 'post'] as const;

// Subqueries run only for returned rows. A join would also run for the rows that OFFSET skips.
const LATEST_POST = 'FROM post WHERE clientId = client.id ORDER BY createdAt DESC LIMIT 1';
export const CLIENT_SUMMARY_COLUMNS = `
  id, name, phone, allergyTags, allergyNotes, needsAllergyReview, birthDay, birthMonth,
  (SELECT afterPhotoId ${LATEST_POST}) AS photoId, (SELECT afterUrl ${LATEST_POST}) AS photoUrl`;

/** `clauses` follows `FROM client`. */
export async function listClientSummaries(
  database: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<ClientSummary[]> {
  const rows = await database.query(
    `SELECT ${CLIENT_SUMMARY_COLUMNS} FROM client ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeRow('client', row));
}

/** The id of a deleted client has no entry. */
export async function findClientSummaries(
  database: SqlExecutor,
  ids: readonly (string | null)[],
): Promise<Map<string, ClientSummary>> {
  const clients = await listClientSummaries(
    database,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return new Map(clients.map(client => [client.id, client]));
}

/** `phone` is E.164. Families share numbers, so several clients can match. */
export function findClientsByPhone(database: SqlExecutor, phone: string): Promise<ClientSummary[]> {
  return listClientSummaries(database, 'WHERE phone = ? ORDER BY searchName', [phone]);
}

export function listReferredClients(
  database: SqlExecutor,
  referrerId: string,
): Promise<ClientSummary[]> {
  return listClientSummaries(database, 'WHERE referredByClientId = ? ORDER BY searchName', [
    referrerId,
  ]);
}
