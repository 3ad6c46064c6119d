import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Config } from 'react-native-config';
import { socialSignIn } from '../socialSignIn';
import { setPlatform } from './setPlatform';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));
jest.mock('react-native-config', () => ({ Config: {} }));

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(Config, {
    APPLE_SIGN_IN_ENABLED: 'true',
    GOOGLE_WEB_CLIENT_ID: 'web-id',
    GOOGLE_IOS_CLIENT_ID: 'ios-id',
    GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.ios-id',
  });
});

describe('listProviders', () => {
  test.each([
    ['ios', ['apple', 'google']],
    ['android', ['google']],
  ])('lists the providers that %s supports', async (platform, expectedProviders) => {
    setPlatform(platform);
    expect(await socialSignIn.listProviders()).toEqual(expectedProviders);
  });

  test.each([
    ['APPLE_SIGN_IN_ENABLED', ['google']],
    ['GOOGLE_WEB_CLIENT_ID', ['apple']],
    ['GOOGLE_IOS_CLIENT_ID', ['apple']],
    ['GOOGLE_IOS_URL_SCHEME', ['apple']],
  ])('omits a provider when %s is empty', async (settingName, expectedProviders) => {
    Config[settingName] = '';
    expect(await socialSignIn.listProviders()).toEqual(expectedProviders);
  });
});

describe('Apple', () => {
  test('sends the digest of the nonce to Apple and the raw nonce to the server', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
    expect(await socialSignIn.signIn('apple')).toEqual({
      provider: 'apple',
      idToken: 'jwt',
      nonce: 'raw-nonce',
      authorizationCode: 'code',
    });
    expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: 'SHA-256(raw-nonce)' });
  });

  test('resolves to null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await socialSignIn.signIn('apple')).toBeNull();
  });

  test('rejects with any other error', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    await expect(socialSignIn.signIn('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describe('Google', () => {
  test('returns the id token for the configured clients', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'jwt' } });
    expect(await socialSignIn.signIn('google')).toEqual({ provider: 'google', idToken: 'jwt' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
    });
  });

  test('signs the remembered account out first', async () => {
    GoogleSignin.signIn.mockImplementation(async () => {
      expect(GoogleSignin.signOut).toHaveBeenCalled();
      return { type: 'cancelled' };
    });
    await socialSignIn.signIn('google');
    expect.assertions(1);
  });

  test('resolves to null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled' });
    expect(await socialSignIn.signIn('google')).toBeNull();
  });

  test('rejects a response without an id token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
    await expect(socialSignIn.signIn('google')).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});
