import type { SignInResponse } from '@foilio/domain/api/account';
import type { DeviceServices } from '../../core/device/DeviceServices';
import { useAccountStore, type SessionEnd } from '../../stores/account.store';

const CREDENTIALS_KEY = 'credentials';
const SESSION_END_KEY = 'sessionEnd';

export async function loadCredentials({
  secureStorage,
  preferences,
}: DeviceServices): Promise<void> {
  const credentialsJson = await secureStorage.getItem(CREDENTIALS_KEY);
  if (credentialsJson) {
    const credentials = JSON.parse(credentialsJson) as SignInResponse;
    useAccountStore.setState({ account: { status: 'signedIn', credentials, isNewSignIn: false } });
  } else {
    const sessionEnd = JSON.parse(
      (await preferences.getItem(SESSION_END_KEY)) ?? 'null',
    ) as SessionEnd | null;
    useAccountStore.setState({ account: { status: 'signedOut', sessionEnd } });
  }
}

export async function saveCredentials(
  { secureStorage }: DeviceServices,
  credentials: SignInResponse,
): Promise<void> {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  useAccountStore.setState({ account: { status: 'signedIn', credentials, isNewSignIn: true } });
}

/** Returns to sign-in. The account's database and photos stay on the phone, closed. */
export async function clearCredentials(
  device: DeviceServices,
  sessionEnd: SessionEnd | null = null,
): Promise<void> {
  await device.secureStorage.removeItem(CREDENTIALS_KEY);
  useAccountStore.setState({ account: { status: 'signedOut', sessionEnd } });
  await Promise.all([
    device.notifier.cancelAll(),
    device.files.clearCache(),
    sessionEnd
      ? device.preferences.setItem(SESSION_END_KEY, JSON.stringify(sessionEnd))
      : device.preferences.removeItem(SESSION_END_KEY),
  ]);
}
