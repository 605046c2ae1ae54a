import { randomUUID } from 'expo-crypto';

import type { SegmentDraft, TripDraft } from '../../domain/models';
import { getEditTimestamp, type Edit, type EditTarget } from '../../domain/sync/edits';
import { mergeFlightObservation } from '../../domain/sync/flightObservation';
import { findDroppedSegments, removeRejectedEdits } from '../../domain/sync/rejections';
import type { ItineraryState } from './itineraryState';
import type { EditContext } from './Replica';

function appendEdit(edits: Edit[], operation: Edit['operation'], target: EditTarget): Edit[] {
  const sequence = (edits.at(-1)?.sequence ?? 0) + 1;
  return [...edits, { ...target, id: randomUUID(), sequence, operation, rejection: null }];
}

/** The server never accepts a deleted record's id again, so its reopened draft gets a new one. */
export function resolveRecordId(
  { rejectedEdits, records }: ItineraryState,
  draftId: string | undefined,
): string {
  if (!draftId) return randomUUID();
  const isStored = draftId in records.trips || draftId in records.segments;
  const isDeleted = rejectedEdits.some(
    ({ record, rejection }) =>
      record.id === draftId && (rejection.reason === 'deleted' || !isStored),
  );
  return isDeleted ? randomUUID() : draftId;
}

/** Saving a trip that the server refused also queues the segments that were dropped with it. */
export function queueTripSave(context: EditContext, id: string, draft: TripDraft): Edit[] {
  const stored = context.records.trips[id];
  const updatedAt = getEditTimestamp(context.now, stored ? [stored] : []);
  const record = { ...draft, id, createdAt: stored?.createdAt ?? updatedAt, updatedAt };
  const draftId = draft.id ?? id;
  const otherEdits = removeRejectedEdits(context.edits, draftId);
  return findDroppedSegments(context.edits, draftId).reduce(
    (edits, segment) =>
      appendEdit(edits, 'create', { recordType: 'segment', record: { ...segment, tripId: id } }),
    appendEdit(otherEdits, stored ? 'update' : 'create', { recordType: 'trip', record }),
  );
}

export function queueSegmentSave(context: EditContext, id: string, draft: SegmentDraft): Edit[] {
  const stored = context.records.segments[id];
  const updatedAt = getEditTimestamp(context.now, stored ? [stored] : []);
  const record = { ...draft, id, updatedAt, flight: mergeFlightObservation(draft, stored) };
  const otherEdits = removeRejectedEdits(context.edits, draft.id ?? id);
  return appendEdit(otherEdits, stored ? 'update' : 'create', { recordType: 'segment', record });
}

export function queueTripDeletion({ edits, records, now }: EditContext, id: string): Edit[] {
  const trip = records.trips[id];
  if (!trip) return edits;
  const segments = Object.values(records.segments).filter(({ tripId }) => tripId === id);
  const record = { ...trip, updatedAt: getEditTimestamp(now, [trip, ...segments]) };
  return appendEdit(edits, 'delete', { recordType: 'trip', record });
}

export function queueSegmentDeletion({ edits, records, now }: EditContext, id: string): Edit[] {
  const segment = records.segments[id];
  if (!segment) return edits;
  const record = { ...segment, updatedAt: getEditTimestamp(now, [segment]) };
  return appendEdit(edits, 'delete', { recordType: 'segment', record });
}
