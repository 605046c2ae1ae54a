import { toCoordinates, type Coordinates } from '../map/geometry';
import type { Trip } from '../models';
import type { CitySelection } from '../search/selections';

type DestinationFields = Pick<
  Trip,
  | 'destinationCity'
  | 'destinationLat'
  | 'destinationLng'
  | 'destinationCountryCode'
  | 'destinationTimeZone'
>;

/** Returns null if `trip` is undefined or its destination has no coordinates. */
export function getTripCoordinates(trip: Trip | undefined): Coordinates | null {
  return toCoordinates(trip?.destinationLat, trip?.destinationLng);
}

export function getTripDestination(trip: Trip): CitySelection {
  return {
    name: trip.destinationCity,
    lat: trip.destinationLat,
    lng: trip.destinationLng,
    countryCode: trip.destinationCountryCode,
    timeZone: trip.destinationTimeZone,
  };
}

export function toDestinationFields(city: CitySelection): DestinationFields {
  return {
    destinationCity: city.name,
    destinationLat: city.lat,
    destinationLng: city.lng,
    destinationCountryCode: city.countryCode,
    destinationTimeZone: city.timeZone,
  };
}
