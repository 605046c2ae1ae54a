import type {
  DeviceToken,
  NotificationPermission,
  PushGateway,
  PushListener,
  PushPayload,
} from '../src/platform/push/PushGateway';

export interface RecordedPush {
  userId: string;
  payload: PushPayload;
}

export interface FakePush extends PushGateway {
  /** Every alert that was displayed, oldest first. */
  sent: RecordedPush[];
  scheduled: Map<string, RecordedPush & { triggerAt: number }>;
  registeredToken: DeviceToken | null;
  permission: NotificationPermission;
  settingsOpenCount: number;
  /** Displays the scheduled alerts that are due at `now`, as the system would. */
  fireDueTriggers(now: number): void;
  /** Taps the displayed alert with `key`. */
  press(key: string): void;
}

interface FakePushOptions {
  notificationPermission?: NotificationPermission;
  /** What the user answers when the app requests permission. */
  notificationPermissionAnswer?: NotificationPermission;
}

/** A PushGateway that records in memory what a phone would display. */
export function createFakePush({
  notificationPermission = 'granted',
  notificationPermissionAnswer = 'granted',
}: FakePushOptions = {}): FakePush {
  const receiveListeners = new Set<PushListener>();
  const pressListeners = new Set<PushListener>();
  let unreportedPress: RecordedPush | undefined;

  function displayPush({ userId, payload }: RecordedPush): void {
    gateway.sent.push({ userId, payload });
    receiveListeners.forEach((listener) => listener(userId, payload));
  }

  const gateway: FakePush = {
    sent: [],
    scheduled: new Map(),
    registeredToken: null,
    permission: notificationPermission,
    settingsOpenCount: 0,

    getPermission: async () => gateway.permission,
    async requestPermission() {
      if (gateway.permission === 'undetermined') gateway.permission = notificationPermissionAnswer;
      return gateway.permission;
    },
    async openSettings() {
      gateway.settingsOpenCount += 1;
    },
    getDeviceToken: async () => ({ token: 'fake-device-token', platform: 'android' }),
    async register(token) {
      gateway.registeredToken = token;
    },
    send: async (userId, payload) => displayPush({ userId, payload }),
    async schedule(userId, payload, triggerAt) {
      gateway.scheduled.set(payload.key, { userId, payload, triggerAt });
    },
    getScheduledKeys: async () => [...gateway.scheduled.keys()],
    async cancelScheduled(key) {
      gateway.scheduled.delete(key);
    },
    cancelAll: async () => gateway.scheduled.clear(),
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onPress(listener) {
      pressListeners.add(listener);
      if (unreportedPress) listener(unreportedPress.userId, unreportedPress.payload);
      unreportedPress = undefined;
      return () => pressListeners.delete(listener);
    },

    fireDueTriggers(now) {
      for (const [key, push] of gateway.scheduled) {
        if (push.triggerAt > now) continue;
        gateway.scheduled.delete(key);
        displayPush(push);
      }
    },
    press(key) {
      const push = gateway.sent.find(({ payload }) => payload.key === key);
      if (!push) throw new Error(`No alert with key ${key} was displayed.`);
      if (pressListeners.size === 0) unreportedPress = push;
      pressListeners.forEach((listener) => listener(push.userId, push.payload));
    },
  };
  return gateway;
}
