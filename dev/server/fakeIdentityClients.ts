import { randomUUID } from 'node:crypto';
import { emailSchema } from '@foilio/domain/entities/fields';
import {
  createIdentityError,
  type IdentityClients,
  type VerifiedIdentity,
} from '../../server/src/identity/identityClient';

async function verifyFakeIdToken(idToken: string): Promise<VerifiedIdentity> {
  const { data: email } = emailSchema.safeParse(/^fake:(.+)$/.exec(idToken)?.[1]);
  if (!email) throw createIdentityError('idToken must have the form fake:<email>');
  // The random hash lets one fake token sign in repeatedly.
  return {
    subject: email,
    verifiedEmail: email,
    tokenHash: randomUUID(),
    tokenExpiresAt: new Date(),
  };
}

/** Both providers accept the idToken `fake:<email>`. */
export const fakeIdentityClients: IdentityClients = {
  apple: {
    verifySignIn: ({ idToken }) => verifyFakeIdToken(idToken),
    revokeRefreshToken: async () => {},
  },
  google: { verifySignIn: verifyFakeIdToken },
};
