import type { DeviceServices } from '../../../src/core/device/DeviceServices';
import { appStateStore, output, settingsStore } from '../previewState';

const SYSTEM_SCREEN_DURATION_MS = 200;

/** The app leaves the foreground while a system screen is open, then returns. */
async function showSystemScreen(status: 'inactive' | 'background'): Promise<void> {
  appStateStore.setState({ status });
  await new Promise(resolve => setTimeout(resolve, SYSTEM_SCREEN_DURATION_MS));
  appStateStore.setState({ status: 'active' });
}

/** Fakes that record their calls in `output`. */
export const recordingServices: Pick<
  DeviceServices,
  'sharing' | 'smsComposer' | 'clipboard' | 'links' | 'biometrics'
> = {
  sharing: {
    shareText: async text => void output.sharedTexts.push(text),
    shareFile: async file => void output.sharedFiles.push(file),
  },
  smsComposer: {
    async openComposer(phone, body) {
      if (!settingsStore.getState().hasSmsComposer) return 'unavailable';
      output.composedTexts.push({ phone, body });
      setTimeout(() => void showSystemScreen('background'));
      return 'opened';
    },
  },
  clipboard: { copyText: async text => void output.copiedTexts.push(text) },
  links: {
    openUrl: async url => void output.openedUrls.push(url),
    openAppSettings: async () => void output.openedUrls.push('app-settings:'),
  },
  biometrics: {
    getCapability: async () => (settingsStore.getState().hasBiometrics ? 'face' : 'none'),
    async authenticate(promptMessage) {
      output.biometricPrompts.push(promptMessage);
      if (!settingsStore.getState().acceptsBiometrics) return 'cancelled';
      await showSystemScreen('inactive');
      return 'success';
    },
    setAppSwitcherHidden: async () => {},
  },
};
