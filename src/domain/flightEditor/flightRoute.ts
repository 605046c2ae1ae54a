import type { Airport, FlightSegment, Schemas } from '../models';
import {
  countMinutesBetween,
  getLocalDate,
  getLocalTime,
  inferArrivalDate,
  isFlightDurationImplausible,
  resolveWallTime,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../time';

export type FlightSchedule = Schemas['FlightSchedule'];

/** The airports and wall times of the flight editor. */
export interface RouteValues {
  departureAirport: Airport | null;
  departureDate: LocalDate;
  departureTime: LocalTime | null;
  arrivalAirport: Airport | null;
  /** Null follows the departure: the first date that gives a positive duration. */
  arrivalDate: LocalDate | null;
  arrivalTime: LocalTime | null;
}

export type RouteError =
  'sameAirport' | 'skippedTime' | 'unknownTimeZone' | 'arrivalBeforeDeparture';

export interface ResolvedRoute {
  departureAt: Timestamp | null;
  arrivalAt: Timestamp | null;
  arrivalDate: LocalDate;
  /** Null unless both times are valid. */
  durationMinutes: number | null;
  /** The likely arrival date when the chosen one makes the flight longer than 24 hours. */
  suggestedArrivalDate: LocalDate | null;
  errors: Record<'departureTime' | 'arrivalAirport' | 'arrivalTime', RouteError | null>;
}

export function createEmptyRoute(departureDate: LocalDate): RouteValues {
  return {
    departureAirport: null,
    departureDate,
    departureTime: null,
    arrivalAirport: null,
    arrivalDate: null,
    arrivalTime: null,
  };
}

function resolveEndpoint(airport: Airport | null, date: LocalDate, time: LocalTime | null) {
  if (!airport || !time) return { timestamp: null, error: null };
  return resolveWallTime({ date, time, timeZone: airport.timeZone });
}

export function resolveRoute(route: RouteValues): ResolvedRoute {
  const { departureAirport, departureDate, arrivalAirport, arrivalTime } = route;
  const departure = resolveEndpoint(departureAirport, departureDate, route.departureTime);
  const departureAt = departure.timestamp;
  const inferredDate =
    departureAt && arrivalAirport && arrivalTime
      ? inferArrivalDate(departureAt, { time: arrivalTime, timeZone: arrivalAirport.timeZone })
      : null;
  const arrivalDate = route.arrivalDate ?? inferredDate ?? departureDate;
  const arrival = resolveEndpoint(arrivalAirport, arrivalDate, arrivalTime);
  const arrivalAt = arrival.timestamp;

  const minutes = departureAt && arrivalAt ? countMinutesBetween(departureAt, arrivalAt) : null;
  const isReversed = minutes !== null && minutes <= 0;
  const isTooLong = departureAt && arrivalAt && isFlightDurationImplausible(departureAt, arrivalAt);
  const isSameAirport = arrivalAirport && arrivalAirport.iata === departureAirport?.iata;
  return {
    departureAt,
    arrivalAt,
    arrivalDate,
    durationMinutes: isReversed ? null : minutes,
    suggestedArrivalDate: isTooLong && inferredDate !== arrivalDate ? inferredDate : null,
    errors: {
      departureTime: departure.error,
      arrivalAirport: isSameAirport ? 'sameAirport' : null,
      arrivalTime: isReversed ? 'arrivalBeforeDeparture' : arrival.error,
    },
  };
}

function createRoute(
  departureAirport: Airport | null,
  departureAt: Timestamp,
  arrivalAirport: Airport | null,
  arrivalAt: Timestamp | null,
): RouteValues {
  const route = {
    departureAirport,
    departureDate: getLocalDate(departureAt),
    departureTime: getLocalTime(departureAt),
    arrivalAirport,
    arrivalDate: null,
    arrivalTime: arrivalAt && getLocalTime(arrivalAt),
  };
  const isDateInferred = !arrivalAt || resolveRoute(route).arrivalDate === getLocalDate(arrivalAt);
  return isDateInferred ? route : { ...route, arrivalDate: getLocalDate(arrivalAt) };
}

export function getScheduleRoute(schedule: FlightSchedule): RouteValues {
  const { departureAirport, departureAt, arrivalAirport, arrivalAt } = schedule;
  return createRoute(departureAirport, departureAt, arrivalAirport, arrivalAt);
}

function getSavedDepartureAirport(segment: FlightSegment): Airport | null {
  const { flight, address, lat, lng, startTimeZone: timeZone } = segment;
  if (address === null || lat === null || lng === null) return null;
  const { depIata: iata, depCity: city, depCountryCode: countryCode } = flight;
  return { iata, name: address, city, countryCode, lat, lng, timeZone };
}

function getSavedArrivalAirport(segment: FlightSegment): Airport | null {
  const { flight, endAddress: name, endLat: lat, endLng: lng, endTimeZone: timeZone } = segment;
  if (name === null || lat === null || lng === null || timeZone === null) return null;
  const { arrIata: iata, arrCity: city, arrCountryCode: countryCode } = flight;
  return { iata, name, city, countryCode, lat, lng, timeZone };
}

/** Reads the airports from the segment itself, so it opens offline and with a retired code. */
export function getSegmentRoute(segment: FlightSegment): RouteValues {
  return createRoute(
    getSavedDepartureAirport(segment),
    segment.startAt,
    getSavedArrivalAirport(segment),
    segment.endAt,
  );
}

/** Compares airports and times of day, but not dates. */
export function hasSameAirportsAndTimes(first: RouteValues, second: RouteValues): boolean {
  return (
    first.departureAirport?.iata === second.departureAirport?.iata &&
    first.arrivalAirport?.iata === second.arrivalAirport?.iata &&
    first.departureTime === second.departureTime &&
    first.arrivalTime === second.arrivalTime
  );
}
