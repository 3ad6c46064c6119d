import { StoreBilling } from '../../../modules/store-billing/StoreBilling';
import { billing } from '../billing';
import { setPlatform } from './setPlatform';

jest.mock('../../../modules/store-billing/StoreBilling', () => ({
  StoreBilling: {
    getDisplayPrice: jest.fn(async () => '$9.99'),
    listOwnedTokens: jest.fn(async () => ['token']),
    purchase: jest.fn(),
    syncWithAppStore: jest.fn(),
    finishTransaction: jest.fn(),
    addListener: jest.fn(),
  },
}));

const APPLE_PROOF = { store: 'apple', signedTransaction: 'token' };
const GOOGLE_PROOF = { store: 'google', purchaseToken: 'token' };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', APPLE_PROOF, 'apps.apple.com'],
  ['android', GOOGLE_PROOF, 'play.google.com'],
])('reports the price and the owned purchases on %s', async (platform, proof, storeHost) => {
  setPlatform(platform);
  expect(await billing.getStatus()).toEqual({
    displayPrice: '$9.99',
    ownedPurchases: [proof],
    managementUrl: expect.stringContaining(storeHost),
  });
});

test('purchases Pro for the given stylist', async () => {
  StoreBilling.purchase.mockResolvedValue({ status: 'purchased', token: 'token' });
  expect(await billing.purchase('stylist-id')).toEqual({ status: 'purchased', proof: APPLE_PROOF });
  expect(StoreBilling.purchase).toHaveBeenCalledWith('foilio_pro_monthly', 'stylist-id');
});

test.each(['pending', 'cancelled'])('reports a %s purchase without a proof', async status => {
  StoreBilling.purchase.mockResolvedValue({ status });
  expect(await billing.purchase('stylist-id')).toEqual({ status });
});

test('syncs with the App Store to restore on iOS', async () => {
  expect(await billing.restore()).toEqual([APPLE_PROOF]);
  expect(StoreBilling.syncWithAppStore).toHaveBeenCalled();
});

test('restores on Android without the iOS-only call', async () => {
  setPlatform('android');
  expect(await billing.restore()).toEqual([GOOGLE_PROOF]);
  expect(StoreBilling.syncWithAppStore).not.toHaveBeenCalled();
});

test('finishes the Apple transaction that the proof names', async () => {
  // The question marks and angle brackets encode to both characters that base64url replaces.
  const claims = JSON.stringify({ transactionId: '2000000123', padding: '???>>>' });
  const signedTransaction = `header.${Buffer.from(claims).toString('base64url')}.signature`;
  await billing.finishPurchase({ store: 'apple', signedTransaction });
  expect(StoreBilling.finishTransaction).toHaveBeenCalledWith('2000000123');
});

test('leaves the acknowledgement of a Google purchase to the server', async () => {
  await billing.finishPurchase(GOOGLE_PROOF);
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();
});

test('reports a purchase that completes outside the app', () => {
  const listener = jest.fn();
  StoreBilling.addListener.mockImplementation((_name, emit) => emit({ token: 'token' }));
  billing.subscribeToPurchases(listener);
  expect(listener).toHaveBeenCalledWith(APPLE_PROOF);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  StoreBilling.addListener.mockReturnValue({ remove });
  billing.subscribeToPurchases(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
