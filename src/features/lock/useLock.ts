import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { i18n } from '../../core/i18n/i18n';
import { startLockController, type LockController, type LockStatus } from './lockController';

/** Starts locked only when the lock is on at launch, not when the stylist turns it on. */
export function useLock(
  isEnabled: boolean,
  isNewSignIn: boolean,
): { status: LockStatus; unlock: () => void } {
  const device = useDevice();
  const [status, setStatus] = useState<LockStatus>(
    isEnabled && !isNewSignIn ? 'locked' : 'unlocked',
  );
  const isInitiallyLocked = useRef(status === 'locked');
  const controller = useRef<LockController>(null);

  useEffect(() => {
    if (!isEnabled) {
      isInitiallyLocked.current = false;
      return;
    }
    controller.current = startLockController({
      device,
      isInitiallyLocked: isInitiallyLocked.current,
      promptMessage: i18n.t('account.lock.prompt'),
      onStatusChange: setStatus,
    });
    void device.biometrics.setAppSwitcherHidden(true);
    return () => {
      controller.current?.stop();
      void device.biometrics.setAppSwitcherHidden(false);
    };
  }, [device, isEnabled]);

  return {
    status: isEnabled ? status : 'unlocked',
    unlock: () => void controller.current?.unlock(),
  };
}
