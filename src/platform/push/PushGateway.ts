/** "undetermined": the system will still show its permission dialog. */
export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface PushPayload {
  /** Identifies the alert. Sending or scheduling a key again replaces the earlier one. */
  key: string;
  segmentId: string;
  title: string;
  body: string;
}

export interface DeviceToken {
  token: string;
  platform: 'ios' | 'android';
}

export type PushListener = (userId: string, payload: PushPayload) => void;

/** Displays alerts on this device. The `on` methods return their unsubscribe function. */
export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Null if the system issues none, as Android does without Firebase. */
  getDeviceToken(): Promise<DeviceToken | null>;
  /** Enrols the device for alerts. Local notifications work without a `token`. */
  register(token: DeviceToken | null): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Has the system display `payload` at `triggerAt` (epoch milliseconds), with the app closed. */
  schedule(userId: string, payload: PushPayload, triggerAt: number): Promise<void>;
  /** The keys that are scheduled and not yet displayed. */
  getScheduledKeys(): Promise<string[]>;
  cancelScheduled(key: string): Promise<void>;
  /** Removes every displayed and scheduled alert. */
  cancelAll(): Promise<void>;
  /** An alert was displayed while the app runs. */
  onReceive(listener: PushListener): () => void;
  /** The user tapped an alert. A tap that launched the app is reported on subscription. */
  onPress(listener: PushListener): () => void;
}
