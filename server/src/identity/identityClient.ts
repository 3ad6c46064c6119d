import type { SocialSignInRequest } from '@foilio/domain/api/account';
import { HttpError } from '../http/HttpError';

type AppleSignInRequest = Extract<SocialSignInRequest, { provider: 'apple' }>;

export interface VerifiedIdentity {
  subject: string;
  /** Null unless the provider verified the address. */
  verifiedEmail: string | null;
  /** Identifies the ID token, so that it is accepted once. */
  tokenHash: string;
  tokenExpiresAt: Date;
  /** Apple only. It is revoked when the account is deleted. */
  refreshToken?: string;
}

export interface AppleIdentityClient {
  verifySignIn(request: AppleSignInRequest): Promise<VerifiedIdentity>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

export interface GoogleIdentityClient {
  verifySignIn(idToken: string): Promise<VerifiedIdentity>;
}

/** A provider that is not configured has no client. */
export interface IdentityClients {
  apple?: AppleIdentityClient;
  google?: GoogleIdentityClient;
}

/** The status is 400 because the app treats 401 as the end of its session. */
export function createIdentityError(message: string): HttpError {
  return new HttpError(400, 'identity_invalid', message);
}
