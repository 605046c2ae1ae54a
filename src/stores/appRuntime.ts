import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';

import { applyLanguage } from '../i18n/i18n';
import type { NetworkMonitor } from '../platform/network/NetworkMonitor';
import type { PushGateway } from '../platform/push/PushGateway';
import type { TokenStorage } from '../platform/tokenStorage/TokenStorage';
import { createApiClient, type ApiClient, type Fetch } from '../services/api/apiClient';
import { removeUserData, type KeyValueStorage } from '../services/storage';
import { openChangeSocket } from '../services/sync/changeSocket';
import { selectIsOnline } from '../services/sync/itineraryState';
import { createAlerts, type Alerts } from './alertStore';
import { createItinerary, type Itinerary } from './itineraryStore';
import { createSession, type Session } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';

/** The platform services that the runtime uses. */
export interface RuntimeServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  pushGateway: PushGateway;
}

/** I/O that is the same on the phone and in the preview. */
export interface RuntimeIo {
  fetch: Fetch;
  openSocket: typeof openChangeSocket;
  storage: KeyValueStorage;
  getDeviceTime: () => number;
}

export interface AppRuntime {
  api: ApiClient;
  /** For a request to another host than the API: it adds no session token. */
  fetch: Fetch;
  queryClient: QueryClient;
  session: Session;
  itinerary: Itinerary;
  alerts: Alerts;
  settingsStore: StoreApi<SettingsState>;
  /** Loads the settings, the session and the cache from storage, with no request. */
  restore(): Promise<void>;
  /** Keeps the data in sync while the app is mounted. Returns the function that stops this. */
  start(): () => void;
  /** Syncs once and displays new alerts. Resolves to whether the server was reached. */
  synchronizeInBackground(): Promise<boolean>;
}

const DEFAULT_IO: RuntimeIo = {
  fetch: (request, options) => fetch(request, options),
  openSocket: openChangeSocket,
  storage: AsyncStorage,
  getDeviceTime: () => Date.now(),
};

/** Create one runtime per process: the app and the background task share one edit queue. */
export function createAppRuntime(services: RuntimeServices, io = DEFAULT_IO): AppRuntime {
  const { apiUrl, tokenStorage, network, pushGateway } = services;
  const { storage, getDeviceTime } = io;

  const api = createApiClient({
    apiUrl,
    fetch: io.fetch,
    getToken: () => session.getToken(),
    onUnauthorized: () => void session.expire(),
  });
  // Offline, a query fails at once and shows its error state, then reloads on reconnection.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const settingsStore = createSettingsStore(storage);
  const itinerary = createItinerary({
    api,
    storage,
    getDeviceTime,
    openSocket: (token, onSignal) => io.openSocket({ apiUrl, token, onSignal }),
  });
  const alerts = createAlerts({
    api,
    storage,
    getDeviceTime,
    gateway: pushGateway,
    itineraryStore: itinerary.store,
  });
  const session: Session = createSession({
    api,
    storage,
    tokenStorage,
    lifecycle: {
      async openUserData(user, token) {
        await itinerary.open(user.id, token);
        await alerts.open(user.id);
      },
      async closeUserData() {
        await alerts.close();
        await itinerary.close();
        queryClient.clear();
      },
      async eraseUserData(keptUserId) {
        settingsStore.getState().clearPersonalSettings();
        await pushGateway.cancelAll();
        await removeUserData(storage, keptUserId);
      },
    },
  });

  settingsStore.subscribe(({ language }, previous) => {
    if (language !== previous.language) applyLanguage(language);
  });

  let restoration: Promise<void> | undefined;

  async function restoreState(): Promise<void> {
    await settingsStore.getState().loadSettings();
    applyLanguage(settingsStore.getState().language);
    await session.restore();
  }

  function restore(): Promise<void> {
    // A launch before the device's first unlock cannot read storage, and so finds no session.
    if (session.store.getState().status === 'signedOut') restoration = undefined;
    return (restoration ??= restoreState());
  }

  function handleNetworkChange(isNetworkConnected: boolean): void {
    const wasConnected = itinerary.store.getState().isNetworkConnected;
    itinerary.store.setState({ isNetworkConnected });
    if (isNetworkConnected && !wasConnected) void itinerary.actions.synchronize();
  }

  function handleAppStateChange(appState: string): void {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;
    void restore();
    applyLanguage(settingsStore.getState().language);
    void itinerary.actions.synchronize();
    void alerts.processAlerts();
  }

  function start(): () => void {
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      itinerary.store.subscribe((state) => onlineManager.setOnline(selectIsOnline(state))),
      network.subscribe(handleNetworkChange),
      alerts.start(),
    ];
    itinerary.setAutomaticSync(true);
    void restore();
    return () => {
      itinerary.setAutomaticSync(false);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  async function synchronizeInBackground(): Promise<boolean> {
    await restore();
    await itinerary.actions.synchronize();
    await alerts.processAlerts();
    return itinerary.store.getState().syncError === null;
  }

  return {
    api,
    fetch: io.fetch,
    queryClient,
    session,
    itinerary,
    alerts,
    settingsStore,
    restore,
    start,
    synchronizeInBackground,
  };
}
