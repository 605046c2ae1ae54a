import { calculateDistanceMeters, type Coordinates } from '../map/geometry';
import type { Airport, Booking, Schemas } from '../models';
import {
  countMinutesBetween,
  getLocalDate,
  toEpochMs,
  type LocalDate,
  type LocalTime,
} from '../time';
import type { TripDates } from '../trips/tripDates';

export type Offer = Schemas['Offer'];
export type OfferList = Schemas['OfferList'];
export type OfferDetails = Offer['details'];
export type BookingKind = Booking['kind'];
export type FlightLeg = Schemas['FlightLeg'];
export type FlightDetails = Schemas['FlightDetails'];
export type HotelDetails = Schemas['HotelDetails'];
export type TaxiDetails = Schemas['TaxiDetails'];
export type TaxiStop = Omit<Schemas['TaxiStop'], 'timeZone'>;

export const MAX_TRAVELLER_COUNT = 9;

export interface FlightSearch {
  kind: 'flight';
  origin: Airport;
  destination: Airport;
  departureDate: LocalDate;
  returnDate: LocalDate | null;
  passengerCount: number;
}

export interface HotelSearch {
  kind: 'hotel';
  city: Coordinates & { name: string; countryCode: string; timeZone: string };
  dates: TripDates;
  guestCount: number;
}

export interface TaxiSearch {
  kind: 'taxi';
  pickup: TaxiStop;
  dropOff: TaxiStop;
  date: LocalDate;
  time: LocalTime;
  passengerCount: number;
}

export type OfferSearch = FlightSearch | HotelSearch | TaxiSearch;

export type OfferOrder = 'cheapest' | 'fastest' | 'earliest' | 'mostStars' | 'mostCentral';

export function listFlightLegs({ outbound, inbound }: FlightDetails): FlightLeg[] {
  return inbound ? [outbound, inbound] : [outbound];
}

export function getLegMinutes(leg: FlightLeg): number {
  return countMinutesBetween(leg.departureAt, leg.arrivalAt);
}

/** Returns the first and the last local date on which the traveller uses the offer. */
export function getOfferDates(details: OfferDetails): TripDates {
  const [startDate = '', ...laterDates] = listOfferTimestamps(details).map(getLocalDate).sort();
  return { startDate, endDate: laterDates.at(-1) ?? startDate };
}

function listOfferTimestamps(details: OfferDetails): string[] {
  switch (details.kind) {
    case 'flight':
      return listFlightLegs(details).flatMap((leg) => [leg.departureAt, leg.arrivalAt]);
    case 'hotel':
      return [details.checkInAt, details.checkOutAt];
    case 'taxi':
      return [details.pickupAt];
  }
}

/** Returns the value that `order` minimizes. An order that does not apply falls back to price. */
function getSortValue(offer: Offer, order: OfferOrder, cityCenter: Coordinates): number {
  const { details } = offer;
  if (details.kind === 'flight' && order === 'fastest') {
    return listFlightLegs(details).reduce((minutes, leg) => minutes + getLegMinutes(leg), 0);
  }
  if (details.kind === 'flight' && order === 'earliest') {
    return toEpochMs(details.outbound.departureAt);
  }
  if (details.kind === 'hotel' && order === 'mostStars') return -details.starCount;
  if (details.kind === 'hotel' && order === 'mostCentral') {
    return calculateDistanceMeters(cityCenter, details);
  }
  return offer.amountMinor;
}

/** Of offers that are equal in `order`, the cheaper comes first. */
export function sortOffers({ items, destination }: OfferList, order: OfferOrder): Offer[] {
  return [...items].sort(
    (first, second) =>
      getSortValue(first, order, destination) - getSortValue(second, order, destination) ||
      first.amountMinor - second.amountMinor,
  );
}
