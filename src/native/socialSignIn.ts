import type { SocialSignInRequest } from '@foilio/domain/api/account';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { Config } from 'react-native-config';
import type { SocialProvider, SocialSignIn } from '../core/device/identity.types';
import { hasErrorCode } from './hasErrorCode';

function isAppleConfigured(): boolean {
  return Platform.OS === 'ios' && Config.APPLE_SIGN_IN_ENABLED === 'true';
}

function isGoogleConfigured(): boolean {
  // Google's iOS SDK raises an uncaught exception when its URL scheme is not registered.
  const iosSettings = [Config.GOOGLE_IOS_CLIENT_ID, Config.GOOGLE_IOS_URL_SCHEME];
  return [Config.GOOGLE_WEB_CLIENT_ID, ...(Platform.OS === 'ios' ? iosSettings : [])].every(
    Boolean,
  );
}

async function signInWithApple(): Promise<SocialSignInRequest | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      // The library passes this value to Apple unchanged, and the server expects the digest.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { provider: 'apple', idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if (hasErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

async function signInWithGoogle(): Promise<SocialSignInRequest | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    iosClientId: Config.GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // A remembered account skips the account chooser and can return a token that was already used.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken; GOOGLE_WEB_CLIENT_ID must name a web client');
  }
  return { provider: 'google', idToken: response.data.idToken };
}

export const socialSignIn: SocialSignIn = {
  async listProviders() {
    const providers: SocialProvider[] = [];
    if (isAppleConfigured()) providers.push('apple');
    if (isGoogleConfigured()) providers.push('google');
    return providers;
  },

  signIn: provider => (provider === 'apple' ? signInWithApple() : signInWithGoogle()),
};
