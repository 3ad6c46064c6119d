import { createRemoteJWKSet } from 'jose';
import type { Clock } from '../dependencies';
import type { GoogleIdentityClient } from './identityClient';
import { verifyIdToken } from './verifyIdToken';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleIdentityClient(
  clientIds: string[],
  clock: Clock,
  keysUrl = GOOGLE_KEYS_URL,
): GoogleIdentityClient {
  const keySet = createRemoteJWKSet(new URL(keysUrl));
  const rules = { keySet, issuers: GOOGLE_ISSUERS, audiences: clientIds, clock };
  return {
    async verifySignIn(idToken) {
      const { identity } = await verifyIdToken(idToken, rules);
      return identity;
    },
  };
}
