import type { KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@foilio/domain/time/durations';
import { SignJWT, type JWTPayload } from 'jose';
import type { Clock } from '../dependencies';

const TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

export interface SigningKey {
  keyId: string;
  privateKey: KeyObject;
}

/** Signs the short-lived JWT with which this server authenticates to Apple or Google. */
export function signServiceToken(
  algorithm: 'ES256' | 'RS256',
  { keyId, privateKey }: SigningKey,
  claims: JWTPayload,
  clock: Clock,
): Promise<string> {
  const nowMs = clock.getNowMs();
  return new SignJWT(claims)
    .setProtectedHeader({ alg: algorithm, kid: keyId, typ: 'JWT' })
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + TOKEN_LIFETIME_MS))
    .sign(privateKey);
}
