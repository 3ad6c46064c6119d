import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTarget, Notifier } from '../core/device/communication.types';

function readTarget(notification: Notification | undefined): NotificationTarget | null {
  const { type, clientId } = notification?.data ?? {};
  if (type === 'client' && typeof clientId === 'string') return { type, clientId };
  return type === 'bookingRequests' ? { type } : null;
}

/**
 * Call at startup, because notifee requires its background handler before the first event.
 * A press that arrives before any subscription is delivered to the first subscriber.
 */
export function observeNotificationPresses(): Notifier['subscribeToPress'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let undeliveredTarget: NotificationTarget | null = null;

  function reportPress(notification: Notification | undefined): void {
    const target = readTarget(notification);
    if (!target) return;
    if (listeners.size === 0) undeliveredTarget = target;
    listeners.forEach(listener => listener(target));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(launch => reportPress(launch?.notification));
  }

  return listener => {
    listeners.add(listener);
    if (undeliveredTarget) listener(undeliveredTarget);
    undeliveredTarget = null;
    return () => {
      listeners.delete(listener);
    };
  };
}
