import type {
  NotificationContent,
  NotificationTarget,
  Notifier,
  PermissionStatus,
} from '../../src/core/device/communication.types';
import type { Clock } from '../../src/core/device/system.types';

export interface RecordedNotification extends NotificationContent {
  id: string;
  date: string;
}

export interface FakeNotifier extends Notifier {
  permission: PermissionStatus;
  /** What the user answers when the permission is undetermined. */
  permissionAnswer: PermissionStatus;
  allowsExactAlarms: boolean;
  listScheduled(): RecordedNotification[];
  listDelivered(): RecordedNotification[];
  /** Delivers every scheduled notification whose date the clock has reached. */
  deliverDue(): void;
  press(target: NotificationTarget): void;
}

export function createFakeNotifier(clock: Clock): FakeNotifier {
  const scheduledById = new Map<string, RecordedNotification>();
  const delivered: RecordedNotification[] = [];
  const pressListeners = new Set<(target: NotificationTarget) => void>();

  const notifier: FakeNotifier = {
    permission: 'granted',
    permissionAnswer: 'granted',
    allowsExactAlarms: true,

    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.permissionAnswer;
      return notifier.permission;
    },
    canScheduleExactly: async () => notifier.allowsExactAlarms,
    async openExactAlarmSettings() {
      notifier.allowsExactAlarms = true;
    },
    async schedule(id, date, content) {
      scheduledById.set(id, { ...content, id, date: date.toISOString() });
      notifier.deliverDue();
    },
    async cancel(id) {
      scheduledById.delete(id);
    },
    cancelAll: async () => scheduledById.clear(),
    listScheduledIds: async () => [...scheduledById.keys()],
    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },

    listScheduled: () => [...scheduledById.values()],
    listDelivered: () => delivered,
    deliverDue() {
      for (const notification of scheduledById.values()) {
        if (Date.parse(notification.date) > clock.getNowMs()) continue;
        scheduledById.delete(notification.id);
        if (notifier.permission === 'granted') delivered.push(notification);
      }
    },
    press: target => pressListeners.forEach(listener => listener(target)),
  };
  return notifier;
}
