import type { PurchaseProof } from '@foilio/domain/api/billing';
import { DAY_MS } from '@foilio/domain/time/durations';
import { toInstant } from '@foilio/domain/time/instant';
import type { DeviceServices } from '../../src/core/device/DeviceServices';
import type { Billing } from '../../src/core/device/identity.types';

const STORAGE_KEY = 'fakeBilling.purchases';
const SUBSCRIPTION_DURATION_MS = 30 * DAY_MS;

export type FakePurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface FakeBilling extends Billing {
  setOutcome(outcome: FakePurchaseOutcome): void;
  approvePendingPurchase(): Promise<void>;
}

/** A store that charges nothing. Only the dev server accepts its purchase tokens. */
export function createFakeBilling({
  preferences,
  clock,
  createUuid,
}: Pick<DeviceServices, 'preferences' | 'clock' | 'createUuid'>): FakeBilling {
  const listeners = new Set<(proof: PurchaseProof) => void>();
  let outcome: FakePurchaseOutcome = 'purchased';
  let pendingStylistId: string | undefined;

  async function listPurchases(): Promise<PurchaseProof[]> {
    return JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '[]') as PurchaseProof[];
  }

  async function createPurchase(stylistId: string): Promise<PurchaseProof> {
    const expiry = toInstant(clock.getNowMs() + SUBSCRIPTION_DURATION_MS);
    const proof: PurchaseProof = {
      store: 'google',
      purchaseToken: `fake:${stylistId}:${expiry}:${createUuid()}`,
    };
    await preferences.setItem(STORAGE_KEY, JSON.stringify([proof]));
    return proof;
  }

  return {
    getStatus: async () => ({
      displayPrice: '$9.99',
      ownedPurchases: await listPurchases(),
      managementUrl: 'https://store.foilio.test/subscriptions',
    }),

    async purchase(stylistId) {
      if (outcome === 'failed') throw new Error('The fake store is set to fail');
      if (outcome === 'purchased')
        return { status: outcome, proof: await createPurchase(stylistId) };
      if (outcome === 'pending') pendingStylistId = stylistId;
      return { status: outcome };
    },

    restore: listPurchases,
    finishPurchase: async () => {},

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },

    async approvePendingPurchase() {
      if (!pendingStylistId) return;
      const proof = await createPurchase(pendingStylistId);
      pendingStylistId = undefined;
      listeners.forEach(listener => listener(proof));
    },
  };
}
