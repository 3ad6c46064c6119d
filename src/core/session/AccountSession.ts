import type { Stylist } from '@foilio/domain/entities/stylist';
import type { SyncRequest, SyncResponse } from '@foilio/domain/sync/protocol';
import { MINUTE_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { createApiClient } from '../api/apiClient';
import { refreshClientActivity } from '../database/clientActivity';
import { createDatabase, type Database } from '../database/Database';
import { migrateDatabase } from '../database/migrate';
import { findRecord } from '../database/readRecords';
import type { TableName } from '../database/TableName';
import { upsertRows } from '../database/writeRows';
import type { DeviceServices } from '../device/DeviceServices';
import { exchangePage } from '../sync/exchangePage';
import { RecordWriter } from '../sync/RecordWriter';
import { readSyncState } from '../sync/syncState';
import { getDatabaseFileName } from './accountStorage';

// A full page is 4 MB, which takes longer than the default timeout on a weak connection.
const SYNC_TIMEOUT_MS = 2 * MINUTE_MS;

export type SessionDevice = Pick<
  DeviceServices,
  'sqlite' | 'clock' | 'createUuid' | 'configuration'
>;

export interface DatabaseChange {
  tables: readonly TableName[];
  origin: 'write' | 'sync';
}

/** One signed-in account's database and its connection to the server. */
export interface AccountSession {
  stylistId: string;
  token: string;
  api: AxiosInstance;
  database: Database;
  /** Runs `callback` in one transaction. Inside it, read through `writer`, not `database`. */
  write<Result>(callback: (writer: RecordWriter) => Promise<Result>): Promise<Result>;
  /** Pushes and pulls until nothing is left. One sync runs at a time. Rejects on failure. */
  synchronize(): Promise<void>;
  /** Reports each committed change. Returns the unsubscribe function. */
  subscribeToChanges(listener: (change: DatabaseChange) => void): () => void;
  close(): Promise<void>;
}

async function openDatabase(device: SessionDevice, stylist: Stylist): Promise<Database> {
  const database = createDatabase(
    await device.sqlite.openDatabase(getDatabaseFileName(stylist.id)),
  );
  await migrateDatabase(database);
  if (!(await findRecord(database, 'stylist', stylist.id))) {
    await database.runTransaction(transaction => upsertRows(transaction, 'stylist', [stylist]));
  }
  return database;
}

/** `stylist` is the profile from sign-in. It is used only when the device has no copy yet. */
export async function openAccountSession(
  device: SessionDevice,
  token: string,
  stylist: Stylist,
): Promise<AccountSession> {
  const { clock, createUuid } = device;
  const database = await openDatabase(device, stylist);
  const api = createApiClient(device.configuration.serverUrl, token);
  const listeners = new Set<(change: DatabaseChange) => void>();
  const syncMutex = new Mutex();
  const abortController = new AbortController();
  let closing: Promise<void> | undefined;

  function emitChange(change: DatabaseChange): void {
    if (change.tables.length > 0) listeners.forEach(listener => listener(change));
  }

  async function sendRequest(request: SyncRequest): Promise<SyncResponse> {
    const options = { timeout: SYNC_TIMEOUT_MS, signal: abortController.signal };
    const { data } = await api.post<SyncResponse>('/sync', request, options);
    // A captive portal can answer 200 with its own page, which must not acknowledge the ops.
    if (typeof data?.cursor !== 'number') throw new Error('POST /sync returned no cursor');
    return data;
  }

  return {
    stylistId: stylist.id,
    token,
    api,
    database,

    async write(callback) {
      const { result, changedTables } = await database.runTransaction(async transaction => {
        const { clockOffsetMs } = await readSyncState(transaction);
        const writer = new RecordWriter(
          transaction,
          toInstant(clock.getNowMs() + clockOffsetMs),
          createUuid,
        );
        const callbackResult = await callback(writer);
        await refreshClientActivity(transaction);
        return { result: callbackResult, changedTables: writer.changedTables };
      });
      emitChange({ tables: [...changedTables], origin: 'write' });
      return result;
    },

    synchronize: () =>
      syncMutex.runExclusive(async () => {
        for (let isComplete = false; !isComplete;) {
          const result = await exchangePage({ database, clock, createUuid, sendRequest });
          emitChange({ tables: result.changedTables, origin: 'sync' });
          isComplete = result.isComplete;
        }
      }),

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async close() {
      listeners.clear();
      abortController.abort();
      closing ??= syncMutex.runExclusive(() => database.close());
      await closing;
    },
  };
}
