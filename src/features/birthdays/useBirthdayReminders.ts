import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { createBirthdayScheduler } from './birthdayScheduler';

/** Refills on launch, on foreground, and when an edit or a sync changes a client or the profile. */
export function useBirthdayReminders(): void {
  const session = useSession();
  const device = useDevice();
  const { permission } = useNotificationAccess();

  useEffect(() => {
    if (permission !== 'granted') return;
    const scheduler = createBirthdayScheduler(session, device);
    const refillReminders = () => void scheduler.refill().catch(console.warn);

    refillReminders();
    const unsubscribeFromChanges = session.subscribeToChanges(({ tables }) => {
      if (tables.includes('client') || tables.includes('stylist')) refillReminders();
    });
    const unsubscribeFromLifecycle = device.appLifecycle.subscribe(status => {
      if (status === 'active') refillReminders();
    });
    return () => {
      scheduler.stop();
      unsubscribeFromChanges();
      unsubscribeFromLifecycle();
    };
  }, [session, device, permission]);
}
