import { DAY_MS, HOUR_MS } from '@foilio/domain/time/durations';
import type { ServerDependencies } from '../dependencies';

/** For this long, a device of a deleted account gets `account_deleted` and can erase its copy. */
const DELETED_SESSION_RETENTION_MS = 365 * DAY_MS;

export async function deleteExpiredRows({ pool, clock }: ServerDependencies): Promise<void> {
  const nowMs = clock.getNowMs();
  const oneHourAgo = new Date(nowMs - HOUR_MS);
  // An expired code counts toward the hourly limit until it is an hour old.
  await pool.query('DELETE FROM sign_in_codes WHERE created_at < $1', [oneHourAgo]);
  await pool.query('DELETE FROM booking_submissions WHERE created_at < $1', [oneHourAgo]);
  // The extra hour covers clock differences between instances.
  await pool.query('DELETE FROM used_id_tokens WHERE expires_at < $1', [oneHourAgo]);
  await pool.query('DELETE FROM sessions WHERE stylist_id IS NULL AND account_deleted_at < $1', [
    new Date(nowMs - DELETED_SESSION_RETENTION_MS),
  ]);
}
