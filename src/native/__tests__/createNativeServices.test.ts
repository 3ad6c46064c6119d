import notifee from '@notifee/react-native';
import { hide } from 'react-native-bootsplash';
import { createNativeServices } from '../createNativeServices';
import { DateTimePickerDialog } from '../DateTimePickerDialog';
import { DateTimePickerSheet } from '../DateTimePickerSheet';
import { setPlatform } from './setPlatform';

// An empty mock also proves that creating the services calls nothing in that library.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-apple-authentication', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-localization', () => ({}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-biometrics', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../../../modules/app-switcher/AppSwitcher', () => ({}));
jest.mock('../../../modules/store-billing/StoreBilling', () => ({}));

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee'));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-from-expo-crypto' }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  Config: {
    SERVER_URL: 'https://foilio.test',
    PRIVACY_POLICY_URL: 'https://foilio.test/privacy',
    TERMS_URL: 'https://foilio.test/terms',
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('provides every service and component', () => {
  const services = createNativeServices();
  const entries = Object.entries({ ...services, ...services.components });
  expect(entries.filter(([, service]) => !service)).toEqual([]);
});

test('reads the configuration from .env by default', () => {
  expect(createNativeServices().configuration.serverUrl).toBe('https://foilio.test');
});

test('uses the configuration that the entry point passes', () => {
  const configuration = { serverUrl: 'http://localhost:3000', privacyPolicyUrl: '', termsUrl: '' };
  expect(createNativeServices(configuration).configuration).toBe(configuration);
});

test.each([
  ['ios', DateTimePickerSheet],
  ['android', DateTimePickerDialog],
])('selects the date picker of %s', (platform, expectedPicker) => {
  setPlatform(platform);
  expect(createNativeServices().components.DateTimePicker).toBe(expectedPicker);
});

test('registers the background notification handler before the app renders', () => {
  createNativeServices();
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('creates UUIDs with expo-crypto, because Hermes has no crypto global', () => {
  expect(createNativeServices().createUuid()).toBe('uuid-from-expo-crypto');
});

test('fades the splash screen out', async () => {
  await createNativeServices().hideSplashScreen();
  expect(hide).toHaveBeenCalledWith({ fade: true });
});
