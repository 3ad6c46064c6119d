import { SECOND_MS } from '@foilio/domain/time/durations';
import type { DeviceServices } from '../../../src/core/device/DeviceServices';
import type { SocialSignIn } from '../../../src/core/device/identity.types';
import { createFakeNotifier } from '../../../test/fakes/createFakeNotifier';
import { createFakeBilling } from '../../fakes/createFakeBilling';
import type { PreviewControls } from '../PreviewControls';
import { appStateStore, output, settingsStore } from '../previewState';
import { SERVER_URL } from '../serverUrl';
import { previewComponents } from './components';
import { createPreviewFiles } from './files';
import { createPreviewPhotoPicker, previewContacts, previewDocumentPicker } from './pickers';
import { recordingServices } from './recorders';
import { previewImageProcessor, previewPdfRenderer, previewViewCapture } from './rendering';
import { createPreviewSqlite } from './sqlite';
import {
  getPreviewLocaleSettings,
  previewAppLifecycle,
  previewClock,
  previewConnectivity,
  previewStorage,
  simulateAirplaneMode,
} from './system';

const fakeSocialSignIn: SocialSignIn = {
  listProviders: async () => ['apple', 'google'],
  async signIn(provider) {
    const idToken = `fake:${provider}@foilio.test`;
    return provider === 'apple'
      ? { provider, idToken, nonce: 'fake', authorizationCode: 'fake' }
      : { provider, idToken };
  },
};

function createPreviewNotifier() {
  const notifier = createFakeNotifier(previewClock);
  function applySettings(): void {
    notifier.permission = settingsStore.getState().allowsNotifications ? 'granted' : 'denied';
    notifier.deliverDue();
  }
  applySettings();
  settingsStore.subscribe(applySettings);
  setInterval(notifier.deliverDue, SECOND_MS);
  return notifier;
}

export async function createPreviewDevice(): Promise<{
  device: DeviceServices;
  controls: PreviewControls;
}> {
  simulateAirplaneMode();
  const basics = {
    clock: previewClock,
    preferences: previewStorage,
    createUuid: () => crypto.randomUUID(),
  };
  const notifier = createPreviewNotifier();
  const billing = createFakeBilling(basics);

  const device: DeviceServices = {
    ...basics,
    ...recordingServices,
    notifier,
    billing,
    sqlite: await createPreviewSqlite(),
    files: await createPreviewFiles(),
    secureStorage: previewStorage,
    photoPicker: createPreviewPhotoPicker(),
    imageProcessor: previewImageProcessor,
    viewCapture: previewViewCapture,
    pdfRenderer: previewPdfRenderer,
    socialSignIn: fakeSocialSignIn,
    contacts: previewContacts,
    documentPicker: previewDocumentPicker,
    connectivity: previewConnectivity,
    appLifecycle: previewAppLifecycle,
    backgroundSync: { registerTask: () => () => {} },
    configuration: {
      serverUrl: SERVER_URL,
      privacyPolicyUrl: 'https://foilio.test/privacy',
      termsUrl: 'https://foilio.test/terms',
    },
    components: previewComponents,
    getLocaleSettings: getPreviewLocaleSettings,
    hideSplashScreen: async () => {},
  };

  const controls: PreviewControls = {
    output,
    notifier,
    billing,
    clock: previewClock,
    getSettings: settingsStore.getState,
    changeSettings: changes => void settingsStore.setState(changes),
    setNow: instant =>
      void settingsStore.setState({ clockOffsetMs: Date.parse(instant) - Date.now() }),
    advanceClock: durationMs =>
      void settingsStore.setState(({ clockOffsetMs }) => ({
        clockOffsetMs: clockOffsetMs + durationMs,
      })),
    setAppState: status => appStateStore.setState({ status }),
  };
  return { device, controls };
}
