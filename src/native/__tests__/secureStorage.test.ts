import { setGenericPassword } from 'react-native-keychain';
import { createSecureStorage } from '../secureStorage';
import { createMemoryStorage } from '../../../test/fakes/createMemoryStorage';

jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly' },
    getAllGenericPasswordServices: async () => [...passwords.keys()],
    getGenericPassword: async ({ service }) => passwords.get(service) ?? false,
    resetGenericPassword: async ({ service }) => passwords.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      passwords.set(service, { username, password });
      return { service };
    }),
  };
});

test('keeps a value across launches of one installation', async () => {
  const preferences = createMemoryStorage();
  await createSecureStorage(preferences).setItem('session', 'token');
  expect(await createSecureStorage(preferences).getItem('session')).toBe('token');
});

test('clears the keychain when the installation marker is missing', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('session', 'token');
  expect(await createSecureStorage(createMemoryStorage()).getItem('session')).toBeNull();
});

test('returns null for a removed key', async () => {
  const storage = createSecureStorage(createMemoryStorage());
  await storage.setItem('session', 'token');
  await storage.removeItem('session');
  expect(await storage.getItem('session')).toBeNull();
});

test('stores values that are readable in the background and never leave the device', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('session', 'token');
  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain does not store the value', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  const storage = createSecureStorage(createMemoryStorage());
  await expect(storage.setItem('session', 'token')).rejects.toThrow('did not store');
});
