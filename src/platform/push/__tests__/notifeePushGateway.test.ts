import notifee, { AlarmType, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createNotifeePushGateway } from '../notifeePushGateway';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

const payload = { key: 'key-1', segmentId: 'segment-1', title: 'TP 573', body: 'Now boarding' };
const notification = {
  id: 'key-1',
  title: 'TP 573',
  body: 'Now boarding',
  data: { userId: 'user-1', segmentId: 'segment-1' },
};

const emitEvent = (subscribe, type) =>
  subscribe.mock.lastCall[0]({ type, detail: { notification } });

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test("send builds a notification that passes Notifee's validation", async () => {
  await createNotifeePushGateway().send('user-1', payload);

  expect(validateNotification(notifee.displayNotification.mock.lastCall[0])).toMatchObject(
    notification,
  );
});

test.each([
  ['background', 'flight-alerts'],
  ['active', 'flight-alerts-foreground'],
])('send in the %s state uses the channel %s', async (appState, channelId) => {
  AppState.currentState = appState;

  await createNotifeePushGateway().send('user-1', payload);

  expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe(channelId);
  expect(notifee.createChannels.mock.lastCall[0].map(({ id }) => id)).toContain(channelId);
});

test.each([
  ['android', 'Now boarding<br>Gate C4'],
  ['ios', 'Now boarding\nGate C4'],
])('send keeps the lines of an alert apart on %s', async (os, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createNotifeePushGateway().send('user-1', { ...payload, body: 'Now boarding\nGate C4' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test('schedule uses an inexact alarm that fires while the phone is idle', async () => {
  const triggerAt = Date.now() + 3_600_000;

  await createNotifeePushGateway().schedule('user-1', payload, triggerAt);

  expect(validateTrigger(notifee.createTriggerNotification.mock.lastCall[1])).toMatchObject({
    timestamp: triggerAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('onReceive reports a delivered notification', async () => {
  const listener = jest.fn();
  createNotifeePushGateway().onReceive(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener.mock.calls).toEqual([['user-1', payload]]);
});

test('onPress reports a press that came before the subscription', async () => {
  const listener = jest.fn();
  const gateway = createNotifeePushGateway();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  gateway.onPress(listener);

  expect(listener.mock.calls).toEqual([['user-1', payload]]);
});

test('onPress reports a cold-start press once', async () => {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({ notification });

  createNotifeePushGateway().onPress(listener);
  await notifee.getInitialNotification.mock.results[0].value;
  expect(listener).toHaveBeenCalledTimes(1);

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNotifeePushGateway().getPermission()).toBe(expectedPermission);
});

test("getDeviceToken returns the system's token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

  expect(await createNotifeePushGateway().getDeviceToken()).toEqual({
    token: 'abc',
    platform: 'ios',
  });
});

test('getDeviceToken returns null without Firebase', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is missing.'));

  expect(await createNotifeePushGateway().getDeviceToken()).toBeNull();
});
