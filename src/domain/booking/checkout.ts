import { isInLocalArea } from '../map/geometry';
import type { Booking, City, Trip, TripDraft } from '../models';
import { getTripCoordinates, toDestinationFields } from '../trips/destination';
import { isOutsideTripDates } from '../trips/tripDates';
import { getOfferDates, type OfferDetails } from './offers';

export const MAX_TRAVELLER_NAME_LENGTH = 100;

/** A flight is ticketed to every passenger; a hotel or a taxi needs only the lead traveller. */
export function countTravellerNames(details: OfferDetails): number {
  return details.kind === 'flight' ? details.passengerCount : 1;
}

/** Returns the trip during which the offer starts, preferring one that goes to `destination`. */
export function findMatchingTrip(
  trips: readonly Trip[],
  details: OfferDetails,
  destination: City,
): Trip | undefined {
  const { startDate } = getOfferDates(details);
  const concurrentTrips = trips.filter((trip) => !isOutsideTripDates(startDate, trip));
  const tripToDestination = concurrentTrips.find((trip) => {
    const coordinates = getTripCoordinates(trip);
    return coordinates && isInLocalArea(coordinates, destination);
  });
  return tripToDestination ?? concurrentTrips[0];
}

export function createTripDraft(details: OfferDetails, destination: City): TripDraft {
  return {
    title: destination.name,
    ...toDestinationFields(destination),
    cover: null,
    ...getOfferDates(details),
  };
}

/** Returns true if one of `bookings` that is paid or still pending is for the same `details`. */
export function isAlreadyBooked(bookings: readonly Booking[], details: OfferDetails): boolean {
  const serializedDetails = JSON.stringify(details);
  return bookings.some(
    (booking) =>
      (booking.state === 'paid' || booking.state === 'pending') &&
      JSON.stringify(booking.details) === serializedDetails,
  );
}
