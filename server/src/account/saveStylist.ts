import type { AccountRequest } from '@foilio/domain/api/account';
import type { Stylist } from '@foilio/domain/entities/stylist';
import { toInstant } from '@foilio/domain/time/instant';
import type { Queryable } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import { runAccountTransaction } from '../sync/accountTransaction';
import { findRecord } from '../sync/readRecords';
import { createServerRecord, updateServerRecord } from '../sync/serverWrites';

async function reserveHandle(
  database: Queryable,
  stylistId: string,
  handle: string,
): Promise<void> {
  const { rowCount } = await database.query(
    `INSERT INTO handles (handle, stylist_id) VALUES ($1, $2)
     ON CONFLICT (handle) DO UPDATE SET handle = excluded.handle WHERE handles.stylist_id = $2`,
    [handle, stylistId],
  );
  if (rowCount === 0) {
    const message = 'handle belongs to another account';
    throw new HttpError(409, 'handle_taken', message, { handle: message });
  }
}

/** Creates the stylist. Afterwards it changes only the handle, because the other fields sync. */
export function saveStylist(
  { pool, clock }: ServerDependencies,
  stylistId: string,
  profile: AccountRequest,
): Promise<Stylist> {
  return runAccountTransaction(pool, stylistId, async transaction => {
    await reserveHandle(transaction.client, stylistId, profile.handle);
    const stylist = await findRecord(transaction.client, stylistId, 'stylist', stylistId);
    if (!stylist) {
      return createServerRecord(
        transaction,
        'stylist',
        stylistId,
        profile,
        toInstant(clock.getNowMs()),
      );
    }
    await updateServerRecord(transaction, 'stylist', stylistId, { handle: profile.handle });
    return { ...stylist, handle: profile.handle };
  });
}
