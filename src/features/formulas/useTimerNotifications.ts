import { toInstant } from '@foilio/domain/time/instant';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useSession } from '../../core/session/useSession';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { listTimers, scheduleTimerNotifications } from './processingTimers';

/**
 * Follows the session's changes instead of a query, whose updates Android suspends as soon as the
 * phone is locked. Runs again when a permission changes, so a running timer gains an exact alarm.
 */
export function useTimerNotifications(): void {
  const session = useSession();
  const { notifier, clock } = useDevice();
  const { permission, canScheduleExactly } = useNotificationAccess();

  useEffect(() => {
    if (permission !== 'granted') return;
    const mutex = new Mutex();
    async function scheduleNotifications(): Promise<void> {
      const timers = await listTimers(session.database);
      await scheduleTimerNotifications(notifier, timers, toInstant(clock.getNowMs()));
    }
    const enqueueScheduling = () => mutex.runExclusive(scheduleNotifications).catch(console.warn);

    void enqueueScheduling();
    return session.subscribeToChanges(({ tables }) => {
      if (tables.includes('localValue') || tables.includes('client')) void enqueueScheduling();
    });
  }, [session, notifier, clock, permission, canScheduleExactly]);
}
