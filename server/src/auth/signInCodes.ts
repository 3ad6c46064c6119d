import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@foilio/domain/api/account';
import { HOUR_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import { runTransaction } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createUnavailableError, HttpError } from '../http/HttpError';
import { hashSecret } from './hashSecret';
import { createSignInCodeEmail } from './signInCodeEmail';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;

export async function sendSignInCode(
  { pool, mailer, clock }: ServerDependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHash = hashSecret(email + code);
  const nowMs = clock.getNowMs();
  await runTransaction(pool, async transaction => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtext($1))', [email]);
    const { rows: recentCodes } = await transaction.query(
      'SELECT id FROM sign_in_codes WHERE email = $1 AND created_at > $2',
      [email, new Date(nowMs - HOUR_MS)],
    );
    if (recentCodes.length >= MAX_CODES_PER_HOUR) {
      throw new HttpError(
        429,
        'too_many_codes',
        `email is limited to ${MAX_CODES_PER_HOUR} codes an hour`,
      );
    }
    await transaction.query(
      'INSERT INTO sign_in_codes (email, code_hash, created_at) VALUES ($1, $2, $3)',
      [email, codeHash, new Date(nowMs)],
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
