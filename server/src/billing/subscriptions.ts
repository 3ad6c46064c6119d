import type { PlanResponse } from '@foilio/domain/api/billing';
import { idSchema } from '@foilio/domain/entities/fields';
import { DAY_MS, MINUTE_MS } from '@foilio/domain/time/durations';
import type { Queryable } from '../database/pool';
import type { ServerDependencies } from '../dependencies';
import { createUnavailableError, HttpError } from '../http/HttpError';
import { runAccountTransaction } from '../sync/accountTransaction';
import type { StoreClients, StoreName, StoreSubscription } from './storeClient';
import { updatePlan } from './updatePlan';

export const RECHECK_RETRY_DELAY_MS = 15 * MINUTE_MS;
/** Bounds how long a refund or a recovered payment stays undetected. */
const MAX_RECHECK_DELAY_MS = DAY_MS;

export async function fetchSubscription(
  storeClients: StoreClients,
  store: StoreName,
  purchaseId: string,
): Promise<StoreSubscription | null> {
  const client = storeClients[store];
  if (!client) {
    const message = `store ${store} is not configured on this server`;
    throw createUnavailableError('store_unavailable', message);
  }
  return client.fetchSubscription(purchaseId).catch((error: unknown) => {
    throw createUnavailableError('store_unavailable', `Request to store ${store} failed`, error);
  });
}

/** Returns undefined when the purchase names no account, or a deleted one. */
export async function findPurchaserId(
  database: Queryable,
  subscription: StoreSubscription,
): Promise<string | undefined> {
  const { data: purchaserId } = idSchema.safeParse(subscription.purchaserId);
  const { rowCount } = await database.query('SELECT 1 FROM accounts WHERE stylist_id = $1', [
    purchaserId,
  ]);
  return rowCount === 0 ? undefined : purchaserId;
}

export function createOtherAccountError(): HttpError {
  const message = 'The purchase is bound to another account';
  return new HttpError(409, 'purchase_belongs_to_other_account', message);
}

/** Unbinds a purchase from its account, unless that account is `exceptStylistId`. */
export async function releaseSubscription(
  { pool, clock }: ServerDependencies,
  store: StoreName,
  purchaseId: string,
  exceptStylistId?: string,
): Promise<void> {
  const { rows } = await pool.query<{ stylistId: string }>(
    'SELECT stylist_id AS "stylistId" FROM subscriptions WHERE store = $1 AND purchase_id = $2',
    [store, purchaseId],
  );
  const stylistId = rows[0]?.stylistId;
  if (!stylistId || stylistId === exceptStylistId) return;
  await runAccountTransaction(pool, stylistId, async transaction => {
    await transaction.client.query(
      'DELETE FROM subscriptions WHERE store = $1 AND purchase_id = $2 AND stylist_id = $3',
      [store, purchaseId, stylistId],
    );
    await updatePlan(transaction, clock.getNowMs());
  });
}

function getRecheckTime(subscription: StoreSubscription, nowMs: number): Date | null {
  if (subscription.hasEnded) return null;
  const expiryMs = subscription.entitledUntil?.getTime() ?? Infinity;
  // An expiry in the past means that the store is still processing the renewal.
  if (subscription.acknowledge || expiryMs <= nowMs) {
    return new Date(nowMs + RECHECK_RETRY_DELAY_MS);
  }
  return new Date(Math.min(expiryMs, nowMs + MAX_RECHECK_DELAY_MS));
}

/** Binds the subscription to the account and updates the account's plan. */
export function saveSubscription(
  { pool, clock }: ServerDependencies,
  stylistId: string,
  store: StoreName,
  subscription: StoreSubscription,
): Promise<PlanResponse> {
  const nowMs = clock.getNowMs();
  const { purchaseId, entitledUntil } = subscription;
  return runAccountTransaction(pool, stylistId, async transaction => {
    const { rowCount } = await transaction.client.query(
      `INSERT INTO subscriptions (store, purchase_id, stylist_id, entitled_until, recheck_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (store, purchase_id) DO UPDATE
         SET entitled_until = excluded.entitled_until, recheck_at = excluded.recheck_at
         WHERE subscriptions.stylist_id = excluded.stylist_id`,
      [store, purchaseId, stylistId, entitledUntil, getRecheckTime(subscription, nowMs)],
    );
    if (rowCount === 0) throw createOtherAccountError();
    return updatePlan(transaction, nowMs);
  });
}
