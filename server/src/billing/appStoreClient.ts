import { PRO_PRODUCT_ID } from '@foilio/domain/api/billing';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { Clock } from '../dependencies';
import { assertSuccess, fetchExternal, type ExternalResponse } from '../http/fetchExternal';
import { signServiceToken, type SigningKey } from '../http/signServiceToken';
import type { StoreClient, StoreSubscription } from './storeClient';

const APP_STORE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

/** InvalidTransactionId, OriginalTransactionIdNotFound and TransactionIdNotFound. */
const UNKNOWN_TRANSACTION_ERROR_CODES = [4000006, 4040005, 4040010];

// These payloads come directly from Apple over TLS, so their signatures add no assurance.
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.int(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      originalTransactionId: z.string(),
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});
const errorResponseSchema = z.object({ errorCode: z.int() });

export interface AppStoreConfig extends SigningKey {
  bundleId: string;
  issuerId: string;
}

function isUnknownTransaction({ status, body }: ExternalResponse): boolean {
  if (status !== 400 && status !== 404) return false;
  const { errorCode } = errorResponseSchema.parse(JSON.parse(body));
  return UNKNOWN_TRANSACTION_ERROR_CODES.includes(errorCode);
}

function toSubscription({
  status,
  signedTransactionInfo: transaction,
  signedRenewalInfo: renewal,
}: z.output<typeof lastTransactionSchema>): StoreSubscription {
  const isEntitled =
    (status === STATUS.active || status === STATUS.gracePeriod) && !transaction.revocationDate;
  const endMs = Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0);
  return {
    purchaseId: transaction.originalTransactionId,
    purchaserId: transaction.appAccountToken,
    entitledUntil: isEntitled ? new Date(endMs) : null,
    hasEnded: status === STATUS.expired || status === STATUS.revoked,
  };
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreClient(
  config: AppStoreConfig,
  clock: Clock,
  urls = APP_STORE_URLS,
): StoreClient {
  async function fetchStatuses(baseUrl: string, transactionId: string) {
    const claims = { iss: config.issuerId, aud: 'appstoreconnect-v1', bid: config.bundleId };
    const token = await signServiceToken('ES256', config, claims, clock);
    return fetchExternal(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
      headers: { authorization: `Bearer ${token}` },
    });
  }

  return {
    async fetchSubscription(transactionId) {
      let response = await fetchStatuses(urls.production, transactionId);
      // App Review and TestFlight purchase in the sandbox. Until an app's first release,
      // production answers every request with 401.
      if (response.status === 401 || isUnknownTransaction(response)) {
        const sandboxResponse = await fetchStatuses(urls.sandbox, transactionId);
        // After a 401, a transaction that the sandbox lacks can still exist in production.
        if (!isUnknownTransaction(sandboxResponse)) response = sandboxResponse;
      }
      if (isUnknownTransaction(response)) return null;
      assertSuccess(response, 'App Store /inApps/v1/subscriptions');

      const subscriptions = statusResponseSchema
        .parse(JSON.parse(response.body))
        .data.flatMap(group => group.lastTransactions)
        .filter(item => item.signedTransactionInfo.productId === PRO_PRODUCT_ID)
        .map(toSubscription);
      return subscriptions.find(({ entitledUntil }) => entitledUntil) ?? subscriptions[0] ?? null;
    },
  };
}
