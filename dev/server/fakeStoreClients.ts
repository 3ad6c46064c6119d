import type { StoreClients } from '../../server/src/billing/storeClient';
import type { Clock } from '../../server/src/dependencies';

const FAKE_TOKEN_PATTERN = /^fake:([^:]+):(.+):[^:]+$/;

/** Accepts only the Google purchase token `fake:<stylistId>:<expiry instant>:<random>`. */
export function createFakeStoreClients(clock: Clock): StoreClients {
  return {
    apple: { fetchSubscription: async () => null },
    google: {
      async fetchSubscription(purchaseId) {
        const [, purchaserId, expiry = ''] = FAKE_TOKEN_PATTERN.exec(purchaseId) ?? [];
        const expiryMs = Date.parse(expiry);
        if (Number.isNaN(expiryMs)) return null;
        const hasEnded = expiryMs <= clock.getNowMs();
        const entitledUntil = hasEnded ? null : new Date(expiryMs);
        return { purchaseId, purchaserId, entitledUntil, hasEnded };
      },
    },
  };
}
