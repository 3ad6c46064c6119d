import { Image, View } from 'react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import type { DeviceServices } from '../../src/core/device/DeviceServices';
import { createTestClock } from '../support/testClock';
import { createFakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeNotifier } from './createFakeNotifier';
import { createFakePhotoDevice } from './createFakePhotoDevice';
import { createMemoryStorage } from './createMemoryStorage';
import { createNodeSqliteDriver } from './createNodeSqliteDriver';

const US_LOCALE_SETTINGS = {
  country: 'US',
  currency: 'USD',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
  weekStartsOn: 0,
  decimalSeparator: '.',
};

/** An offline phone whose user cancels every system dialog. Its databases are in `directory`. */
export function createFakeDevice(directory: string) {
  const clock = createTestClock();
  const preferences = createMemoryStorage();
  const photoDevice = createFakePhotoDevice();
  return {
    ...photoDevice,
    clock,
    preferences,
    secureStorage: createMemoryStorage(),
    sqlite: createNodeSqliteDriver(directory),
    notifier: createFakeNotifier(clock),
    billing: createFakeBilling({ preferences, clock, createUuid: photoDevice.createUuid }),
    appLifecycle: createFakeAppLifecycle(),
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
    backgroundSync: { registerTask: () => () => {} },
    biometrics: {
      getCapability: async () => 'face',
      authenticate: async () => 'cancelled',
      setAppSwitcherHidden: async () => {},
    },
    socialSignIn: { listProviders: async () => ['apple', 'google'], signIn: async () => null },
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    documentPicker: { pickDocument: async () => null },
    contacts: { listContacts: async () => ({ status: 'denied' }) },
    viewCapture: { capturePng: async () => 'card.png' },
    pdfRenderer: { renderPdf: async () => 'document.pdf', getFontFaceCss: async () => '' },
    sharing: { shareText: async () => {}, shareFile: async () => {} },
    smsComposer: { openComposer: async () => 'opened' },
    clipboard: { copyText: async () => {} },
    links: { openUrl: async () => {}, openAppSettings: async () => {} },
    components: {
      Image,
      DateTimePicker: () => null,
      PdfView: ({ style }) => <View style={style} />,
    },
    getLocaleSettings: () => US_LOCALE_SETTINGS,
    hideSplashScreen: jest.fn(async () => {}),
  } satisfies DeviceServices;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
