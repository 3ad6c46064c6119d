import type { SignInResponse } from '@foilio/domain/api/account';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { useAccountStore, type SessionEnd } from '../../stores/account.store';

export const CREDENTIALS_KEY = 'credentials';

export async function loadCredentials({ secureStorage }: DeviceServices): Promise<void> {
  const json = await secureStorage.getItem(CREDENTIALS_KEY);
  useAccountStore.setState({
    account: json
      ? { status: 'signedIn', credentials: JSON.parse(json) as SignInResponse }
      : { status: 'signedOut' },
  });
}

export async function saveCredentials(
  { secureStorage }: DeviceServices,
  credentials: SignInResponse,
): Promise<void> {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  useAccountStore.setState({ account: { status: 'signedIn', credentials } });
}

/** Returns to sign-in. The account's database and photos stay on the phone, closed. */
export async function clearCredentials(
  device: DeviceServices,
  sessionEnd?: SessionEnd,
): Promise<void> {
  await device.secureStorage.removeItem(CREDENTIALS_KEY);
  useAccountStore.setState({ account: { status: 'signedOut', sessionEnd } });
  await Promise.all([device.notifier.cancelAll(), device.files.clearCache()]);
}
