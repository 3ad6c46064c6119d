import type { SocialSignInRequest } from '@foilio/domain/api/account';
import { findOrCreateAccount, type Account } from '../account/accounts';
import { runTransaction, type Queryable } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createUnavailableError, HttpError } from '../http/HttpError';
import { createIdentityError, type IdentityClients, type VerifiedIdentity } from './identityClient';

async function verifyWithProvider(
  { apple, google }: IdentityClients,
  request: SocialSignInRequest,
): Promise<VerifiedIdentity> {
  try {
    if (request.provider === 'apple' && apple) return await apple.verifySignIn(request);
    if (request.provider === 'google' && google) return await google.verifySignIn(request.idToken);
  } catch (error) {
    if (error instanceof HttpError) throw error;
    const message = `Request to provider ${request.provider} failed`;
    throw createUnavailableError('provider_unavailable', message, error);
  }
  const message = `provider ${request.provider} is not configured on this server`;
  throw createUnavailableError('provider_unavailable', message);
}

async function consumeIdToken(database: Queryable, identity: VerifiedIdentity): Promise<void> {
  const { rowCount } = await database.query(
    'INSERT INTO used_id_tokens (token_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [identity.tokenHash, identity.tokenExpiresAt],
  );
  if (rowCount === 0) throw createIdentityError('idToken was already used');
}

/** A new identity joins the account of its verified email address, or gets a new account. */
export async function authenticateIdentity(
  { pool, clock, identityClients }: ServerDependencies,
  request: SocialSignInRequest,
): Promise<Account> {
  const identity = await verifyWithProvider(identityClients, request);
  const key = [request.provider, identity.subject];

  return runTransaction(pool, async transaction => {
    // Concurrent first sign-ins of one identity must create one account.
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', key);
    await consumeIdToken(transaction, identity);
    const { rows } = await transaction.query<Account>(
      `SELECT stylist_id AS "stylistId", email FROM identities JOIN accounts USING (stylist_id)
       WHERE provider = $1 AND subject = $2`,
      key,
    );
    const account =
      rows[0] ?? (await findOrCreateAccount({ pool: transaction, clock }, identity.verifiedEmail));
    await transaction.query(
      `INSERT INTO identities (provider, subject, stylist_id, refresh_token) VALUES ($1, $2, $3, $4)
       ON CONFLICT (provider, subject) DO UPDATE SET refresh_token = excluded.refresh_token`,
      [...key, account.stylistId, identity.refreshToken],
    );
    return account;
  });
}
