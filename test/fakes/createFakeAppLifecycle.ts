import type { AppStateStatus } from '../../src/core/device/system.types';

export function createFakeAppLifecycle(initialStatus: AppStateStatus = 'active') {
  const listeners = new Set<(status: AppStateStatus) => void>();
  let currentStatus = initialStatus;
  return {
    getStatus: () => currentStatus,
    subscribe(listener: (status: AppStateStatus) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setStatus(status: AppStateStatus) {
      currentStatus = status;
      listeners.forEach(listener => listener(status));
    },
  };
}
