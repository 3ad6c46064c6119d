import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { EntityName, Payload } from '@foilio/domain/entities/entities';
import type { SyncOp, SyncResponse } from '@foilio/domain/sync/protocol';
import { createDevAccount, type DevAccountOptions } from '../../dev/seed/createDevAccount';
import { createTemporaryDatabase } from '../../dev/server/database';
import { findFreePort } from '../../dev/server/findFreePort';
import { startDevServer, type DevServerOptions } from '../../dev/server/startDevServer';
import { createTestClock, TEST_NOW } from './testClock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['createAccount']>>;

export function createUpsertOp(
  entity: EntityName,
  entityId: string,
  payload: Payload,
  createdAt = TEST_NOW,
): SyncOp {
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, createdAt };
}

export function createDeleteOp(entity: EntityName, entityId: string, createdAt = TEST_NOW): SyncOp {
  return { id: randomUUID(), entity, entityId, op: 'delete', payload: {}, createdAt };
}

/** Starts the real server on loopback, with a temporary database and media directory. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'foilio-media-'));
  const clock = createTestClock();
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    clock,
    port: await findFreePort(),
    ...options,
  });

  async function createAccount(accountOptions?: DevAccountOptions) {
    const account = await createDevAccount(server.dependencies, accountOptions);
    const headers = { authorization: `Bearer ${account.token}` };

    async function sync(ops: object[] = [], cursor: number | null = null) {
      const response = await server.app.inject({
        method: 'POST',
        url: '/sync',
        headers,
        body: { cursor, ops },
      });
      if (response.statusCode !== 200)
        throw new Error(`POST /sync returned ${response.statusCode}: ${response.body}`);
      return response.json<SyncResponse>();
    }

    async function findRecord(id: string) {
      return (await sync()).records.find(record => record.id === id);
    }
    return { ...account, headers, sync, findRecord };
  }

  async function close() {
    await server.close();
    await Promise.all([dropDatabase(), rm(mediaDirectory, { recursive: true, force: true })]);
  }
  return { ...server, databaseUrl, mediaDirectory, clock, createAccount, close };
}
