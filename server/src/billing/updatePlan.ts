import type { PlanResponse } from '@foilio/domain/api/billing';
import { toInstant } from '@foilio/domain/time/instant';
import { HttpError } from '../http/HttpError';
import type { AccountTransaction } from '../sync/accountTransaction';
import { findRecord } from '../sync/readRecords';
import { updateServerRecord } from '../sync/serverWrites';

/** Derives the plan from the account's subscriptions. After a lapse, `proUntil` is when Pro ended. */
export async function updatePlan(
  transaction: AccountTransaction,
  nowMs: number,
): Promise<PlanResponse> {
  const { client, stylistId } = transaction;
  const stylist = await findRecord(client, stylistId, 'stylist', stylistId);
  if (!stylist) {
    throw new HttpError(409, 'setup_required', 'PUT /account must create the stylist first');
  }

  const { rows } = await client.query<{ entitledUntil: Date }>(
    `SELECT entitled_until AS "entitledUntil" FROM subscriptions
     WHERE stylist_id = $1 AND entitled_until > $2 ORDER BY entitled_until DESC LIMIT 1`,
    [stylistId, new Date(nowMs)],
  );
  const endedAt = stylist.proUntil && toInstant(Math.min(Date.parse(stylist.proUntil), nowMs));
  const plan: PlanResponse = rows[0]
    ? { plan: 'pro', proUntil: rows[0].entitledUntil.toISOString() }
    : { plan: 'free', proUntil: endedAt };
  await updateServerRecord(transaction, 'stylist', stylistId, plan);
  return plan;
}
