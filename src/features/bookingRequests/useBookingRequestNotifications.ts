import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { startRequestNotifications } from './requestNotifications';

export function useBookingRequestNotifications(): void {
  const device = useDevice();
  const session = useSession();
  useEffect(() => startRequestNotifications(session, device), [session, device]);
}
