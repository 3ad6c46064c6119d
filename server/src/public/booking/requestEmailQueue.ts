import { DAY_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from '../../database/pool';
import type { ServerDependencies } from '../../dependencies';
import type { Email } from '../../mail/mailer';
import type { AccountTransaction } from '../../sync/accountTransaction';
import { findRecord } from '../../sync/readRecords';
import { createRequestEmail } from './requestEmail';

const RETRY_DELAY_MS = 10 * MINUTE_MS;
const RETRY_PERIOD_MS = DAY_MS;
/** A batch in which every SMTP connection times out must finish within `RETRY_DELAY_MS`. */
const BATCH_SIZE = 20;

interface QueuedEmail {
  stylistId: string;
  requestId: string;
}

/** Schedules the first retry. The caller makes the first attempt after the commit. */
export async function enqueueRequestEmail(
  { client, stylistId }: AccountTransaction,
  requestId: string,
  nowMs: number,
): Promise<void> {
  await client.query(
    'INSERT INTO pending_request_emails (stylist_id, request_id, retry_at) VALUES ($1, $2, $3)',
    [stylistId, requestId, new Date(nowMs + RETRY_DELAY_MS)],
  );
}

/** Returns null for an answered, erased or old request, and for an account without an address. */
async function loadRequestEmail(
  database: Queryable,
  { stylistId, requestId }: QueuedEmail,
  nowMs: number,
): Promise<Email | null> {
  const request = await findRecord(database, stylistId, 'bookingRequest', requestId);
  if (request?.status !== 'pending') return null;
  if (nowMs - Date.parse(request.createdAt) > RETRY_PERIOD_MS) return null;
  const [{ rows }, stylist, post] = await Promise.all([
    database.query<{ email: string | null }>('SELECT email FROM accounts WHERE stylist_id = $1', [
      stylistId,
    ]),
    findRecord(database, stylistId, 'stylist', stylistId),
    request.postId === null ? null : findRecord(database, stylistId, 'post', request.postId),
  ]);
  const address = rows[0]?.email;
  return address && stylist ? createRequestEmail(address, stylist, request, post) : null;
}

/** After a failure the email stays in the queue. */
export async function sendRequestEmail(
  { pool, mailer, clock }: ServerDependencies,
  queuedEmail: QueuedEmail,
): Promise<void> {
  const email = await loadRequestEmail(pool, queuedEmail, clock.getNowMs());
  if (email) await mailer.sendEmail(email);
  await pool.query('DELETE FROM pending_request_emails WHERE stylist_id = $1 AND request_id = $2', [
    queuedEmail.stylistId,
    queuedEmail.requestId,
  ]);
}

export async function retryRequestEmails(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  const nowMs = dependencies.clock.getNowMs();
  // Postponing the rows hides them from other instances and schedules the next retry.
  const { rows } = await dependencies.pool.query<QueuedEmail>(
    `UPDATE pending_request_emails SET retry_at = $2 WHERE (stylist_id, request_id) IN (
       SELECT stylist_id, request_id FROM pending_request_emails WHERE retry_at <= $1
       ORDER BY retry_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     RETURNING stylist_id AS "stylistId", request_id AS "requestId"`,
    [new Date(nowMs), new Date(nowMs + RETRY_DELAY_MS), BATCH_SIZE],
  );
  for (const queuedEmail of rows) {
    await sendRequestEmail(dependencies, queuedEmail).catch((err: unknown) =>
      log.error({ err }, 'Request email failed'),
    );
  }
}
