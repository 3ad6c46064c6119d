import type { SocialSignInRequest } from '@foilio/domain/api/account';
import type { PurchaseProof } from '@foilio/domain/api/billing';

export type SocialProvider = SocialSignInRequest['provider'];

export interface SocialSignIn {
  /** The providers that are configured and supported on this device. */
  listProviders(): Promise<SocialProvider[]>;
  /** Resolves to null when the user cancels. */
  signIn(provider: SocialProvider): Promise<SocialSignInRequest | null>;
}

export interface Biometrics {
  /** `passcode` means that the device has a passcode and no enrolled biometrics. */
  getCapability(): Promise<'face' | 'fingerprint' | 'passcode' | 'none'>;
  /** Prompts for biometrics, with the device passcode as fallback. */
  authenticate(promptMessage: string): Promise<'success' | 'cancelled' | 'failed'>;
  /** Hides the app in Android's recents screen. On iOS the lock covers the app when inactive. */
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}

export interface BillingStatus {
  /** The store's localized monthly price, or null when the store does not offer the product. */
  displayPrice: string | null;
  ownedPurchases: PurchaseProof[];
  /** The store's page for managing subscriptions. */
  managementUrl: string;
}

export type PurchaseResult =
  { status: 'purchased'; proof: PurchaseProof } | { status: 'pending' } | { status: 'cancelled' };

/** Each call rejects when the store fails or is unreachable. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** `stylistId` is attached to the purchase, so the server can bind it to one account. */
  purchase(stylistId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseProof[]>;
  /** Call after the server has verified `proof`. */
  finishPurchase(proof: PurchaseProof): Promise<void>;
  /** Reports renewals and approved pending purchases. Returns the unsubscribe function. */
  subscribeToPurchases(listener: (proof: PurchaseProof) => void): () => void;
}
