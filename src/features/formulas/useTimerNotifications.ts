import { toInstant } from '@foilio/domain/time/instant';
import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { useDevice } from '../../core/device/DeviceServices';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { scheduleTimerNotifications } from './processingTimers';
import { useStoredTimers } from './useProcessingTimers';

/** Schedules again when a permission changes, so a running timer gains an exact alarm. */
export function useTimerNotifications(): void {
  const { notifier, clock } = useDevice();
  const timers = useStoredTimers();
  const { permission, canScheduleExactly } = useNotificationAccess();
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    if (!timers || permission !== 'granted') return;
    mutex
      .runExclusive(() => scheduleTimerNotifications(notifier, timers, toInstant(clock.getNowMs())))
      .catch(console.warn);
  }, [mutex, notifier, clock, timers, permission, canScheduleExactly]);
}
