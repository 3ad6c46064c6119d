import { randomUUID } from 'node:crypto';
import type { EntityInput, EntityName } from '@foilio/domain/entities/entities';
import type { SyncResponse } from '@foilio/domain/sync/protocol';
import { toInstant } from '@foilio/domain/time/instant';
import type { DevAccount, DevAccountOptions } from '../../../dev/seed/createDevAccount';
import { TEST_NOW } from '../../support/testClock';

export function getServerUrl(path = ''): string {
  return process.env.E2E_SERVER_URL + path;
}

export async function postJson<Result>(
  path: string,
  body: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(getServerUrl(path), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export function createAccount(options: DevAccountOptions = {}): Promise<DevAccount> {
  return postJson('/dev/accounts', options);
}

let pushCount = 0;

/** Writes a record as another device would, and returns its id. With `id`, it edits that record. */
export async function pushRecord<Name extends EntityName>(
  account: DevAccount,
  entity: Name,
  payload: Partial<EntityInput<Name>>,
  id: string = randomUUID(),
): Promise<string> {
  // Equal timestamps would let a random op id decide between two pushes.
  const createdAt = toInstant(Date.parse(TEST_NOW) + pushCount++);
  const op = { id: randomUUID(), entity, entityId: id, op: 'upsert', payload, createdAt };
  const { rejectedOps } = await postJson<SyncResponse>('/sync', { ops: [op] }, account.token);
  if (rejectedOps[0]) throw new Error(rejectedOps[0].message);
  return id;
}

export async function listServerRecords(account: DevAccount, entity: EntityName) {
  const { records } = await postJson<SyncResponse>('/sync', {}, account.token);
  return records
    .filter(record => record.entity === entity && !record.deleted)
    .map(({ id, payload }) => ({ id, ...payload }));
}

/** Newest first. */
export async function listEmails(to: string) {
  const response = await fetch(getServerUrl('/dev/inbox.json'));
  const emails: { to: string; subject: string; text: string; html: string }[] =
    await response.json();
  return emails.filter(email => email.to === to);
}
