import { isOperatingFlight } from '../flights/flightPhase';
import type { FlightSegment, Segment, Trip } from '../models';
import { getYear, toUtcMidnight, type LocalDate } from '../time';
import { findConnection } from '../timeline/connections';
import { listTimelineEvents } from '../timeline/eventOrder';
import { getTripBucket } from '../trips/tripDates';

export interface PastTrip {
  trip: Trip;
  /** Every flight that was not cancelled. */
  flights: FlightSegment[];
  countryCodes: string[];
}

export interface TravelTotals {
  tripCount: number;
  flightCount: number;
  countryCount: number;
}

export interface YearGroup {
  year: number;
  pastTrips: PastTrip[];
}

/**
 * Returns the destination's country and each one that a flight arrived in, leaving out layovers
 * and the return to the country in which the first flight began.
 */
function listVisitedCountries(trip: Trip, flights: readonly FlightSegment[]): string[] {
  const events = listTimelineEvents(flights);
  const originCountryCode = events[0]?.segment.flight?.depCountryCode;
  const arrivalCountryCodes = events.map(({ segment }, index) =>
    isOperatingFlight(segment) && !findConnection(segment, events.slice(index + 1))
      ? segment.flight.arrCountryCode
      : null,
  );
  const countryCodes = new Set([
    trip.destinationCountryCode,
    ...arrivalCountryCodes.filter((countryCode) => countryCode !== originCountryCode),
  ]);
  return [...countryCodes].filter((countryCode): countryCode is string => Boolean(countryCode));
}

/** Returns the trips that ended before `today`, the latest start first. */
export function listPastTrips(
  trips: readonly Trip[],
  segmentsByTripId: Readonly<Record<string, readonly Segment[] | undefined>>,
  today: LocalDate,
): PastTrip[] {
  return trips
    .filter((trip) => getTripBucket(trip, today) === 'past')
    .sort((first, second) => toUtcMidnight(second.startDate) - toUtcMidnight(first.startDate))
    .map((trip) => {
      const flights = (segmentsByTripId[trip.id] ?? []).filter(isOperatingFlight);
      return { trip, flights, countryCodes: listVisitedCountries(trip, flights) };
    });
}

export function collectCountryCodes(pastTrips: readonly PastTrip[]): Set<string> {
  return new Set(pastTrips.flatMap(({ countryCodes }) => countryCodes));
}

export function calculateTotals(pastTrips: readonly PastTrip[]): TravelTotals {
  return {
    tripCount: pastTrips.length,
    flightCount: pastTrips.reduce((sum, { flights }) => sum + flights.length, 0),
    countryCount: collectCountryCodes(pastTrips).size,
  };
}

/** Groups sorted `pastTrips` by the year in which each began, keeping their order. */
export function groupByYear(pastTrips: readonly PastTrip[]): YearGroup[] {
  const groups: YearGroup[] = [];
  for (const pastTrip of pastTrips) {
    const year = getYear(pastTrip.trip.startDate);
    const lastGroup = groups.at(-1);
    if (lastGroup?.year === year) lastGroup.pastTrips.push(pastTrip);
    else groups.push({ year, pastTrips: [pastTrip] });
  }
  return groups;
}
