import type { Booking, Notification, Segment, Trip } from '../models';
import { toEpochMs } from '../time';

export interface RecordTypes {
  trips: Trip;
  segments: Segment;
  notifications: Notification;
  bookings: Booking;
}

export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES = ['trips', 'segments', 'notifications', 'bookings'] as const;

/** Each collection's records by id. */
export type Records = { [Name in CollectionName]: Record<string, RecordTypes[Name]> };

export type RecordChanges = { [Name in CollectionName]?: RecordTypes[Name][] } & {
  deletedTripIds?: string[];
  deletedSegmentIds?: string[];
};

export const EMPTY_RECORDS: Records = { trips: {}, segments: {}, notifications: {}, bookings: {} };

type RecordsById<Value> = Record<string, Value>;

function upsertRecords<Value extends { id: string }>(
  records: RecordsById<Value>,
  changedRecords: Value[] = [],
): RecordsById<Value> {
  if (changedRecords.length === 0) return records;
  return { ...records, ...Object.fromEntries(changedRecords.map((value) => [value.id, value])) };
}

function omitRecords<Value>(
  records: RecordsById<Value>,
  isOmitted: (record: Value) => boolean,
): RecordsById<Value> {
  return Object.fromEntries(Object.entries(records).filter(([, record]) => !isOmitted(record)));
}

/** Deletion cascades from trips to segments to notifications. Bookings remain. */
function deleteRecords(
  records: Records,
  deletedTripIds: string[],
  deletedSegmentIds: string[],
): Records {
  const tripIds = new Set(deletedTripIds);
  const segmentIds = new Set(deletedSegmentIds);
  for (const { id, tripId } of Object.values(records.segments)) {
    if (tripIds.has(tripId)) segmentIds.add(id);
  }
  return {
    trips: omitRecords(records.trips, ({ id }) => tripIds.has(id)),
    segments: omitRecords(records.segments, ({ id }) => segmentIds.has(id)),
    notifications: omitRecords(records.notifications, ({ segmentId }) => segmentIds.has(segmentId)),
    bookings: records.bookings,
  };
}

/** Records that `changes` does not touch keep their identity. */
export function applyChanges(records: Records, changes: RecordChanges): Records {
  const { deletedTripIds = [], deletedSegmentIds = [] } = changes;
  const upserted = {
    trips: upsertRecords(records.trips, changes.trips),
    segments: upsertRecords(records.segments, changes.segments),
    notifications: upsertRecords(records.notifications, changes.notifications),
    bookings: upsertRecords(records.bookings, changes.bookings),
  };
  if (deletedTripIds.length === 0 && deletedSegmentIds.length === 0) return upserted;
  return deleteRecords(upserted, deletedTripIds, deletedSegmentIds);
}

export function groupSegmentsByTrip(segments: Segment[]): Record<string, Segment[]> {
  const groups: Record<string, Segment[]> = {};
  for (const segment of segments) (groups[segment.tripId] ??= []).push(segment);
  return groups;
}

/** Returns `segments` in order of start instant, then of id. Parses each start once. */
export function sortSegments(segments: Segment[]): Segment[] {
  return segments
    .map((segment) => ({ segment, startMs: toEpochMs(segment.startAt) }))
    .sort(
      (first, second) =>
        first.startMs - second.startMs || (first.segment.id < second.segment.id ? -1 : 1),
    )
    .map(({ segment }) => segment);
}
