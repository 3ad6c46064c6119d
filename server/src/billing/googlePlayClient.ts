import { PRO_PRODUCT_ID } from '@foilio/domain/api/billing';
import { MINUTE_MS, SECOND_MS } from '@foilio/domain/time/durations';
import { z } from 'zod';
import type { Clock } from '../dependencies';
import { assertSuccess, fetchExternal } from '../http/fetchExternal';
import { signServiceToken, type SigningKey } from '../http/signServiceToken';
import type { StoreClient } from './storeClient';

const GOOGLE_PLAY_URLS = {
  token: 'https://oauth2.googleapis.com/token',
  api: 'https://androidpublisher.googleapis.com',
};
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

/** A canceled subscription stays valid until its expiry time. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const ENDED_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

/** The token is malformed, unknown, or expired for more than 60 days. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

export interface GooglePlayConfig extends SigningKey {
  packageName: string;
  serviceAccountEmail: string;
}

/** Uses `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export function createGooglePlayClient(
  config: GooglePlayConfig,
  clock: Clock,
  urls = GOOGLE_PLAY_URLS,
): StoreClient {
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${config.packageName}/purchases`;
  let cachedToken = { accessToken: '', refreshAtMs: 0 };

  async function getAccessToken(): Promise<string> {
    if (clock.getNowMs() < cachedToken.refreshAtMs) return cachedToken.accessToken;
    const claims = { iss: config.serviceAccountEmail, aud: urls.token, scope: OAUTH_SCOPE };
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await signServiceToken('RS256', config, claims, clock),
    });
    const response = await fetchExternal(urls.token, { method: 'POST', body });
    assertSuccess(response, 'Google OAuth /token');
    const token = accessTokenSchema.parse(JSON.parse(response.body));
    cachedToken = {
      accessToken: token.access_token,
      refreshAtMs: clock.getNowMs() + token.expires_in * SECOND_MS - MINUTE_MS,
    };
    return token.access_token;
  }

  async function acknowledgePurchase(encodedToken: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${PRO_PRODUCT_ID}/tokens/${encodedToken}:acknowledge`;
    const headers = {
      authorization: `Bearer ${await getAccessToken()}`,
      'content-type': 'application/json',
    };
    const response = await fetchExternal(url, { method: 'POST', headers, body: '{}' });
    assertSuccess(response, 'Google Play subscriptions.acknowledge');
  }

  return {
    async fetchSubscription(purchaseToken) {
      const encodedToken = encodeURIComponent(purchaseToken);
      const url = `${purchasesUrl}/subscriptionsv2/tokens/${encodedToken}`;
      const headers = { authorization: `Bearer ${await getAccessToken()}` };
      const response = await fetchExternal(url, { headers });
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
      assertSuccess(response, 'Google Play subscriptionsv2.get');

      const purchase = subscriptionSchema.parse(JSON.parse(response.body));
      const lineItem = purchase.lineItems.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!lineItem) return null;
      const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
      const needsAcknowledgement =
        isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: purchaseToken,
        purchaserId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        entitledUntil: isEntitled ? (lineItem.expiryTime ?? null) : null,
        hasEnded: ENDED_STATES.includes(purchase.subscriptionState),
        // The linked purchase stays valid while its replacement is unpaid.
        replacedPurchaseId: isEntitled ? purchase.linkedPurchaseToken : undefined,
        acknowledge: needsAcknowledgement ? () => acknowledgePurchase(encodedToken) : undefined,
      };
    },
  };
}
