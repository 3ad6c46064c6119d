import { getRetryDelayMs } from '@foilio/domain/sync/backoff';
import { SECOND_MS } from '@foilio/domain/time/durations';
import { ApiError } from '../../core/api/apiClient';
import { isDiskFullError } from '../../core/database/Database';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import type { SyncPhase } from '../../stores/sync.store';

const FOREGROUND_INTERVAL_MS = 30 * SECOND_MS;

interface SyncSchedulerOptions {
  session: Pick<AccountSession, 'synchronize' | 'subscribeToChanges'>;
  device: Pick<DeviceServices, 'connectivity' | 'appLifecycle' | 'backgroundSync'>;
  onPhaseChange(phase: SyncPhase): void;
  onUnauthorized(error: ApiError): void;
}

export interface SyncScheduler {
  /** Skips the backoff. Resolves when the attempt ends, whether it succeeded or not. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Decides when to sync: after a write, on foreground and reconnect, on a timer, and with backoff. */
export function startSyncScheduler({
  session,
  device,
  onPhaseChange,
  onUnauthorized,
}: SyncSchedulerOptions): SyncScheduler {
  let isOnline = false;
  let isStopped = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | undefined;
  let isRerunRequested = false;

  function scheduleNextRun(delayMs: number): void {
    timer = setTimeout(() => {
      if (isOnline && device.appLifecycle.getStatus() === 'active') void syncNow();
    }, delayMs);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    onPhaseChange('syncing');
    let finalPhase: SyncPhase = 'idle';
    try {
      do {
        isRerunRequested = false;
        await session.synchronize();
      } while (isRerunRequested && !isStopped);
      failureCount = 0;
    } catch (error) {
      failureCount++;
      finalPhase = error instanceof Error && isDiskFullError(error) ? 'diskFull' : 'failed';
      if (!isStopped && error instanceof ApiError && error.status === 401) onUnauthorized(error);
    }
    activeRun = undefined;
    if (isStopped) return;
    onPhaseChange(finalPhase);
    scheduleNextRun(failureCount === 0 ? FOREGROUND_INTERVAL_MS : getRetryDelayMs(failureCount));
  }

  async function syncNow(): Promise<void> {
    if (isStopped) return;
    isRerunRequested = true;
    activeRun ??= runSync();
    await activeRun;
  }

  const unsubscribers = [
    session.subscribeToChanges(({ origin, tables }) => {
      if (origin === 'write' && tables.includes('syncOp') && isOnline && failureCount === 0)
        void syncNow();
    }),
    device.connectivity.subscribe(isNowOnline => {
      const hasReconnected = isNowOnline && !isOnline;
      isOnline = isNowOnline;
      if (!hasReconnected) return;
      failureCount = 0;
      void syncNow();
    }),
    device.appLifecycle.subscribe(status => {
      if (status === 'active' && isOnline) void syncNow();
    }),
    device.backgroundSync.registerTask(syncNow),
  ];

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
  return { syncNow, stop };
}
