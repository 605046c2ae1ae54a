import { createStore, type StoreApi } from 'zustand';

import type { SegmentDraft, TripDraft } from '../domain/models';
import type { Edit } from '../domain/sync/edits';
import { removeRejectedEdits } from '../domain/sync/rejections';
import type { ApiClient } from '../services/api/apiClient';
import type { KeyValueStorage } from '../services/storage';
import type { ChangeSocket } from '../services/sync/changeSocket';
import { EMPTY_USER_STATE, type ItineraryState } from '../services/sync/itineraryState';
import {
  queueSegmentDeletion,
  queueSegmentSave,
  queueTripDeletion,
  queueTripSave,
  resolveRecordId,
} from '../services/sync/localEdits';
import { Replica, type EditContext } from '../services/sync/Replica';
import { SyncEngine } from '../services/sync/SyncEngine';
import { SyncScheduler } from '../services/sync/SyncScheduler';

/**
 * Saves and deletes resolve once the edit is stored on the device and visible; they never wait for
 * the network. They reject with StorageFullError if the edit cannot be stored.
 */
export interface ItineraryActions {
  /** Resolves to the trip's id. */
  saveTrip(draft: TripDraft): Promise<string>;
  deleteTrip(tripId: string): Promise<void>;
  /** Resolves to the segment's id. */
  saveSegment(draft: SegmentDraft): Promise<string>;
  deleteSegment(segmentId: string): Promise<void>;
  /** Sends pending edits and pulls changes. A failure shows in the state and does not reject. */
  synchronize(): Promise<void>;
  /** Resolves when no edit is pending; rejects with the ApiError that stopped the queue. */
  flushEdits(): Promise<void>;
  dismissRejectedEdit(recordId: string): Promise<void>;
  dismissStorageFault(): void;
}

export interface Itinerary {
  store: StoreApi<ItineraryState>;
  actions: ItineraryActions;
  open(userId: string, token: string): Promise<void>;
  close(): Promise<void>;
  /** While this is on, edits are sent at once, the socket is open and failures are retried. */
  setAutomaticSync(isEnabled: boolean): void;
}

interface ItineraryOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  openSocket: (token: string, onSignal: () => void) => ChangeSocket;
  getDeviceTime: () => number;
}

export function createItinerary(options: ItineraryOptions): Itinerary {
  const { api, storage, openSocket, getDeviceTime } = options;
  const store = createStore<ItineraryState>(() => ({
    ...EMPTY_USER_STATE,
    isNetworkConnected: true,
  }));
  let userSync: { replica: Replica; scheduler: SyncScheduler } | null = null;
  let isAutomaticSyncEnabled = false;

  async function updateEdits(getEdits: (context: EditContext) => Edit[]): Promise<void> {
    if (!userSync) throw new Error('An edit requires a signed-in user.');
    await userSync.replica.updateEdits(getEdits);
    if (isAutomaticSyncEnabled) void actions.synchronize();
  }

  const actions: ItineraryActions = {
    async saveTrip(draft) {
      const id = resolveRecordId(store.getState(), draft.id);
      await updateEdits((context) => queueTripSave(context, id, draft));
      return id;
    },
    async saveSegment(draft) {
      const id = resolveRecordId(store.getState(), draft.id);
      await updateEdits((context) => queueSegmentSave(context, id, draft));
      return id;
    },
    deleteTrip: (id) => updateEdits((context) => queueTripDeletion(context, id)),
    deleteSegment: (id) => updateEdits((context) => queueSegmentDeletion(context, id)),
    async synchronize() {
      await userSync?.scheduler.synchronize();
    },
    async flushEdits() {
      if (store.getState().pendingEdits.length === 0) return;
      const result = await userSync?.scheduler.synchronize();
      if (result?.pushError) throw result.pushError;
    },
    dismissRejectedEdit: (id) => updateEdits(({ edits }) => removeRejectedEdits(edits, id)),
    dismissStorageFault: () => store.setState({ storageFault: null }),
  };

  function setAutomaticSync(isEnabled: boolean): void {
    isAutomaticSyncEnabled = isEnabled;
    if (isEnabled) userSync?.scheduler.start();
    else userSync?.scheduler.stop();
  }

  return {
    store,
    actions,
    setAutomaticSync,

    async open(userId, token) {
      const replica = new Replica(store, storage, userId, getDeviceTime);
      await replica.load();
      const engine = new SyncEngine(api, replica);
      const scheduler = new SyncScheduler(
        () => engine.synchronize(),
        (onSignal) => openSocket(token, onSignal),
      );
      userSync = { replica, scheduler };
      setAutomaticSync(isAutomaticSyncEnabled);
    },

    async close() {
      const closedSync = userSync;
      userSync = null;
      closedSync?.scheduler.stop();
      await closedSync?.replica.close();
      store.setState(EMPTY_USER_STATE);
    },
  };
}
