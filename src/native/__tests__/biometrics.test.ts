import { NativeModules } from 'react-native';
import { AppSwitcher } from '../../../modules/app-switcher/AppSwitcher';
import { biometrics } from '../biometrics';

jest.mock('../../../modules/app-switcher/AppSwitcher', () => ({
  AppSwitcher: { setHidden: jest.fn() },
}));
jest.mock('react-native-biometrics', () => {
  const nativeModules = jest.requireActual('react-native').NativeModules;
  nativeModules.ReactNativeBiometrics = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
  return jest.requireActual('react-native-biometrics');
});

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;

test.each([
  ['FaceID', 'face'],
  ['TouchID', 'fingerprint'],
  ['Biometrics', 'fingerprint'],
])('reports the sensor %s as %s', async (biometryType, expectedCapability) => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType });
  expect(await biometrics.getCapability()).toBe(expectedCapability);
});

test('reports a passcode when no biometrics are enrolled', async () => {
  isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) => ({
    available: allowDeviceCredentials,
    biometryType: 'FaceID',
  }));
  expect(await biometrics.getCapability()).toBe('passcode');
});

test('reports none without biometrics and a passcode', async () => {
  isSensorAvailable.mockResolvedValue({ available: false });
  expect(await biometrics.getCapability()).toBe('none');
});

test('authenticates with the passcode as fallback', async () => {
  simplePrompt.mockResolvedValue({ success: true });
  expect(await biometrics.authenticate('Unlock Foilio')).toBe('success');
  expect(simplePrompt).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock Foilio', allowDeviceCredentials: true }),
  );
});

test('reports a cancelled prompt', async () => {
  simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await biometrics.authenticate('Unlock Foilio')).toBe('cancelled');
});

test('reports a rejected prompt as failed', async () => {
  simplePrompt.mockRejectedValue(new Error('Too many attempts'));
  expect(await biometrics.authenticate('Unlock Foilio')).toBe('failed');
});

test('hides the app in the recents screen', async () => {
  await biometrics.setAppSwitcherHidden(true);
  expect(AppSwitcher.setHidden).toHaveBeenCalledWith(true);
});
