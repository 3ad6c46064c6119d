import type { PlanResponse, PurchaseProof } from '@foilio/domain/api/billing';
import type { FastifyBaseLogger } from 'fastify';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/HttpError';
import {
  createOtherAccountError,
  fetchSubscription,
  findPurchaserId,
  releaseSubscription,
  saveSubscription,
} from './subscriptions';

const transactionIdSchema = z.string().regex(/^\d{1,30}$/);
/** Printable ASCII that fits an index entry. A leading dot could form a URL dot segment. */
const purchaseTokenSchema = z.string().regex(/^\w[!-~]{0,2000}$/);

function createInvalidPurchaseError(message: string): HttpError {
  return new HttpError(400, 'purchase_invalid', message);
}

/** Only the id is read from the proof. The store reports everything else. */
function readPurchaseId(proof: PurchaseProof): string {
  try {
    return proof.store === 'google'
      ? purchaseTokenSchema.parse(proof.purchaseToken)
      : transactionIdSchema.parse(decodeJwt(proof.signedTransaction).transactionId);
  } catch {
    throw createInvalidPurchaseError(`The proof for store ${proof.store} is malformed`);
  }
}

/**
 * A purchase belongs to the account that made it. One without such an account, for example after
 * an account deletion, belongs to the first account that presents it.
 */
export async function verifyPurchase(
  dependencies: ServerDependencies,
  log: FastifyBaseLogger,
  stylistId: string,
  proof: PurchaseProof,
): Promise<PlanResponse> {
  const { pool, storeClients } = dependencies;
  const { store } = proof;
  const subscription = await fetchSubscription(storeClients, store, readPurchaseId(proof));
  if (!subscription) {
    throw createInvalidPurchaseError(`store ${store} has no Pro subscription for the proof`);
  }

  const purchaserId = await findPurchaserId(pool, subscription);
  if (purchaserId) {
    if (purchaserId !== stylistId) throw createOtherAccountError();
    // Apple reuses the purchase id when its customer subscribes again from another account.
    await releaseSubscription(dependencies, store, subscription.purchaseId, stylistId);
  }
  const plan = await saveSubscription(dependencies, stylistId, store, subscription);
  if (subscription.replacedPurchaseId) {
    await releaseSubscription(dependencies, store, subscription.replacedPurchaseId);
  }
  await subscription
    .acknowledge?.()
    .catch((err: unknown) => log.error({ err }, 'Acknowledgement failed; the recheck retries it'));
  return plan;
}
