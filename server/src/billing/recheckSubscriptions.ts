import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import type { StoreName } from './storeClient';
import {
  fetchSubscription,
  findPurchaserId,
  RECHECK_RETRY_DELAY_MS,
  releaseSubscription,
  saveSubscription,
} from './subscriptions';

const BATCH_SIZE = 100;

interface DueSubscription {
  store: StoreName;
  purchaseId: string;
  stylistId: string;
}

/** Postponing the rows hides them from other instances and schedules the retry of a failure. */
async function claimDueSubscriptions({
  pool,
  clock,
}: ServerDependencies): Promise<DueSubscription[]> {
  const nowMs = clock.getNowMs();
  const { rows } = await pool.query<DueSubscription>(
    `UPDATE subscriptions SET recheck_at = $2 WHERE (store, purchase_id) IN (
       SELECT store, purchase_id FROM subscriptions WHERE recheck_at <= $1
       ORDER BY recheck_at LIMIT $3 FOR UPDATE SKIP LOCKED
     )
     RETURNING store, purchase_id AS "purchaseId", stylist_id AS "stylistId"`,
    [new Date(nowMs), new Date(nowMs + RECHECK_RETRY_DELAY_MS), BATCH_SIZE],
  );
  return rows;
}

async function recheckSubscription(
  dependencies: ServerDependencies,
  { store, purchaseId, stylistId }: DueSubscription,
): Promise<void> {
  const subscription = await fetchSubscription(dependencies.storeClients, store, purchaseId);
  const purchaserId = subscription && (await findPurchaserId(dependencies.pool, subscription));
  const hasOtherPurchaser = purchaserId !== undefined && purchaserId !== stylistId;
  if (!subscription || hasOtherPurchaser) {
    return releaseSubscription(dependencies, store, purchaseId);
  }
  await saveSubscription(dependencies, stylistId, store, subscription);
  if (subscription.purchaseId !== purchaseId) {
    await releaseSubscription(dependencies, store, purchaseId);
  }
  await subscription.acknowledge?.();
}

/** A renewal extends Pro and a lapse ends it. While a store is unreachable, plans do not change. */
export async function recheckSubscriptions(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
): Promise<void> {
  for (const dueSubscription of await claimDueSubscriptions(dependencies)) {
    await recheckSubscription(dependencies, dueSubscription).catch((err: unknown) =>
      log.error({ err }, 'Subscription recheck failed'),
    );
  }
}
