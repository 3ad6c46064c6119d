import { randomInt, randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@foilio/domain/api/billing';
import { DAY_MS, HOUR_MS } from '@foilio/domain/time/durations';
import { TEST_NOW } from '../../../../test/support/testClock';
import { createUpsertOp, startTestServer } from '../../../../test/support/testServer';
import { recheckSubscriptions } from '../recheckSubscriptions';
import { encodeJws, startMockStores } from './mockStores';

const EXPIRY = '2027-05-13T14:41:00.000Z';
const NEXT_EXPIRY = '2027-06-13T14:41:00.000Z';
const PRO = { plan: 'pro', proUntil: EXPIRY };
const FREE = { plan: 'free', proUntil: null };

let server, stores, account;

beforeAll(async () => {
  server = await startTestServer();
  stores = await startMockStores(server.clock);
  server.dependencies.storeClients = stores.clients;
});
afterAll(() => Promise.all([server.close(), stores.close()]));

beforeEach(async () => {
  server.clock.setNow(TEST_NOW);
  stores.state.failure = null;
  await server.dependencies.pool.query('DELETE FROM subscriptions');
  account = await server.createAccount();
});

function purchaseFromApple(overrides = {}) {
  const transactionId = String(randomInt(1e12));
  const subscription = {
    environment: 'production',
    status: 1,
    originalTransactionId: transactionId,
    productId: PRO_PRODUCT_ID,
    expiresDate: Date.parse(EXPIRY),
    appAccountToken: account.stylist.id,
    ...overrides,
  };
  stores.appleSubscriptions.set(transactionId, subscription);
  return {
    subscription,
    proof: { store: 'apple', signedTransaction: encodeJws({ transactionId }) },
    renew: () => (subscription.expiresDate = Date.parse(NEXT_EXPIRY)),
    expire: () => (subscription.status = 2),
  };
}

function purchaseFromGoogle(overrides = {}) {
  const purchaseToken = randomUUID();
  const subscription = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.stylist.id },
    lineItems: [{ productId: PRO_PRODUCT_ID, expiryTime: EXPIRY }],
    ...overrides,
  };
  stores.googleSubscriptions.set(purchaseToken, subscription);
  return {
    subscription,
    proof: { store: 'google', purchaseToken },
    renew: () => (subscription.lineItems[0].expiryTime = NEXT_EXPIRY),
    expire: () => (subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED'),
  };
}

async function verifyProof(body, { headers } = account) {
  const response = await server.app.inject({
    method: 'POST',
    url: '/billing/verify',
    headers,
    body,
  });
  return response.json();
}

const getErrorCode = async (proof, caller?) => (await verifyProof(proof, caller)).error?.code;
const getSyncedStylist = async () => (await account.findRecord(account.stylist.id)).payload;

function recheckAt(instant: string | number) {
  server.clock.setNow(new Date(instant).toISOString());
  return recheckSubscriptions(server.dependencies, server.app.log);
}

describe.each([
  ['App Store', purchaseFromApple],
  ['Google Play', purchaseFromGoogle],
])('%s', (_name, purchase) => {
  it('grants Pro until the expiry and syncs it', async () => {
    expect(await verifyProof(purchase().proof)).toEqual(PRO);
    expect(await getSyncedStylist()).toMatchObject(PRO);
  });

  it('refuses a purchase that another account made', async () => {
    const errorCode = await getErrorCode(purchase().proof, await server.createAccount());
    expect(errorCode).toBe('purchase_belongs_to_other_account');
  });

  it('binds the purchase of a deleted account to one new account', async () => {
    const { proof } = purchase();
    await verifyProof(proof);
    await server.app.inject({ method: 'DELETE', url: '/account', headers: account.headers });

    const callers = [await server.createAccount(), await server.createAccount()];
    const errorCodes = await Promise.all(callers.map(caller => getErrorCode(proof, caller)));
    expect(errorCodes.sort()).toEqual(['purchase_belongs_to_other_account', undefined]);
  });

  it('extends Pro after a renewal', async () => {
    const { proof, renew } = purchase();
    await verifyProof(proof);
    renew();
    await recheckAt(EXPIRY);
    expect(await getSyncedStylist()).toMatchObject({ plan: 'pro', proUntil: NEXT_EXPIRY });
  });

  it('ends Pro after a lapse', async () => {
    const { proof, expire } = purchase();
    await verifyProof(proof);
    expire();
    await recheckAt(EXPIRY);
    expect(await getSyncedStylist()).toMatchObject({ plan: 'free', proUntil: EXPIRY });
  });

  it('keeps Pro when the store is unreachable at the expiry', async () => {
    await verifyProof(purchase().proof);
    stores.state.failure = { pathPart: '/', status: 500 };
    await recheckAt(EXPIRY);
    expect(await getSyncedStylist()).toMatchObject(PRO);
  });

  it('reports an unreachable store', async () => {
    stores.state.failure = { pathPart: '/', status: 500 };
    expect(await getErrorCode(purchase().proof)).toBe('store_unavailable');
  });
});

