import type { PurchaseProof } from '@foilio/domain/api/billing';

export type StoreName = PurchaseProof['store'];

/** A store's current state of one Pro subscription. */
export interface StoreSubscription {
  /** Constant across renewals. */
  purchaseId: string;
  /** The stylist id that the app attached to the purchase. A purchase outside the app has none. */
  purchaserId?: string;
  /** Null in a state that does not grant Pro. */
  entitledUntil: Date | null;
  /** False while the store can still collect a payment or resume the subscription. */
  hasEnded: boolean;
  /** The purchase that this one supersedes. */
  replacedPurchaseId?: string;
  /** Present while the store waits for an acknowledgement. */
  acknowledge?: () => Promise<void>;
}

export interface StoreClient {
  /** Resolves to null when the store knows no Pro subscription for `purchaseId`. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>;
}

/** A store that is not configured has no client. */
export type StoreClients = Partial<Record<StoreName, StoreClient>>;
