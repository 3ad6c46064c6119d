// Replaces @notifee/react-native, with the library's own enums.
export { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
export {
  AndroidImportance,
  AndroidNotificationSetting,
} from '@notifee/react-native/dist/types/NotificationAndroid';
export { AlarmType, TriggerType } from '@notifee/react-native/dist/types/Trigger';

export default {
  cancelAllNotifications: jest.fn(),
  cancelNotification: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(async ({ id }) => id),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  requestPermission: jest.fn(),
};
