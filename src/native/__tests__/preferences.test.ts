import { preferences } from '../preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('returns a stored value', async () => {
  await preferences.setItem('sortOrder', 'name');
  expect(await preferences.getItem('sortOrder')).toBe('name');
});

test('returns null for a removed key', async () => {
  await preferences.setItem('sortOrder', 'name');
  await preferences.removeItem('sortOrder');
  expect(await preferences.getItem('sortOrder')).toBeNull();
});
