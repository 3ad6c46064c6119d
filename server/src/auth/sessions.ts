import { randomBytes } from 'node:crypto';
import type { SignInResponse } from '@foilio/domain/api/account';
import type { FastifyRequest } from 'fastify';
import type { Account } from '../account/accounts';
import type { Queryable } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import type { App } from '../http/App';
import { HttpError } from '../http/HttpError';
import { findRecord } from '../sync/readRecords';
import { hashSecret } from './hashSecret';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes behind `requireSession`. */
    stylistId: string;
  }
}

export async function createSession(
  { pool, clock }: ServerDependencies,
  { stylistId, email }: Account,
): Promise<SignInResponse> {
  const token = randomBytes(32).toString('base64url');
  await pool.query(
    'INSERT INTO sessions (token_hash, stylist_id, created_at) VALUES ($1, $2, $3)',
    [hashSecret(token), stylistId, new Date(clock.getNowMs())],
  );
  return { token, email, stylist: await findRecord(pool, stylistId, 'stylist', stylistId) };
}

function getTokenHash(request: FastifyRequest): string {
  return hashSecret(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

export async function findSession(
  database: Queryable,
  request: FastifyRequest,
): Promise<{ stylistId: string | null } | undefined> {
  const { rows } = await database.query<{ stylistId: string | null }>({
    name: 'findSession',
    text: 'SELECT stylist_id AS "stylistId" FROM sessions WHERE token_hash = $1',
    values: [getTokenHash(request)],
  });
  return rows[0];
}

export async function deleteSession(database: Queryable, request: FastifyRequest): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [getTokenHash(request)]);
}

export function createAccountDeletedError(): HttpError {
  return new HttpError(401, 'account_deleted', 'The account of this token was deleted');
}

/** Authenticates every route of `app` before its body is read. */
export function requireSession(app: App, database: Queryable): void {
  app.decorateRequest('stylistId', '');
  app.addHook('onRoute', route => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  app.addHook('onRequest', async request => {
    const session = await findSession(database, request);
    if (!session) throw new HttpError(401, 'unauthorized', 'Bearer token is missing or invalid');
    if (!session.stylistId) throw createAccountDeletedError();
    request.stylistId = session.stylistId;
  });
}
