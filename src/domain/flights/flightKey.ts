import type { Notification, SegmentDraft } from '../models';
import { getLocalDate } from '../time';

type FlightKey = Omit<Notification['flight'], 'arrCity'>;

/** Returns null for a segment that is not a flight. */
export function getFlightKey(segment: Pick<SegmentDraft, 'startAt' | 'flight'>): FlightKey | null {
  if (!segment.flight) return null;
  const { carrierCode, flightNumber, depIata } = segment.flight;
  return { carrierCode, flightNumber, depIata, departureDate: getLocalDate(segment.startAt) };
}

/** Whether both keys name the same leg. An edit of any of these fields replaces the flight. */
export function isSameFlight(first: FlightKey | null, second: FlightKey | null): boolean {
  return (
    first !== null &&
    second !== null &&
    first.carrierCode === second.carrierCode &&
    first.flightNumber === second.flightNumber &&
    first.depIata === second.depIata &&
    first.departureDate === second.departureDate
  );
}
