import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  NotificationContent,
  Notifier,
  PermissionStatus,
} from '../core/device/communication.types';
import type { KeyValueStorage } from '../core/device/storage.types';
import { i18n } from '../core/i18n/i18n';
import { observeNotificationPresses } from './notificationPresses';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
/** notifee throws for a timestamp that has passed by the time that it validates it. */
const MINIMUM_TRIGGER_DELAY_MS = 1000;

function translatePermission({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function canScheduleExactly(): Promise<boolean> {
  if (Platform.OS === 'ios') return true;
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Separate channels let the user silence birthdays and still hear a processing timer. */
function createChannel({ target, isExact }: NotificationContent): Promise<string> {
  const nonTimerId = target.type === 'bookingRequests' ? 'bookingRequests' : 'reminders';
  const id = isExact ? 'timers' : nonTimerId;
  return notifee.createChannel({
    id,
    name: i18n.t(`notificationChannels.${id}`),
    importance: id === 'reminders' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: 'default',
  });
}

async function createNotification(id: string, content: NotificationContent): Promise<Notification> {
  const { title, body, target } = content;
  if (Platform.OS === 'ios') return { id, title, body, data: target, ios: { sound: 'default' } };
  return {
    id,
    // On Android notifee renders both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: target,
    android: {
      channelId: await createChannel(content),
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

async function schedule(id: string, date: Date, content: NotificationContent): Promise<void> {
  const notification = await createNotification(id, content);
  // Android silently drops an exact alarm that lacks the permission.
  const alarmType =
    content.isExact && (await canScheduleExactly())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  if (date.getTime() - Date.now() < MINIMUM_TRIGGER_DELAY_MS) {
    await notifee.cancelTriggerNotification(id);
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: date.getTime(),
    alarmManager: { type: alarmType },
  });
}

export function createNotifier(preferences: KeyValueStorage): Notifier {
  return {
    async getPermission() {
      const permission = translatePermission(await notifee.getNotificationSettings());
      if (Platform.OS === 'ios' || permission !== 'denied') return permission;
      // Android reports a permission that was never requested as denied.
      return (await preferences.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const settings = await notifee.requestPermission();
      await preferences.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return translatePermission(settings);
    },

    canScheduleExactly,
    schedule,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPress: observeNotificationPresses(),
  };
}
