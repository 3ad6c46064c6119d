import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../../../dev/fakes/createFakeBilling';
import { startTestServer } from '../../../../test/support/testServer';
import { openDeviceSession } from '../../../../test/support/testSession';
import { getRecord } from '../../../core/database/readRecords';
import { purchasePro, redeemPurchase, restorePro } from '../purchases.service';

let server;
let session;
let billing;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const items = new Map();
  const preferences = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  billing = createFakeBilling({ preferences, clock: server.clock, createUuid: randomUUID });
  session = await openDeviceSession(server, await server.createAccount());
});

it('stores the Pro plan on the device after a purchase', async () => {
  await purchasePro(session, billing);
  expect((await getRecord(session.database, 'stylist', session.stylistId)).plan).toBe('pro');
});

it.each([
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['failed', 'storeFailed'],
])('reports a %s purchase as %s', async (storeOutcome, expectedOutcome) => {
  billing.setOutcome(storeOutcome);
  expect(await purchasePro(session, billing)).toBe(expectedOutcome);
});

it('leaves a purchase unfinished while the server is unreachable', async () => {
  const offlineSession = await openDeviceSession({ url: 'http://127.0.0.1:0' }, session);
  const finishPurchase = jest.spyOn(billing, 'finishPurchase');
  expect(await purchasePro(offlineSession, billing)).toBe('unconfirmed');
  expect(finishPurchase).not.toHaveBeenCalled();
});

it('reports a forged purchase as refused', async () => {
  expect(await redeemPurchase(session, billing, { store: 'google', purchaseToken: 'forged' })).toBe(
    'refused',
  );
});

it('does not restore the purchase of another account', async () => {
  await purchasePro(session, billing);
  const otherSession = await openDeviceSession(server, await server.createAccount());
  expect(await restorePro(otherSession, billing)).toBe('otherAccount');
});

it('has nothing to restore without a purchase', async () => {
  expect(await restorePro(session, billing)).toBe('nothingToRestore');
});
