import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useSyncStore } from '../../stores/sync.store';
import { clearCredentials } from '../account/credentials';
import { startSyncScheduler } from './syncScheduler';

export function useSyncScheduler(): void {
  const device = useDevice();
  const session = useSession();

  useEffect(() => {
    const { syncNow, stop } = startSyncScheduler({
      session,
      device,
      onPhaseChange: phase => useSyncStore.setState({ phase }),
      onUnauthorized: ({ code }) => {
        const reason = code === 'account_deleted' ? 'accountDeleted' : 'expired';
        void clearCredentials(device, { reason, stylistId: session.stylistId });
      },
    });
    useSyncStore.setState({ syncNow });
    return () => {
      stop();
      useSyncStore.setState(useSyncStore.getInitialState());
    };
  }, [device, session]);
}
