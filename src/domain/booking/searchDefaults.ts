import { isFlightSegment, type Segment, type Trip } from '../models';
import { addDays, toEpochMs, type LocalDate } from '../time';
import { listActiveTrips } from '../trips/activeTrips';
import type { TripDates } from '../trips/tripDates';

/** Returns the first trip that starts `today` or later, or else the one that is under way. */
export function findNextTrip(trips: readonly Trip[], today: LocalDate): Trip | undefined {
  const activeTrips = listActiveTrips(trips, today);
  return activeTrips.find((trip) => trip.startDate >= today) ?? activeTrips[0];
}

/** Returns the IATA code at which the user's latest journey by air begins. */
export function findHomeAirportCode(segments: readonly Segment[]): string | undefined {
  const flights = segments
    .filter(isFlightSegment)
    .sort((first, second) => toEpochMs(first.startAt) - toEpochMs(second.startAt));
  const latestTripId = flights.at(-1)?.tripId;
  return flights.find((flight) => flight.tripId === latestTripId)?.flight.depIata;
}

/** Returns what is left of the trip from `today`, and at least one night. */
export function getRemainingStay(trip: TripDates, today: LocalDate): TripDates {
  const startDate = trip.startDate > today ? trip.startDate : today;
  return { startDate, endDate: trip.endDate > startDate ? trip.endDate : addDays(startDate, 1) };
}
