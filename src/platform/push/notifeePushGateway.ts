import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import { lightTheme } from '../../theme/theme';
import type {
  DeviceToken,
  NotificationPermission,
  PushGateway,
  PushListener,
  PushPayload,
} from './PushGateway';

const ALERT_CHANNEL_ID = 'flight-alerts';
/** Without a heads-up display, which would cover the in-app banner. */
const FOREGROUND_CHANNEL_ID = 'flight-alerts-foreground';

function createChannels(): Promise<void> {
  return notifee.createChannels([
    {
      id: ALERT_CHANNEL_ID,
      name: i18n.t('alerts.channels.default'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: FOREGROUND_CHANNEL_ID,
      name: i18n.t('alerts.channels.foreground'),
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    },
  ]);
}

function toNotification(userId: string, payload: PushPayload, channelId: string): Notification {
  const { key, segmentId, title } = payload;
  // On Android, Notifee renders the text as HTML, in which a newline is a space.
  const body = Platform.OS === 'android' ? payload.body.replaceAll('\n', '<br>') : payload.body;
  return {
    id: key,
    title,
    body,
    data: { userId, segmentId },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: lightTheme.colors.accent,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      showTimestamp: true,
    },
    ios: {
      sound: 'default',
      threadId: segmentId,
      foregroundPresentationOptions: { alert: false, banner: false, list: true, sound: true },
    },
  };
}

function notifyListener(listener: PushListener, notification: Notification): void {
  const { id = '', title = '', body = '', data } = notification;
  listener(String(data?.userId), { key: id, segmentId: String(data?.segmentId), title, body });
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function getDeviceToken(): Promise<DeviceToken | null> {
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
  return token && { token: String(token.data), platform: token.type === 'ios' ? 'ios' : 'android' };
}

/** Call once, at module scope: Notifee needs its background handler before the app mounts. */
export function createNotifeePushGateway(): PushGateway {
  const receiveListeners = new Set<PushListener>();
  const pressListeners = new Set<PushListener>();
  let unreportedPress: Notification | null = null;
  let lastPressedId: string | undefined;

  function reportPress(notification: Notification): void {
    // A tap that launches the app arrives both as an event and as the initial notification.
    if (notification.id === lastPressedId) return;
    lastPressedId = notification.id;
    if (pressListeners.size === 0) unreportedPress = notification;
    pressListeners.forEach((listener) => notifyListener(listener, notification));
  }

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (!notification) return;
    if (type === EventType.PRESS) reportPress(notification);
    if (type === EventType.DELIVERED) {
      receiveListeners.forEach((listener) => notifyListener(listener, notification));
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    getDeviceToken,
    register: createChannels,

    async send(userId, payload) {
      await createChannels();
      const isActive = AppState.currentState === 'active';
      const channelId = isActive ? FOREGROUND_CHANNEL_ID : ALERT_CHANNEL_ID;
      await notifee.displayNotification(toNotification(userId, payload, channelId));
    },

    async schedule(userId, payload, triggerAt) {
      await createChannels();
      await notifee.createTriggerNotification(toNotification(userId, payload, ALERT_CHANNEL_ID), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        // Android 14 silently drops an exact alarm unless the user allows it in the settings.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    getScheduledKeys: () => notifee.getTriggerNotificationIds(),
    cancelScheduled: (key) => notifee.cancelTriggerNotification(key),
    cancelAll: () => notifee.cancelAllNotifications(),

    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },

    onPress(listener) {
      pressListeners.add(listener);
      if (unreportedPress) notifyListener(listener, unreportedPress);
      unreportedPress = null;
      void notifee.getInitialNotification().then((initial) => {
        if (initial) reportPress(initial.notification);
      });
      return () => pressListeners.delete(listener);
    },
  };
}
