import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../core/device/storage.types';

const INSTALLATION_MARKER_KEY = 'installationMarker';

export function createSecureStorage(preferences: KeyValueStorage): KeyValueStorage {
  const mutex = new Mutex();

  // The iOS keychain survives an uninstall and `preferences` does not.
  function clearPreviousInstallation(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (await preferences.getItem(INSTALLATION_MARKER_KEY)) return;
      for (const service of await getAllGenericPasswordServices()) {
        await resetGenericPassword({ service });
      }
      await preferences.setItem(INSTALLATION_MARKER_KEY, 'true');
    });
  }

  return {
    async getItem(key) {
      await clearPreviousInstallation();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await clearPreviousInstallation();
      const result = await setGenericPassword(key, value, {
        service: key,
        // Background sync reads the session token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`The keychain did not store the key ${key}`);
    },

    async removeItem(key) {
      await resetGenericPassword({ service: key });
    },
  };
}
