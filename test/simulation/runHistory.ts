import { createHash } from 'node:crypto';
import { hashSecret } from '../../server/src/auth/hashSecret';
import { createSession } from '../../server/src/auth/sessions';
import { runAccountTransaction } from '../../server/src/sync/accountTransaction';
import { createServerRecord } from '../../server/src/sync/serverWrites';
import { ApiError } from '../../src/core/api/apiClient';
import { TEST_NOW } from '../support/testClock';
import type { TestAccount, TestServer } from '../support/testServer';
import type { AllergyEdit } from './ActionContext';
import { ACTIONS, SETUP_ACTION_NAMES, type ActionName } from './actions';
import type { DeviceStorage } from './deviceStorage';
import type { History, Step } from './history';
import { assertInvariants, assertQueuedEditsVisible } from './invariants';
import { CrashError, openSimulatedDevice, type SimulatedDevice } from './simulatedDevice';
import { createSimulatedNetwork } from './simulatedNetwork';
import { captureWrites, toInitialWrite } from './writeLog';

/** Ids decide ties, so they must repeat when a history is replayed. */
function createUuidGenerator(): () => string {
  let count = 0;
  return () =>
    createHash('md5')
      .update(String(count++))
      .digest('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function createBookingRequest(server: TestServer, { stylist }: TestAccount, id: string) {
  const input = {
    stylistHandle: stylist.handle,
    name: 'Ava Lopez',
    phone: '+13125550142',
    preferredStart: TEST_NOW,
    service: 'Cut',
  };
  return runAccountTransaction(server.dependencies.pool, stylist.id, transaction =>
    createServerRecord(transaction, 'bookingRequest', id, input, TEST_NOW),
  );
}

/** Runs `history` on a new account, lets every device finish syncing, and checks the invariants. */
export async function runHistory(
  server: TestServer,
  storages: DeviceStorage[],
  history: History,
): Promise<void> {
  server.clock.setNow(TEST_NOW);
  const account = await server.createAccount();
  const { stylist, email } = account;
  const createUuid = createUuidGenerator();
  const network = createSimulatedNetwork(server, stylist.id);
  const bookingRequest = await createBookingRequest(server, account, createUuid());
  const writes = [
    toInitialWrite('stylist', stylist),
    toInitialWrite('bookingRequest', bookingRequest),
  ];
  const allergyEdits: AllergyEdit[] = [];
  let actionCount = 0;

  async function createToken(): Promise<string> {
    return (await createSession(server.dependencies, { stylistId: stylist.id, email })).token;
  }

  async function runAction(device: SimulatedDevice, action: { name: ActionName; choice: number }) {
    const context = {
      session: device.getSession(),
      choice: action.choice,
      uniqueText: `Text ${actionCount++}`,
      form: device.state.form,
      recordAllergyEdit: (edit: AllergyEdit) => allergyEdits.push(edit),
    };
    writes.push(...(await captureWrites(device, () => ACTIONS[action.name](context))));
  }

  /** After a 401 the stylist signs in again, which opens a new session on the same database. */
  async function synchronize(device: SimulatedDevice): Promise<void> {
    try {
      await device.getSession().synchronize();
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      device.state.token = await createToken();
      await device.restart();
      await device.getSession().synchronize();
    }
  }

  async function runEvent(device: SimulatedDevice, event: Step['event']): Promise<unknown> {
    switch (event.type) {
      case 'write':
        device.state.crashCountdown = event.crashCountdown;
        return runAction(device, event.action);
      case 'sync': {
        const { fault, faultyRequestIndex, concurrentAction, crashCountdown } = event;
        device.state.crashCountdown = crashCountdown;
        const runConcurrently = async () => concurrentAction && runAction(device, concurrentAction);
        network.planRequests(
          faultyRequestIndex === 0
            ? [{ fault, runConcurrently }]
            : [{ runConcurrently }, { fault }],
        );
        return synchronize(device);
      }
      case 'restart':
        return device.restart();
      case 'expireToken':
        return server.dependencies.pool.query('DELETE FROM sessions WHERE token_hash = $1', [
          hashSecret(device.state.token),
        ]);
      case 'setClock':
        return (device.state.clockErrorMs = event.clockErrorMs);
      case 'deliverDelayed':
        return network.deliverDelayedRequests();
    }
  }

  async function runStep({ deviceIndex, elapsedMs, event }: Step): Promise<void> {
    const device = devices[deviceIndex];
    server.clock.advance(elapsedMs);
    try {
      await runEvent(device, event);
    } catch (error) {
      const isNetworkFault = error instanceof ApiError && error.status === null;
      if (error instanceof CrashError) await device.restart();
      else if (!isNetworkFault) throw error;
    }
    device.state.crashCountdown = null;
    network.planRequests([]);
    if (event.type === 'sync') await assertQueuedEditsVisible(device.getSession());
  }

  const devices: SimulatedDevice[] = [];
  for (const storage of storages) {
    storage.clear();
    devices.push(
      await openSimulatedDevice({
        storage,
        stylist,
        createUuid,
        token: await createToken(),
        serverClock: server.clock,
        adapter: network.adapter,
      }),
    );
  }
  for (const name of SETUP_ACTION_NAMES) await runAction(devices[0], { name, choice: 4 });
  for (const device of devices) await synchronize(device);
  // A sync measures the clock's error, so it has an effect only when it arises afterwards.
  devices.forEach((device, index) => (device.state.clockErrorMs = history.clockErrorsMs[index]));

  for (const step of history.steps) await runStep(step);

  for (const device of devices) await synchronize(device);
  await network.deliverDelayedRequests();
  for (const device of devices) await synchronize(device);
  const sessions = devices.map(device => device.getSession());
  const serverRecords = (await account.sync()).records;
  await assertInvariants({ sessions, serverRecords, writes, allergyEdits });
}
