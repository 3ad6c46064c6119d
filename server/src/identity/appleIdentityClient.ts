import { createRemoteJWKSet, decodeJwt } from 'jose';
import { z } from 'zod';
import { hashSecret } from '../auth/hashSecret';
import type { Clock } from '../dependencies';
import { assertSuccess, ExternalServiceError, fetchExternal } from '../http/fetchExternal';
import { signServiceToken, type SigningKey } from '../http/signServiceToken';
import { createIdentityError, type AppleIdentityClient } from './identityClient';
import { verifyIdToken } from './verifyIdToken';

const APPLE_ISSUER = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export interface AppleSignInConfig extends SigningKey {
  bundleId: string;
  teamId: string;
}

export function createAppleIdentityClient(
  config: AppleSignInConfig,
  clock: Clock,
  baseUrl = APPLE_ISSUER,
): AppleIdentityClient {
  const keySet = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`));
  const rules = { keySet, issuers: [APPLE_ISSUER], audiences: [config.bundleId], clock };

  async function postForm(path: string, fields: Record<string, string>) {
    const claims = { iss: config.teamId, sub: config.bundleId, aud: APPLE_ISSUER };
    const body = new URLSearchParams({
      ...fields,
      client_id: config.bundleId,
      client_secret: await signServiceToken('ES256', config, claims, clock),
    });
    return fetchExternal(baseUrl + path, { method: 'POST', body });
  }

  /** Returns the refresh token. */
  async function exchangeAuthorizationCode(code: string, subject: string): Promise<string> {
    const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
    if (response.status === 400) {
      const { error } = errorResponseSchema.parse(JSON.parse(response.body));
      throw error === 'invalid_grant'
        ? createIdentityError('authorizationCode is invalid, expired or already used')
        : new ExternalServiceError(`Apple /auth/token returned ${error}`);
    }
    assertSuccess(response, 'Apple /auth/token');
    const tokens = tokenResponseSchema.parse(JSON.parse(response.body));
    if (decodeJwt(tokens.id_token).sub !== subject) {
      throw createIdentityError('authorizationCode and idToken belong to different users');
    }
    return tokens.refresh_token;
  }

  return {
    async verifySignIn(request) {
      const { identity, nonce } = await verifyIdToken(request.idToken, rules);
      if (nonce !== hashSecret(request.nonce)) {
        throw createIdentityError('nonce does not match idToken');
      }
      const refreshToken = await exchangeAuthorizationCode(
        request.authorizationCode,
        identity.subject,
      );
      return { ...identity, refreshToken };
    },

    async revokeRefreshToken(token) {
      const response = await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      assertSuccess(response, 'Apple /auth/revoke');
    },
  };
}
