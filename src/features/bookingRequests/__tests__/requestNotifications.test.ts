import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { createFakeNotifier } from '../../../../test/fakes/createFakeNotifier';
import { TEST_NOW } from '../../../../test/support/testClock';
import { openOfflineSession } from '../../../../test/support/testSession';
import type { DatabaseChange } from '../../../core/session/AccountSession';
import { writeSyncState } from '../../../core/sync/syncState';
import { setRequestStatus } from '../bookingRequests.repository';
import { startRequestNotifications } from '../requestNotifications';

async function setUpDevice() {
  const { database, stylistId, clock, write } = await openOfflineSession();
  const notifier = createFakeNotifier(clock);
  const listeners = new Set<(change: DatabaseChange) => void>();

  function subscribeToChanges(listener: (change: DatabaseChange) => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function startApp() {
    const stop = startRequestNotifications(
      { database, stylistId, subscribeToChanges },
      { notifier, clock },
    );
    await waitForPendingPromises();
    return stop;
  }

  /** Stores one request per name and reports it, as a pulled page does. */
  async function pullPage(
    names: string[],
    { isLastPage = true, status = 'pending' as 'pending' | 'declined' } = {},
  ) {
    const items = names.map(name => ({
      input: {
        stylistHandle: 'juniper-hair',
        name,
        phone: '+17735550142',
        service: 'Gloss',
        preferredStart: '2027-04-15T15:00:00Z',
        status,
      },
    }));
    const requests = await write(writer => writer.createMany('bookingRequest', items));
    if (isLastPage)
      await writeSyncState(database, { cursor: 1, clockOffsetMs: 0, lastSyncedAt: TEST_NOW });
    listeners.forEach(listener => listener({ origin: 'sync', tables: ['bookingRequest'] }));
    await waitForPendingPromises();
    return requests;
  }

  return { notifier, write, startApp, pullPage, stop: await startApp() };
}

test('notifies of a request that arrives after the first sync', async () => {
  const { notifier, pullPage } = await setUpDevice();
  await pullPage([]);
  await pullPage(['Lily Vega']);
  expect(notifier.listDelivered()).toMatchObject([
    {
      title: 'New booking request',
      body: 'Lily Vega asked for Gloss, Thu, Apr 15 at 10:00 AM.',
      target: { type: 'bookingRequests' },
    },
  ]);
});

test('does not notify of any page of the first sync', async () => {
  const { notifier, pullPage } = await setUpDevice();
  await pullPage(['Lily Vega'], { isLastPage: false });
  await pullPage(['Marcus Webb']);
  await pullPage([]);
  expect(notifier.listDelivered()).toEqual([]);
});

test('combines the requests of one sync', async () => {
  const { notifier, pullPage } = await setUpDevice();
  await pullPage([]);
  await pullPage(['Lily Vega', 'Marcus Webb']);
  expect(notifier.listDelivered()).toMatchObject([{ title: '2 new booking requests' }]);
});

test('does not notify again after a restart', async () => {
  const { notifier, pullPage, startApp, stop } = await setUpDevice();
  await pullPage([]);
  await pullPage(['Lily Vega']);
  stop();
  await startApp();
  await pullPage([]);
  expect(notifier.listDelivered()).toHaveLength(1);
});

test('notifies at launch of a request that was stored but not yet reported', async () => {
  const { notifier, pullPage, startApp, stop } = await setUpDevice();
  await pullPage([]);
  stop();
  await pullPage(['Lily Vega']);
  await startApp();
  expect(notifier.listDelivered()).toHaveLength(1);
});

test('does not notify of a request that arrived declined and is restored', async () => {
  const { notifier, pullPage, write } = await setUpDevice();
  await pullPage([]);
  const [{ id }] = await pullPage(['Lily Vega'], { status: 'declined' });
  await write(writer => setRequestStatus(writer, { id, status: 'pending' }));
  await pullPage([]);
  expect(notifier.listDelivered()).toEqual([]);
});
