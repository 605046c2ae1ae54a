import { getArrivalAt, isOperatingFlight } from '../flights/flightPhase';
import type { FlightSegment, Segment, Trip } from '../models';
import { DAY_MS, toEpochMs, type LocalDate } from '../time';
import { getTripBucket } from './tripDates';

function compareByDates(first: Trip, second: Trip): number {
  if (first.startDate !== second.startDate) return first.startDate < second.startDate ? -1 : 1;
  return toEpochMs(first.createdAt) - toEpochMs(second.createdAt);
}

/** Returns the current and upcoming trips, sorted by start date. */
export function listActiveTrips(trips: readonly Trip[], today: LocalDate): Trip[] {
  return trips.filter((trip) => getTripBucket(trip, today) !== 'past').sort(compareByDates);
}

/**
 * Returns true if a past trip's flight keeps a card on Trips: until its estimated arrival, unless
 * it is cancelled. This includes a flight that leaves within a day, such as one just after midnight.
 */
export function isFlightOutstanding(segment: Segment, now: number): segment is FlightSegment {
  return (
    isOperatingFlight(segment) &&
    segment.flight.status !== 'landed' &&
    now < toEpochMs(getArrivalAt(segment)) &&
    now >= toEpochMs(segment.startAt) - DAY_MS
  );
}
