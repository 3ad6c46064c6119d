import { SECOND_MS } from '@foilio/domain/time/durations';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AppStateStatus } from '../../core/device/system.types';

const LOCK_TIMEOUT_MS = 60 * SECOND_MS;

/** `obscured` hides the app in the switcher and needs no authentication to end. */
export type LockStatus = 'unlocked' | 'obscured' | 'locked' | 'failed';

interface LockControllerOptions {
  device: Pick<DeviceServices, 'appLifecycle' | 'biometrics' | 'clock'>;
  isInitiallyLocked: boolean;
  promptMessage: string;
  onStatusChange(status: LockStatus): void;
}

export interface LockController {
  unlock(): Promise<void>;
  stop(): void;
}

export function startLockController({
  device,
  isInitiallyLocked,
  promptMessage,
  onStatusChange,
}: LockControllerOptions): LockController {
  const { appLifecycle, biometrics, clock } = device;
  let isLocked = isInitiallyLocked;
  let isPrompting = false;
  // An app that launches in the background prompts when it first becomes active.
  let backgroundedAtMs = appLifecycle.getStatus() === 'active' ? undefined : clock.getNowMs();

  async function authenticate(): Promise<LockStatus> {
    if ((await biometrics.getCapability()) === 'none') return 'unlocked';
    const result = await biometrics.authenticate(promptMessage);
    if (result === 'success') return 'unlocked';
    return result === 'cancelled' ? 'locked' : 'failed';
  }

  async function unlock(): Promise<void> {
    if (isPrompting) return;
    isPrompting = true;
    const status = await authenticate().catch((): LockStatus => 'failed');
    isPrompting = false;
    isLocked = status !== 'unlocked';
    onStatusChange(status);
  }

  // The prompt itself makes the app inactive, so only a return from the background prompts again.
  function handleAppState(status: AppStateStatus): void {
    if (isPrompting) return;
    if (status !== 'active') {
      if (status === 'background') backgroundedAtMs ??= clock.getNowMs();
      if (!isLocked) onStatusChange('obscured');
      return;
    }
    const awayMs = backgroundedAtMs === undefined ? undefined : clock.getNowMs() - backgroundedAtMs;
    backgroundedAtMs = undefined;
    // A negative duration means that the clock was set back.
    if (awayMs !== undefined && (awayMs >= LOCK_TIMEOUT_MS || awayMs < 0)) isLocked = true;
    if (!isLocked) onStatusChange('unlocked');
    else if (awayMs !== undefined) lock();
  }

  function lock(): void {
    onStatusChange('locked');
    void unlock();
  }

  const stop = appLifecycle.subscribe(handleAppState);
  if (isLocked && backgroundedAtMs === undefined) lock();
  return { unlock, stop };
}
