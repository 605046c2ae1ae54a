import type { FlightSegment, Segment, SegmentType } from '../models';
import { getLocalDate, toEpochMs, type LocalDate, type Timestamp } from '../time';

export type TimelineEventKind = 'flight' | 'taxi' | 'checkIn' | 'checkOut' | 'pickUp' | 'dropOff';

/** One end of a stay or rental, or a whole flight or taxi ride. */
export interface TimelineEvent {
  kind: TimelineEventKind;
  segment: Segment;
  /** The scheduled time. */
  at: Timestamp;
  /** The local date that the event is listed under. */
  date: LocalDate;
  /** When the traveller is expected to do it, in epoch milliseconds; the sort key. */
  expectedMs: number;
  /** Set when travel moves a check-in after `at`, or a check-out before it. */
  timeQualifier: 'from' | 'by' | null;
}

const EVENT_KINDS: Record<SegmentType, { start: TimelineEventKind; end?: TimelineEventKind }> = {
  flight: { start: 'flight' },
  taxi: { start: 'taxi' },
  hotel: { start: 'checkIn', end: 'checkOut' },
  car: { start: 'pickUp', end: 'dropOff' },
};

function createEvent(kind: TimelineEventKind, segment: Segment, at: Timestamp): TimelineEvent {
  return {
    kind,
    segment,
    at,
    date: getLocalDate(at),
    expectedMs: toEpochMs(at),
    timeQualifier: null,
  };
}

export function createSegmentEvents(segment: Segment): TimelineEvent[] {
  const { start, end } = EVENT_KINDS[segment.type];
  const startEvent = createEvent(start, segment, segment.startAt);
  return end && segment.endAt
    ? [startEvent, createEvent(end, segment, segment.endAt)]
    : [startEvent];
}

export function createFlightEvent(segment: FlightSegment): TimelineEvent {
  return createEvent('flight', segment, segment.startAt);
}
