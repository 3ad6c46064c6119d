import { emailSchema } from '@foilio/domain/entities/fields';
import { SECOND_MS } from '@foilio/domain/time/durations';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { hashSecret } from '../auth/hashSecret';
import type { Clock } from '../dependencies';
import { createIdentityError, type VerifiedIdentity } from './identityClient';

/** Any other error means that the provider's keys could not be loaded. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  // Apple sends a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

export interface IdTokenRules {
  keySet: JWTVerifyGetKey;
  issuers: string[];
  audiences: string[];
  clock: Clock;
}

export async function verifyIdToken(
  idToken: string,
  { keySet, issuers, audiences, clock }: IdTokenRules,
): Promise<{ identity: VerifiedIdentity; nonce?: string }> {
  const { payload } = await jwtVerify(idToken, keySet, {
    algorithms: ['RS256'],
    issuer: issuers,
    audience: audiences,
    requiredClaims: ['sub', 'exp'],
    currentDate: new Date(clock.getNowMs()),
  }).catch((error: Error) => {
    const isTokenInvalid = INVALID_TOKEN_ERRORS.some(errorClass => error instanceof errorClass);
    throw isTokenInvalid ? createIdentityError(`idToken is invalid: ${error.message}`) : error;
  });

  const claims = claimsSchema.parse(payload);
  return {
    nonce: claims.nonce,
    identity: {
      subject: claims.sub,
      verifiedEmail: claims.email_verified ? claims.email : null,
      // The signature is left out because it has several valid base64url encodings.
      tokenHash: hashSecret(idToken.slice(0, idToken.lastIndexOf('.'))),
      tokenExpiresAt: new Date(claims.exp * SECOND_MS),
    },
  };
}
