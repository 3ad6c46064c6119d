import { HOUR_MS } from '@foilio/domain/time/durations';
import { hashSecret } from '../../auth/hashSecret';
import { HttpError } from '../../http/HttpError';
import type { AccountTransaction } from '../../sync/accountTransaction';

export const MAX_REQUEST_COUNT = 10;
export const RATE_LIMIT_WINDOW_MS = HOUR_MS;

/** Throws a 429 at the limit. The account's lock makes the count exact across instances. */
export async function countSubmission(
  { client, stylistId }: AccountTransaction,
  ipAddress: string,
  nowMs: number,
): Promise<void> {
  const { rowCount } = await client.query(
    `INSERT INTO booking_submissions (stylist_id, address_hash, created_at)
     SELECT $1, $2, $3 WHERE $5 > (
       SELECT count(*) FROM booking_submissions
       WHERE stylist_id = $1 AND address_hash = $2 AND created_at > $4
     )`,
    [
      stylistId,
      hashSecret(`${stylistId}:${ipAddress}`),
      new Date(nowMs),
      new Date(nowMs - RATE_LIMIT_WINDOW_MS),
      MAX_REQUEST_COUNT,
    ],
  );
  if (rowCount === 0) {
    throw new HttpError(
      429,
      'rate_limited',
      `Booking requests are limited to ${MAX_REQUEST_COUNT} an hour per IP address and handle`,
    );
  }
}
