import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@foilio/domain/api/account';
import { HOUR_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import { runTransaction, type Queryable } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createUnavailableError, HttpError } from '../http/HttpError';
import { hashSecret } from './hashSecret';
import { createSignInCodeEmail } from './signInCodeEmail';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_EMAIL = 5;
/** Used codes do not count, because a carrier puts many phones behind one address. */
const MAX_UNUSED_CODES_PER_IP_ADDRESS = 30;

function createLimitError(message: string): HttpError {
  return new HttpError(429, 'too_many_codes', message);
}

/** The locks last until the transaction ends, which makes the counts exact across instances. */
async function assertBelowHourlyLimits(
  transaction: Queryable,
  email: string,
  addressHash: string,
  nowMs: number,
): Promise<void> {
  await transaction.query(
    'SELECT pg_advisory_xact_lock(1, hashtext($1)), pg_advisory_xact_lock(2, hashtext($2))',
    [email, addressHash],
  );
  const oneHourAgo = new Date(nowMs - HOUR_MS);
  const { rows: emailCodes } = await transaction.query(
    'SELECT id FROM sign_in_codes WHERE email = $1 AND created_at > $2',
    [email, oneHourAgo],
  );
  if (emailCodes.length >= MAX_CODES_PER_EMAIL) {
    throw createLimitError(`email is limited to ${MAX_CODES_PER_EMAIL} codes an hour`);
  }
  const { rows: addressCodes } = await transaction.query(
    'SELECT id FROM sign_in_codes WHERE address_hash = $1 AND created_at > $2 AND NOT is_used',
    [addressHash, oneHourAgo],
  );
  if (addressCodes.length >= MAX_UNUSED_CODES_PER_IP_ADDRESS) {
    throw createLimitError(
      `An IP address is limited to ${MAX_UNUSED_CODES_PER_IP_ADDRESS} unused codes an hour`,
    );
  }
}

export async function sendSignInCode(
  { pool, mailer, clock }: ServerDependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashSecret(email + code);
  const addressHash = hashSecret(ipAddress);
  const nowMs = clock.getNowMs();
  await runTransaction(pool, async transaction => {
    await assertBelowHourlyLimits(transaction, email, addressHash, nowMs);
    await transaction.query(
      'INSERT INTO sign_in_codes (email, code_hash, address_hash, created_at) VALUES ($1, $2, $3, $4)',
      [email, codeHash, addressHash, new Date(nowMs)],
    );
  });

  try {
    await mailer.sendEmail(createSignInCodeEmail(email, code));
  } catch (error) {
    // An unsent code does not count toward the hourly limit, unless it was guessed at.
    await pool.query(
      'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND attempt_count = 0',
      [email, codeHash],
    );
    throw createUnavailableError('mail_unavailable', 'The sign-in email could not be sent', error);
  }
}

function createCodeError(errorCode: string, message: string): HttpError {
  return new HttpError(400, errorCode, message, { code: message });
}

/** Only the newest code of an email address is valid. */
export async function consumeSignInCode(
  { pool, clock }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  // One statement counts the attempt and uses the code, so concurrent guesses cannot pass the limit.
  const { rows } = await pool.query<{ is_used: boolean }>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1, is_used = (code_hash = $2)
     WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email = $1)
       AND NOT is_used AND attempt_count < $3 AND created_at > $4
     RETURNING is_used`,
    [
      email,
      hashSecret(email + code),
      MAX_ATTEMPT_COUNT,
      new Date(clock.getNowMs() - CODE_LIFETIME_MS),
    ],
  );
  const [attempt] = rows;
  if (!attempt) {
    throw createCodeError(
      'code_expired',
      `code is expired, already used, or past its ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  if (!attempt.is_used) throw createCodeError('code_incorrect', 'code is incorrect');
}
