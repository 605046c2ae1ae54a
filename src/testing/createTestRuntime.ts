import { createFakePush, type FakePush } from '../../dev/fakePush';
import type { User } from '../domain/models';
import type { RecordChanges } from '../domain/sync/records';
import type { ItineraryState } from '../services/sync/itineraryState';
import { createAppRuntime, type AppRuntime, type RuntimeServices } from '../stores/appRuntime';
import type { ItineraryActions } from '../stores/itineraryStore';
import { FakeServer } from './FakeServer';
import { MemoryStorage } from './MemoryStorage';

export interface TestRuntimeOptions extends RecordChanges {
  /** Null starts signed out. */
  user?: User | null;
  /** False goes offline after the records are cached. */
  isOnline?: boolean;
  server?: FakeServer;
  pushGateway?: FakePush;
  getDeviceTime?: () => number;
}

export interface TestDevice {
  runtime: AppRuntime;
  /** The itinerary's actions and current state. */
  readonly actions: ItineraryActions;
  readonly state: ItineraryState;
  server: FakeServer;
  services: RuntimeServices & { pushGateway: FakePush };
  storage: MemoryStorage;
  /** Switches the device's network, like airplane mode. */
  setOnline(isOnline: boolean): void;
  /** Replaces `runtime` with a new one on the same storage, like a cold start. */
  restart(): Promise<void>;
}

const createdRuntimes: AppRuntime[] = [];

afterEach(() => {
  for (const runtime of createdRuntimes.splice(0)) {
    runtime.itinerary.setAutomaticSync(false);
    runtime.queryClient.clear();
  }
});

/**
 * The real runtime on a fake server, signed in and holding the records in `options`. It syncs by
 * itself once started, which AppRuntimeProvider does; until then, only when the test says so.
 */
export async function createTestRuntime(options: TestRuntimeOptions = {}): Promise<TestDevice> {
  const { server = new FakeServer(), pushGateway = createFakePush() } = options;
  const { user = server.user, getDeviceTime = () => Date.now() } = options;
  const storage = new MemoryStorage();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  let isOnline = true;
  let token: string | null = null;

  const services: TestDevice['services'] = {
    apiUrl: 'https://api.test',
    pushGateway,
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (value) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
  };

  async function launchRuntime(): Promise<AppRuntime> {
    const runtime = createAppRuntime(services, {
      storage,
      getDeviceTime,
      openSocket: server.openSocket,
      fetch: (request) =>
        isOnline ? server.fetch(request) : Promise.reject(new TypeError('Network request failed')),
    });
    // A garbage collection timer would keep Jest's process alive.
    const { queries, mutations } = runtime.queryClient.getDefaultOptions();
    runtime.queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    createdRuntimes.push(runtime);
    await runtime.restore();
    return runtime;
  }

  const device: TestDevice = {
    runtime: await launchRuntime(),
    get actions() {
      return device.runtime.itinerary.actions;
    },
    get state() {
      return device.runtime.itinerary.store.getState();
    },
    server,
    services,
    storage,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    async restart() {
      await device.runtime.alerts.close();
      await device.runtime.itinerary.close();
      device.runtime = await launchRuntime();
    },
  };

  server.database.writeChanges(options);
  if (user) {
    server.user = user;
    await device.runtime.session.actions.signIn(user.email, '000000');
    await device.runtime.synchronizeInBackground();
    server.requests.length = 0;
  }
  device.setOnline(options.isOnline ?? true);
  return device;
}
