import { isEditInTrip } from '../domain/sync/edits';
import { selectIsOnline, type ItineraryState } from '../services/sync/itineraryState';
import { useItinerary } from './useItinerary';

export type ItineraryLoadState = 'loading' | 'offline' | 'error' | 'ready';

function selectLoadState(state: ItineraryState): ItineraryLoadState {
  if (state.lastSyncedAt !== null || Object.keys(state.records.trips).length > 0) return 'ready';
  if (!state.isNetworkConnected || state.syncError?.isNetworkError) return 'offline';
  return state.syncError ? 'error' : 'loading';
}

/** False if the device has no network or the last sync could not reach the server. */
export function useIsOnline(): boolean {
  return useItinerary(selectIsOnline);
}

/** An empty list means that the user has no trips only when this is "ready". */
export function useItineraryLoadState(): ItineraryLoadState {
  return useItinerary(selectLoadState);
}

export function usePendingEditCount(): number {
  return useItinerary(({ pendingEdits }) => pendingEdits.length);
}

/** For a trip's id, the edits of its segments count too. An edit on its first attempt does not. */
export function useHasPendingEdit(recordId: string): boolean {
  return useItinerary(
    (state) =>
      (state.isQueueStalled || !selectIsOnline(state)) &&
      state.pendingEdits.some(
        (edit) => edit.record.id === recordId || isEditInTrip(edit, recordId),
      ),
  );
}
