import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { Segment } from '../../domain/models';
import { applyEdits, isRejectedEdit, type Edit, type RejectedEdit } from '../../domain/sync/edits';
import {
  EMPTY_RECORDS,
  groupSegmentsByTrip,
  sortSegments,
  type Records,
} from '../../domain/sync/records';
import type { ApiError } from '../api/ApiError';

export type StorageFault = 'corruptCache' | 'corruptEdit' | 'storageFull';

export interface ItineraryState {
  /** The server's records with the pending edits applied. */
  records: Records;
  segmentsByTripId: Record<string, Segment[]>;
  pendingEdits: Edit[];
  rejectedEdits: RejectedEdit[];
  /** Epoch milliseconds on the device's clock; null until the first sync completes. */
  lastSyncedAt: number | null;
  /** Why the last pull failed; null after a successful one. */
  syncError: ApiError | null;
  /** The last attempt to send the pending edits failed, and will be retried. */
  isQueueStalled: boolean;
  storageFault: StorageFault | null;
  isNetworkConnected: boolean;
}

/** The part of the state that belongs to the signed-in user, before anything is loaded. */
export const EMPTY_USER_STATE: Omit<ItineraryState, 'isNetworkConnected'> = {
  records: EMPTY_RECORDS,
  segmentsByTripId: {},
  pendingEdits: [],
  rejectedEdits: [],
  lastSyncedAt: null,
  syncError: null,
  isQueueStalled: false,
  storageFault: null,
};

export function selectIsOnline({ isNetworkConnected, syncError }: ItineraryState): boolean {
  return isNetworkConnected && !syncError?.isOutage;
}

function reuseEqualList<Value>(previous: Value[] | undefined, next: Value[]): Value[] {
  return previous && shallow(previous, next) ? previous : next;
}

/** Sorts only the trips whose segments changed; the other lists keep their identity. */
function indexSegments(previous: ItineraryState, records: Records): Record<string, Segment[]> {
  if (records.segments === previous.records.segments) return previous.segmentsByTripId;
  return Object.fromEntries(
    Object.entries(groupSegmentsByTrip(Object.values(records.segments))).map(([tripId, group]) => {
      const previousGroup = previous.segmentsByTripId[tripId];
      const isUnchanged =
        previousGroup?.length === group.length &&
        group.every((segment) => segment === previous.records.segments[segment.id]);
      return [tripId, isUnchanged ? previousGroup : sortSegments(group)];
    }),
  );
}

/** Derives what screens read. Unchanged values keep their identity, so they cause no render. */
export function deriveState(
  previous: ItineraryState,
  serverRecords: Records,
  edits: Edit[],
): Partial<ItineraryState> {
  const pendingEdits = edits.filter((edit) => !isRejectedEdit(edit));
  const records = replaceEqualDeep(previous.records, applyEdits(serverRecords, pendingEdits));
  return {
    records,
    segmentsByTripId: indexSegments(previous, records),
    pendingEdits: reuseEqualList(previous.pendingEdits, pendingEdits),
    rejectedEdits: reuseEqualList(previous.rejectedEdits, edits.filter(isRejectedEdit)),
  };
}
