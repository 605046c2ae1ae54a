import { getArrivalAt, isOperatingFlight } from '../flights/flightPhase';
import type { FlightSegment, Segment, Trip } from '../models';
import { DAY_MS, getDeviceDate, toEpochMs, type LocalDate } from '../time';
import { getTripBucket } from './tripDates';

function compareByStartDate(first: Trip, second: Trip): number {
  if (first.startDate !== second.startDate) return first.startDate < second.startDate ? -1 : 1;
  return toEpochMs(first.createdAt) - toEpochMs(second.createdAt);
}

/** Returns the current and upcoming trips, sorted by start date. */
export function listActiveTrips(trips: readonly Trip[], today: LocalDate): Trip[] {
  return trips.filter((trip) => getTripBucket(trip, today) !== 'past').sort(compareByStartDate);
}

/**
 * Returns the flights of past trips that are neither cancelled nor past their estimated arrival.
 * They include flights that leave within a day, such as one delayed beyond midnight.
 */
export function listOutstandingFlights(
  trips: readonly Trip[],
  segmentsByTripId: Readonly<Partial<Record<string, readonly Segment[]>>>,
  now: number,
): FlightSegment[] {
  const today = getDeviceDate(now);
  return trips
    .filter((trip) => getTripBucket(trip, today) === 'past')
    .flatMap((trip) => segmentsByTripId[trip.id] ?? [])
    .filter(isOperatingFlight)
    .filter(
      (segment) =>
        segment.flight.status !== 'landed' &&
        now < toEpochMs(getArrivalAt(segment)) &&
        now >= toEpochMs(segment.startAt) - DAY_MS,
    );
}
