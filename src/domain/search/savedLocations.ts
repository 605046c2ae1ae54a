import { getSegmentRoute } from '../flightEditor/flightRoute';
import { getEndpointTimeZone, isPinned, listSegmentLocations } from '../map/segmentLocations';
import {
  isFlightSegment,
  type Airport,
  type FlightSegment,
  type Segment,
  type Trip,
} from '../models';
import { toEpochMs } from '../time';
import { getTripDestination } from '../trips/destination';
import type { AddressSelection, CitySelection } from './selections';

function removeDuplicates<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  const seenKeys = new Set<string>();
  return items.filter((item) => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

function listFlightAirports(segment: FlightSegment): Airport[] {
  const { departureAirport, arrivalAirport } = getSegmentRoute(segment);
  return [departureAirport, arrivalAirport].filter((airport) => airport !== null);
}

/** Returns `recentAirports`, then the airports of the saved flights, latest flight first. */
export function listSavedAirports(
  recentAirports: readonly Airport[],
  segments: readonly Segment[],
): Airport[] {
  const flights = segments
    .filter(isFlightSegment)
    .sort((first, second) => toEpochMs(second.startAt) - toEpochMs(first.startAt));
  const airports = [...recentAirports, ...flights.flatMap(listFlightAirports)];
  return removeDuplicates(airports, ({ iata }) => iata);
}

/** Returns the located destinations of `trips`, latest trip first. */
export function listSavedCities(trips: readonly Trip[]): CitySelection[] {
  const cities = trips
    .filter((trip) => trip.destinationLat !== null)
    .sort((first, second) => second.startDate.localeCompare(first.startDate))
    .map(getTripDestination);
  return removeDuplicates(cities, ({ name, countryCode }) => `${name}:${countryCode}`);
}

export interface SavedAddress extends AddressSelection {
  segmentType: Segment['type'];
}

/** Returns the pinned addresses of `segments`: the hotel and the airport that a taxi goes to. */
export function listSavedAddresses(segments: readonly Segment[]): SavedAddress[] {
  // A taxi's ends usually repeat the address of another segment, which has the better name.
  const taxisLast = [...segments].sort(
    (first, second) => Number(first.type === 'taxi') - Number(second.type === 'taxi'),
  );
  const addresses = taxisLast
    .flatMap(listSegmentLocations)
    .filter(isPinned)
    .map(({ segment, endpoint, name, address, coordinates }) => ({
      segmentType: segment.type,
      name: segment.flight || (segment.type !== 'taxi' && endpoint === 'start') ? name : null,
      address: address ?? name,
      coordinates,
      timeZone: getEndpointTimeZone(segment, endpoint),
    }));
  return removeDuplicates(addresses, ({ coordinates }) => `${coordinates.lat},${coordinates.lng}`);
}
