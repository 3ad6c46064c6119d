import { createApiClient, getApiErrorCode } from '../../core/api/apiClient';
import type { SqlExecutor } from '../../core/database/Database';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { getAccountDirectory, getDatabaseFileName } from '../../core/session/accountStorage';
import { clearCredentials } from './credentials';

/** The account's database must be closed. */
export async function eraseLocalData(
  { sqlite, files }: DeviceServices,
  stylistId: string,
): Promise<void> {
  await sqlite.deleteDatabase(getDatabaseFileName(stylistId));
  await files.deletePath(getAccountDirectory(stylistId));
}

/**
 * Works offline. The session then stays on the server, but its token exists nowhere: keeping the
 * token for a later request would leave a working credential on a signed-out phone.
 */
export async function signOut(device: DeviceServices, token: string): Promise<void> {
  await clearCredentials(device);
  createApiClient(device.configuration.serverUrl, token)
    .delete('/auth/session')
    .catch(() => undefined);
}

/** Includes the records whose changes the server rejected. */
export async function countUnsyncedRecords(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ recordCount: number }>(
    'SELECT count(DISTINCT entityId) AS recordCount FROM syncOp',
  );
  return row?.recordCount ?? 0;
}

export async function removeAccountFromDevice(
  session: AccountSession,
  device: DeviceServices,
): Promise<void> {
  await signOut(device, session.token);
  await session.close();
  await eraseLocalData(device, session.stylistId);
}

export async function deleteAccount(
  session: AccountSession,
  device: DeviceServices,
): Promise<void> {
  await session.api.delete('/account').catch(error => {
    // An earlier attempt succeeded, and its response was lost.
    if (getApiErrorCode(error) !== 'account_deleted') throw error;
  });
  await removeAccountFromDevice(session, device);
}
