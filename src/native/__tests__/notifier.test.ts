import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { createNotifier } from '../notifier';
import { createMemoryStorage } from '../../../test/fakes/createMemoryStorage';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee'));

const FUTURE_DATE = new Date('2100-01-01T09:00:00Z');
const CONTENT = {
  title: 'Mia <3',
  body: 'Cut & Color',
  target: { type: 'client', clientId: 'client-id' },
};

let notifier;

function setPermission(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

function setAlarmPermission(settingName) {
  const android = { alarm: AndroidNotificationSetting[settingName] };
  notifee.getNotificationSettings.mockResolvedValue({ android });
}

async function scheduleNotification(content) {
  await notifier.schedule('id', FUTURE_DATE, { ...CONTENT, ...content });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  jest.clearAllMocks();
  notifier = createNotifier(createMemoryStorage());
});

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('translates %s to %s on iOS', async (statusName, expectedPermission) => {
    setPermission(AuthorizationStatus[statusName]);
    expect(await notifier.getPermission()).toBe(expectedPermission);
  });

  test('is undetermined on Android before the first request', async () => {
    setPlatform('android');
    setPermission(AuthorizationStatus.DENIED);
    expect(await notifier.getPermission()).toBe('undetermined');
  });

  test('is denied on Android after a refused request', async () => {
    setPlatform('android');
    setPermission(AuthorizationStatus.DENIED);
    await notifier.requestPermission();
    expect(await notifier.getPermission()).toBe('denied');
  });
});

describe('schedule', () => {
  test('creates a trigger with the date, text and target', async () => {
    const { notification, trigger } = await scheduleNotification();
    expect(trigger.timestamp).toBe(FUTURE_DATE.getTime());
    expect(notification).toMatchObject({ id: 'id', title: 'Mia <3', data: CONTENT.target });
  });

  test('shows a past notification now, in place of its trigger', async () => {
    await notifier.schedule('id', new Date(0), CONTENT);
    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'id' }));
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('id');
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('escapes text on Android, which renders it as HTML', async () => {
    setPlatform('android');
    const { notification } = await scheduleNotification();
    expect(notification).toMatchObject({ title: 'Mia &lt;3', body: 'Cut &amp; Color' });
  });

  test.each([
    ['reminders', {}],
    ['timers', { isExact: true }],
    ['bookingRequests', { target: { type: 'bookingRequests' } }],
  ])('uses the Android channel %s for %j', async (channelId, content) => {
    setPlatform('android');
    setAlarmPermission('ENABLED');
    const { notification } = await scheduleNotification(content);
    expect(notification.android).toMatchObject({ channelId, pressAction: { id: 'default' } });
  });

  test.each([
    [true, 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [true, 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    [false, 'ENABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with isExact %s and exact alarms %s uses %s', async (isExact, settingName, typeName) => {
    setPlatform('android');
    setAlarmPermission(settingName);
    const { trigger } = await scheduleNotification({ isExact });
    expect(trigger.alarmManager).toEqual({ type: AlarmType[typeName] });
  });
});

test('cancels a notification by id', async () => {
  await notifier.cancel('id');
  expect(notifee.cancelNotification).toHaveBeenCalledWith('id');
});

test('cancels scheduled and shown notifications together', async () => {
  await notifier.cancelAll();
  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

test('lists the scheduled ids', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['a', 'b']);
  expect(await notifier.listScheduledIds()).toEqual(['a', 'b']);
});