describe('forged purchases', () => {
  const claims = { productId: PRO_PRODUCT_ID, expiresDate: Date.parse(EXPIRY) };

  it.each([
    { store: 'apple', signedTransaction: encodeJws({ ...claims, transactionId: '1' }) },
    { store: 'apple', signedTransaction: encodeJws({ transactionId: '../1' }) },
    { store: 'apple', signedTransaction: 'not a JWS' },
    { store: 'google', purchaseToken: 'unknown' },
    { store: 'google', purchaseToken: '..' },
    { store: 'google', purchaseToken: 'a\u0000\ud800' },
  ])('refuses proof %#', async proof => {
    expect(await getErrorCode(proof)).toBe('purchase_invalid');
  });

  it('refuses a purchase of another product', async () => {
    const lineItems = [{ productId: 'other', expiryTime: EXPIRY }];
    const purchases = [
      purchaseFromApple({ productId: 'other' }),
      purchaseFromGoogle({ lineItems }),
    ];
    for (const { proof } of purchases) expect(await getErrorCode(proof)).toBe('purchase_invalid');
  });

  it.each([{ plan: 'pro' }, { proUntil: EXPIRY }])('refuses %j sent through sync', async fields => {
    const { rejectedOps } = await account.sync([
      createUpsertOp('stylist', account.stylist.id, fields),
    ]);
    expect(rejectedOps).toMatchObject([{ code: 'read_only' }]);
    expect(await getSyncedStylist()).toMatchObject(FREE);
  });
});

describe('App Store states', () => {
  it.each([2, 3, 5])('does not grant Pro for status %i', async status => {
    expect(await verifyProof(purchaseFromApple({ status }).proof)).toEqual(FREE);
  });

  it('grants Pro until the end of a billing grace period', async () => {
    const gracePeriod = { status: 4, expiresDate: 1, gracePeriodExpiresDate: Date.parse(EXPIRY) };
    expect(await verifyProof(purchaseFromApple(gracePeriod).proof)).toEqual(PRO);
  });

  it('accepts a sandbox purchase', async () => {
    expect(await verifyProof(purchaseFromApple({ environment: 'sandbox' }).proof)).toEqual(PRO);
  });

  it('accepts a sandbox purchase while production refuses an unreleased app', async () => {
    stores.state.failure = { pathPart: '/production/', status: 401 };
    expect(await verifyProof(purchaseFromApple({ environment: 'sandbox' }).proof)).toEqual(PRO);
  });

  it('does not call a production purchase invalid after a 401', async () => {
    stores.state.failure = { pathPart: '/production/', status: 401 };
    expect(await getErrorCode(purchaseFromApple().proof)).toBe('store_unavailable');
  });

  it('ends Pro a day after a refund', async () => {
    const { proof, subscription } = purchaseFromApple();
    await verifyProof(proof);
    Object.assign(subscription, { status: 5, revocationDate: Date.parse(TEST_NOW) });
    await recheckAt(Date.parse(TEST_NOW) + DAY_MS);
    expect(await getSyncedStylist()).toMatchObject({ plan: 'free' });
  });

  it('moves a subscription that was purchased again from another account', async () => {
    const { proof, subscription } = purchaseFromApple();
    await verifyProof(proof);
    const otherAccount = await server.createAccount();
    subscription.appAccountToken = otherAccount.stylist.id;

    expect(await verifyProof(proof, otherAccount)).toEqual(PRO);
    expect(await getSyncedStylist()).toMatchObject({ plan: 'free' });
  });

  it('asks the store once when two instances recheck together', async () => {
    await verifyProof(purchaseFromApple().proof);
    stores.state.requestCount = 0;
    await Promise.all([recheckAt(EXPIRY), recheckAt(EXPIRY)]);
    expect(stores.state.requestCount).toBe(1);
  });
});

describe('Google Play states', () => {
  it.each([
    ['IN_GRACE_PERIOD', PRO],
    ['CANCELED', PRO],
    ['PENDING', FREE],
    ['PAUSED', FREE],
    ['ON_HOLD', FREE],
    ['EXPIRED', FREE],
  ])('maps %s to %j', async (state, expectedPlan) => {
    const { proof } = purchaseFromGoogle({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    expect(await verifyProof(proof)).toEqual(expectedPlan);
  });

  it('acknowledges the purchase', async () => {
    const { proof, subscription } = purchaseFromGoogle();
    await verifyProof(proof);
    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('retries a failed acknowledgement', async () => {
    const { proof, subscription } = purchaseFromGoogle();
    stores.state.failure = { pathPart: ':acknowledge', status: 500 };
    expect(await verifyProof(proof)).toEqual(PRO);

    stores.state.failure = null;
    await recheckAt(Date.parse(TEST_NOW) + HOUR_MS);
    expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('restores Pro when a subscription on hold recovers', async () => {
    const { proof, subscription } = purchaseFromGoogle({
      subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD',
    });
    await verifyProof(proof);
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await recheckAt(Date.parse(TEST_NOW) + DAY_MS);
    expect(await getSyncedStylist()).toMatchObject(PRO);
  });

  it('retires the linked purchase', async () => {
    const { proof } = purchaseFromGoogle();
    await verifyProof(proof);
    const replacement = purchaseFromGoogle({
      linkedPurchaseToken: proof.purchaseToken,
      externalAccountIdentifiers: undefined,
    });
    await verifyProof(replacement.proof, await server.createAccount());
    expect(await getSyncedStylist()).toMatchObject({ plan: 'free' });
  });
});

it('keeps Pro while one of two subscriptions is active', async () => {
  await verifyProof(purchaseFromGoogle().proof);
  expect(await verifyProof(purchaseFromApple({ status: 2 }).proof)).toEqual(PRO);
});
