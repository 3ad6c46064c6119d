import { setImmediate as flushPromises } from 'node:timers/promises';
import { createFakeAppLifecycle } from '../../../../test/fakes/createFakeAppLifecycle';
import { createTestClock } from '../../../../test/support/testClock';
import { startLockController } from '../lockController';

function startLock({
  isInitiallyLocked = false,
  result = 'cancelled',
  capability = 'face',
  appState = 'active',
} = {}) {
  const clock = createTestClock();
  const appLifecycle = createFakeAppLifecycle(appState);
  // Like Face ID, the prompt makes the app inactive and reports active after it resolves.
  const authenticate = jest.fn(async () => {
    appLifecycle.setStatus('inactive');
    void flushPromises().then(() => appLifecycle.setStatus('active'));
    return result;
  });
  const statuses = [];
  startLockController({
    device: {
      clock,
      appLifecycle,
      biometrics: { authenticate, getCapability: async () => capability },
    },
    isInitiallyLocked,
    promptMessage: 'Unlock',
    onStatusChange: status => statuses.push(status),
  });

  async function waitForIdle() {
    for (let turn = 0; turn < 5; turn++) await flushPromises();
  }
  async function backgroundFor(durationMs) {
    appLifecycle.setStatus('background');
    clock.advance(durationMs);
    appLifecycle.setStatus('active');
    await waitForIdle();
  }
  return {
    appLifecycle,
    authenticate,
    backgroundFor,
    waitForIdle,
    getStatus: () => statuses.at(-1),
  };
}

it('stays unlocked after 59 seconds in the background', async () => {
  const lock = startLock();
  await lock.backgroundFor(59_000);
  expect(lock.getStatus()).toBe('unlocked');
});

it('locks after 60 seconds in the background', async () => {
  const lock = startLock();
  await lock.backgroundFor(60_000);
  expect(lock.getStatus()).toBe('locked');
});

it('locks when the clock was set back in the background', async () => {
  const lock = startLock();
  await lock.backgroundFor(-1000);
  expect(lock.getStatus()).toBe('locked');
});

it('obscures the app while it is inactive', () => {
  const lock = startLock();
  lock.appLifecycle.setStatus('inactive');
  expect(lock.getStatus()).toBe('obscured');
});

it('unlocks at launch when authentication succeeds', async () => {
  const lock = startLock({ isInitiallyLocked: true, result: 'success' });
  await lock.waitForIdle();
  expect(lock.getStatus()).toBe('unlocked');
});

it('does not prompt again after a cancelled prompt', async () => {
  const lock = startLock({ isInitiallyLocked: true });
  await lock.waitForIdle();
  expect(lock.authenticate).toHaveBeenCalledTimes(1);
});

it('does not prompt during a background launch', async () => {
  const lock = startLock({ isInitiallyLocked: true, appState: 'background' });
  await lock.waitForIdle();
  expect(lock.authenticate).not.toHaveBeenCalled();
});

it('does not lock a device with neither biometrics nor a passcode', async () => {
  const lock = startLock({ isInitiallyLocked: true, capability: 'none' });
  await lock.waitForIdle();
  expect(lock.getStatus()).toBe('unlocked');
});
