import notifee, { EventType } from '@notifee/react-native';
import { observeNotificationPresses } from '../notificationPresses';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee'));

const CLIENT_TARGET = { type: 'client', clientId: 'client-id' };

function emitEvent(registerHandler, type, data) {
  registerHandler.mock.lastCall[0]({ type, detail: { notification: { data } } });
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', handlerName => {
  const listener = jest.fn();
  observeNotificationPresses()(listener);
  emitEvent(notifee[handlerName], EventType.PRESS, CLIENT_TARGET);
  expect(listener).toHaveBeenCalledWith(CLIENT_TARGET);
});

test('ignores a delivery', () => {
  const listener = jest.fn();
  observeNotificationPresses()(listener);
  emitEvent(notifee.onForegroundEvent, EventType.DELIVERED, CLIENT_TARGET);
  expect(listener).not.toHaveBeenCalled();
});

test('ignores a press without a known target', () => {
  const listener = jest.fn();
  observeNotificationPresses()(listener);
  emitEvent(notifee.onForegroundEvent, EventType.PRESS, { type: 'client' });
  expect(listener).not.toHaveBeenCalled();
});

test('delivers a press from before any subscription once', () => {
  const listener = jest.fn();
  const subscribeToPress = observeNotificationPresses();
  emitEvent(notifee.onBackgroundEvent, EventType.PRESS, { type: 'bookingRequests' });
  const unsubscribe = subscribeToPress(listener);
  unsubscribe();
  subscribeToPress(listener);
  expect(listener.mock.calls).toEqual([[{ type: 'bookingRequests' }]]);
});

test('reports the press that launched the Android app', async () => {
  setPlatform('android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: CLIENT_TARGET } });
  expect(await new Promise(observeNotificationPresses())).toEqual(CLIENT_TARGET);
});
