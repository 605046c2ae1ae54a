import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { NotificationSettings } from '../domain/models';
import { i18n } from '../i18n/i18n';
import type {
  NotificationPermission,
  PushGateway,
  PushPayload,
} from '../platform/push/PushGateway';
import { AlertLedger } from '../services/alerts/AlertLedger';
import { dispatchAlerts } from '../services/alerts/dispatchAlerts';
import { scheduleReminders } from '../services/alerts/scheduleReminders';
import { sendReceipts } from '../services/alerts/sendReceipts';
import { unwrapResponse, type ApiClient } from '../services/api/apiClient';
import { captureApiError } from '../services/api/ApiError';
import type { KeyValueStorage } from '../services/storage';
import type { ItineraryState } from '../services/sync/itineraryState';

export interface AlertState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  isPermissionPromptVisible: boolean;
  /** The alerts that wait for the in-app banner, one per flight. The first is on screen. */
  banners: PushPayload[];
  /** The alert that the user tapped, until the app has opened its flight. */
  pressedAlert: PushPayload | null;
  /** Notifications read on this device whose records do not say so yet. */
  locallyReadIds: string[];
}

export interface Alerts {
  store: StoreApi<AlertState>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  markAsRead(notificationIds: string[]): Promise<void>;
  dismissBanner(): void;
  pressAlert(alert: PushPayload): void;
  /** This and the next two reject with an ApiError. */
  registerDevice(): Promise<void>;
  fetchSettings(): Promise<NotificationSettings>;
  saveSettings(settings: NotificationSettings): Promise<NotificationSettings>;
  /** Displays new alerts, schedules reminders and sends receipts. */
  processAlerts(): Promise<void>;
  open(userId: string): Promise<void>;
  close(): Promise<void>;
  /** Processes on every relevant change. Returns the function that stops this. */
  start(): () => void;
}

interface AlertOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  gateway: PushGateway;
  itineraryStore: StoreApi<ItineraryState>;
  getDeviceTime: () => number;
}

const EMPTY_USER_STATE = {
  isPermissionPromptVisible: false,
  banners: [],
  pressedAlert: null,
  locallyReadIds: [],
};

export function createAlerts(options: AlertOptions): Alerts {
  const { api, storage, gateway, itineraryStore, getDeviceTime } = options;
  const store = createStore<AlertState>(() => ({ ...EMPTY_USER_STATE, permission: null }));
  // Separate, so that a slow request never delays an alert.
  const displayMutex = new Mutex();
  const requestMutex = new Mutex();
  let ledger: AlertLedger | null = null;
  let isStarted = false;

  function showBanner(payload: PushPayload): boolean {
    const isInForeground = isStarted && AppState.currentState !== 'background';
    if (isInForeground) store.setState({ banners: [...listOtherBanners(payload), payload] });
    return isInForeground;
  }

  function listOtherBanners({ segmentId }: PushPayload): PushPayload[] {
    return store.getState().banners.filter((banner) => banner.segmentId !== segmentId);
  }

  function pressAlert(pressedAlert: PushPayload): void {
    store.setState({ pressedAlert, banners: listOtherBanners(pressedAlert) });
  }

  async function applySettings(settings: NotificationSettings): Promise<NotificationSettings> {
    if (ledger && ledger.data.isReminderEnabled !== settings.isCheckinOpenEnabled) {
      await ledger.update({ isReminderEnabled: settings.isCheckinOpenEnabled });
      void processAlerts();
    }
    return settings;
  }

  async function displayAndScheduleAlerts(): Promise<void> {
    const permission = await gateway.getPermission();
    store.setState({ permission });
    if (!ledger) return;
    const { records, lastSyncedAt } = itineraryStore.getState();
    const isPermissionGranted = permission === 'granted';
    const context = { gateway, ledger, records, isPermissionGranted };
    if (lastSyncedAt !== null)
      await dispatchAlerts({ ...context, now: getDeviceTime() }, showBanner);
    await scheduleReminders({ ...context, now: getDeviceTime() });
  }

  async function sendPendingReceipts(): Promise<void> {
    const { records, syncError } = itineraryStore.getState();
    // A failure needs no handling: the receipts stay in the ledger and follow the next sync.
    if (ledger && !syncError) await captureApiError(sendReceipts(api, ledger, records));
  }

  async function processAlerts(): Promise<void> {
    await displayMutex.runExclusive(displayAndScheduleAlerts);
    await requestMutex.runExclusive(sendPendingReceipts);
  }

  function handleItineraryChange(state: ItineraryState, previous: ItineraryState): void {
    if (state.records !== previous.records || state.lastSyncedAt !== previous.lastSyncedAt) {
      void processAlerts();
    }
  }

  function handleReceive(_userId: string, payload: PushPayload): void {
    // dispatchAlerts shows the banner for the alerts that it sends.
    if (ledger?.data.remindersByKey[payload.key]) showBanner(payload);
  }

  return {
    store,
    processAlerts,
    pressAlert,
    openSettings: () => gateway.openSettings(),
    dismissBanner: () => store.setState(({ banners }) => ({ banners: banners.slice(1) })),
    fetchSettings: () => unwrapResponse(api.GET('/notification-settings')).then(applySettings),
    saveSettings: (body) =>
      unwrapResponse(api.PUT('/notification-settings', { body })).then(applySettings),

    async requestPermission() {
      store.setState({ permission: await gateway.requestPermission() });
      void processAlerts();
    },

    async markAsRead(notificationIds) {
      if (!ledger || notificationIds.length === 0) return;
      const unsentReadIds = [...new Set([...ledger.data.unsentReadIds, ...notificationIds])];
      store.setState({ locallyReadIds: unsentReadIds });
      await ledger.update({ unsentReadIds });
      void processAlerts();
    },

    async registerDevice() {
      const deviceToken = await gateway.getDeviceToken();
      await gateway.register(deviceToken);
      if (deviceToken) await unwrapResponse(api.PUT('/device-token', { body: deviceToken }));
    },

    async open(userId) {
      const openedLedger = new AlertLedger(storage, userId);
      await openedLedger.load();
      ledger = openedLedger;
      store.setState({ locallyReadIds: ledger.data.unsentReadIds });
      if (isStarted) void processAlerts();
    },

    async close() {
      if (ledger) ledger.isClosed = true;
      ledger = null;
      await displayMutex.waitForUnlock();
      store.setState(EMPTY_USER_STATE);
    },

    start() {
      isStarted = true;
      i18n.on('languageChanged', processAlerts);
      const unsubscribeFunctions = [
        () => i18n.off('languageChanged', processAlerts),
        itineraryStore.subscribe(handleItineraryChange),
        gateway.onReceive(handleReceive),
        gateway.onPress((_userId, payload) => pressAlert(payload)),
      ];
      void processAlerts();
      return () => {
        isStarted = false;
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
