import { PRO_PRODUCT_ID, type PurchaseProof } from '@foilio/domain/api/billing';
import { Platform } from 'react-native';
import { StoreBilling } from '../../modules/store-billing/StoreBilling';
import type { Billing } from '../core/device/identity.types';

const APPLE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=app.foilio`;

function createProof(token: string): PurchaseProof {
  return Platform.OS === 'ios'
    ? { store: 'apple', signedTransaction: token }
    : { store: 'google', purchaseToken: token };
}

async function listOwnedPurchases(): Promise<PurchaseProof[]> {
  const tokens = await StoreBilling.listOwnedTokens(PRO_PRODUCT_ID);
  return tokens.map(createProof);
}

/** Reads the JWS payload without verifying it. The id only selects a transaction on this device. */
function readTransactionId(signedTransaction: string): string {
  const [, payload = ''] = signedTransaction.split('.');
  const claims: { transactionId: string } = JSON.parse(
    atob(payload.replaceAll('-', '+').replaceAll('_', '/')),
  );
  return claims.transactionId;
}

export const billing: Billing = {
  async getStatus() {
    return {
      displayPrice: await StoreBilling.getDisplayPrice(PRO_PRODUCT_ID),
      ownedPurchases: await listOwnedPurchases(),
      managementUrl: Platform.OS === 'ios' ? APPLE_MANAGEMENT_URL : GOOGLE_MANAGEMENT_URL,
    };
  },

  async purchase(stylistId) {
    const result = await StoreBilling.purchase(PRO_PRODUCT_ID, stylistId);
    if (result.status !== 'purchased') return result;
    return { status: 'purchased', proof: createProof(result.token) };
  },

  async restore() {
    if (Platform.OS === 'ios') await StoreBilling.syncWithAppStore();
    return listOwnedPurchases();
  },

  // The server acknowledges a Google Play purchase when it verifies it.
  async finishPurchase(proof) {
    if (proof.store === 'apple') {
      await StoreBilling.finishTransaction(readTransactionId(proof.signedTransaction));
    }
  },

  subscribeToPurchases(listener) {
    const subscription = StoreBilling.addListener('onPurchase', ({ token }) =>
      listener(createProof(token)),
    );
    return () => subscription.remove();
  },
};
