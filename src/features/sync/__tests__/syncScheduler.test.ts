import { createFakeAppLifecycle } from '../../../../test/fakes/createFakeAppLifecycle';
import { ApiError } from '../../../core/api/apiClient';
import { startSyncScheduler } from '../syncScheduler';

const UNREACHABLE = new ApiError(null, 'unreachable', 'Network Error');

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function startScheduler({ error = undefined, isOnline = true } = {}) {
  const harness = {
    attemptSeconds: [],
    appLifecycle: createFakeAppLifecycle(),
    onUnauthorized: jest.fn(),
    onPhaseChange: jest.fn(),
  };
  const ignoreUnsubscribe = () => {};
  harness.scheduler = startSyncScheduler({
    session: {
      async synchronize() {
        harness.attemptSeconds.push(Date.now() / 1000);
        if (error) throw error;
      },
      subscribeToChanges(listener) {
        harness.write = () => listener({ origin: 'write', tables: ['client', 'syncOp'] });
        return ignoreUnsubscribe;
      },
    },
    device: {
      appLifecycle: harness.appLifecycle,
      backgroundSync: { registerTask: () => ignoreUnsubscribe },
      connectivity: {
        subscribe(listener) {
          harness.setOnline = listener;
          listener(isOnline);
          return ignoreUnsubscribe;
        },
      },
    },
    onPhaseChange: harness.onPhaseChange,
    onUnauthorized: harness.onUnauthorized,
  });
  await jest.advanceTimersByTimeAsync(0);
  return harness;
}

it('retries after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const { attemptSeconds } = await startScheduler({ error: UNREACHABLE });
  await jest.advanceTimersByTimeAsync(1_400_000);
  expect(attemptSeconds).toEqual([0, 5, 35, 155, 755, 1355]);
});

it('syncs every 30 s in the foreground', async () => {
  const { attemptSeconds } = await startScheduler();
  await jest.advanceTimersByTimeAsync(70_000);
  expect(attemptSeconds).toEqual([0, 30, 60]);
});

it('does not poll in the background', async () => {
  const { attemptSeconds, appLifecycle } = await startScheduler();
  appLifecycle.setStatus('background');
  await jest.advanceTimersByTimeAsync(70_000);
  expect(attemptSeconds).toEqual([0]);
});

it('syncs after a write', async () => {
  const { attemptSeconds, write } = await startScheduler();
  await jest.advanceTimersByTimeAsync(2000);
  write();
  expect(attemptSeconds).toEqual([0, 2]);
});

it('waits for a reconnect to send an offline write', async () => {
  const { attemptSeconds, write, setOnline } = await startScheduler({ isOnline: false });
  write();
  await jest.advanceTimersByTimeAsync(90_000);
  setOnline(true);
  expect(attemptSeconds).toEqual([90]);
});

it('reports a 401', async () => {
  const error = new ApiError(401, 'unauthorized', 'Bearer token is missing or invalid');
  const { onUnauthorized } = await startScheduler({ error });
  expect(onUnauthorized).toHaveBeenCalledWith(error);
});

it('reports a full disk', async () => {
  const { onPhaseChange } = await startScheduler({ error: new Error('database or disk is full') });
  expect(onPhaseChange).toHaveBeenLastCalledWith('diskFull');
});

it('does not retry after stop', async () => {
  const { attemptSeconds, scheduler } = await startScheduler({ error: UNREACHABLE });
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(attemptSeconds).toEqual([0]);
});
