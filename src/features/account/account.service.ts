import { getApiErrorCode } from '../../core/api/apiClient';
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

export async function signOut(session: AccountSession, device: DeviceServices): Promise<void> {
  await clearCredentials(device);
  // Signing out must work offline. The token is already gone from the phone.
  session.api.delete('/auth/session').catch(() => undefined);
}

export async function removeAccountFromDevice(
  session: AccountSession,
  device: DeviceServices,
): Promise<void> {
  await signOut(session, device);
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
