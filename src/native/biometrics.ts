import ReactNativeBiometrics from 'react-native-biometrics';
import { AppSwitcher } from '../../modules/app-switcher/AppSwitcher';
import type { Biometrics } from '../core/device/identity.types';

function createAuthenticator(allowDeviceCredentials: boolean) {
  return new ReactNativeBiometrics({ allowDeviceCredentials });
}

export const biometrics: Biometrics = {
  async getCapability() {
    // With device credentials allowed, a phone that has only a passcode also reports a sensor.
    const sensor = await createAuthenticator(false).isSensorAvailable();
    if (sensor.available) return sensor.biometryType === 'FaceID' ? 'face' : 'fingerprint';
    const passcode = await createAuthenticator(true).isSensorAvailable();
    return passcode.available ? 'passcode' : 'none';
  },

  async authenticate(promptMessage) {
    try {
      const { success } = await createAuthenticator(true).simplePrompt({ promptMessage });
      return success ? 'success' : 'cancelled';
    } catch {
      return 'failed';
    }
  },

  async setAppSwitcherHidden(isHidden) {
    await AppSwitcher?.setHidden(isHidden);
  },
};
