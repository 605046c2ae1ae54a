import { randomUUID } from 'expo-crypto';

import type { SegmentDraft, TripDraft } from '../../domain/models';
import { getEditTimestamp, type Edit, type EditTarget } from '../../domain/sync/edits';
import { mergeFlightObservation } from '../../domain/sync/flightObservation';
import { findDroppedSegmentEdits, removeRejectedEdits } from '../../domain/sync/rejections';
import type { EditContext } from './Replica';

/** A new edit supersedes the record's rejected ones. */
function appendEdit(edits: Edit[], operation: Edit['operation'], target: EditTarget): Edit[] {
  const sequence = (edits.at(-1)?.sequence ?? 0) + 1;
  return [
    ...removeRejectedEdits(edits, target.record.id),
    { ...target, id: randomUUID(), sequence, operation, rejection: null },
  ];
}

/** Saving a trip that the server refused also queues the segments that were dropped with it. */
export function queueTripSave(context: EditContext, id: string, draft: TripDraft): Edit[] {
  const stored = context.records.trips[id];
  const updatedAt = getEditTimestamp(context.now, stored ? [stored] : []);
  const record = { ...draft, id, createdAt: stored?.createdAt ?? updatedAt, updatedAt };
  return findDroppedSegmentEdits(context.edits, id).reduce(
    (edits, droppedEdit) => appendEdit(edits, 'create', droppedEdit),
    appendEdit(context.edits, stored ? 'update' : 'create', { recordType: 'trip', record }),
  );
}

export function queueSegmentSave(context: EditContext, id: string, draft: SegmentDraft): Edit[] {
  const stored = context.records.segments[id];
  const updatedAt = getEditTimestamp(context.now, stored ? [stored] : []);
  const record = { ...draft, id, updatedAt, flight: mergeFlightObservation(draft, stored) };
  return appendEdit(context.edits, stored ? 'update' : 'create', { recordType: 'segment', record });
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
