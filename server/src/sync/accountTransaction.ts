import type { Pool, PoolClient } from 'pg';
import { createAccountDeletedError } from '../auth/sessions';
import { runTransaction } from '../database/pool';

export interface AccountTransaction {
  client: PoolClient;
  stylistId: string;
  /** The account's version when the transaction began. */
  initialVersion: number;
}

/**
 * Holds the account's row lock, so its versions commit in ascending order and a cursor never
 * skips a record.
 */
export function runAccountTransaction<Result>(
  pool: Pool,
  stylistId: string,
  callback: (transaction: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async client => {
    const { rows } = await client.query<{ sync_version: string }>({
      name: 'lockAccount',
      text: 'SELECT sync_version FROM accounts WHERE stylist_id = $1 FOR NO KEY UPDATE',
      values: [stylistId],
    });
    if (!rows[0]) throw createAccountDeletedError();
    return callback({ client, stylistId, initialVersion: Number(rows[0].sync_version) });
  });
}
