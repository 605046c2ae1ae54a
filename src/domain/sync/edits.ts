import type { Segment, Trip } from '../models';
import { toEpochMs } from '../time';
import { mergeFlightObservation } from './flightObservation';
import { applyChanges, type RecordChanges, type Records } from './records';

export type EditTarget =
  { recordType: 'trip'; record: Trip } | { recordType: 'segment'; record: Segment };

export interface Rejection {
  /** "conflict": a later edit won. "deleted": the record or its trip is gone. */
  reason: 'conflict' | 'deleted' | 'invalid' | 'tripRejected';
  /** The API's code for the first refused field, or for the whole error. */
  code: string;
}

/** A user's change to one record. `record.updatedAt` is the time of the edit. */
export type Edit = EditTarget & {
  id: string;
  /** The position in the queue. */
  sequence: number;
  operation: 'create' | 'update' | 'delete';
  /** Null while the edit waits for the server. */
  rejection: Rejection | null;
};

export type RejectedEdit = Edit & { rejection: Rejection };

export function isRejectedEdit(edit: Edit): edit is RejectedEdit {
  return edit.rejection !== null;
}

/** Whether `edit` changes the trip `tripId` or one of its segments. */
export function isEditInTrip(edit: Edit, tripId: string): boolean {
  return (edit.recordType === 'trip' ? edit.record.id : edit.record.tripId) === tripId;
}

/**
 * Returns the `updatedAt` of an edit made at `now`. It is later than every version in
 * `replacedRecords`, so that a slow device clock cannot cause a conflict with those versions.
 */
export function getEditTimestamp(now: number, replacedRecords: { updatedAt: string }[]): string {
  const earliestTimes = replacedRecords.map(({ updatedAt }) => toEpochMs(updatedAt) + 1);
  return new Date(Math.max(now, ...earliestTimes)).toISOString();
}

function getLocalChanges(edit: Edit, serverRecords: Records): RecordChanges {
  const { id } = edit.record;
  if (edit.recordType === 'trip') {
    return edit.operation === 'delete' ? { deletedTripIds: [id] } : { trips: [edit.record] };
  }
  if (edit.operation === 'delete') return { deletedSegmentIds: [id] };
  const flight = mergeFlightObservation(edit.record, serverRecords.segments[id]);
  return { segments: [{ ...edit.record, flight }] };
}

/** Returns what the user sees: the server's records with `pendingEdits` applied in order. */
export function applyEdits(serverRecords: Records, pendingEdits: Edit[]): Records {
  return pendingEdits.reduce(
    (records, edit) => applyChanges(records, getLocalChanges(edit, serverRecords)),
    serverRecords,
  );
}
