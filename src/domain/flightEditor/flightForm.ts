import { z } from 'zod';

import { formatFlightCode } from '../flights/airlines';
import type { Airport, FlightDraft, FlightSegment, SeatPreference, SegmentDraft } from '../models';
import type { LocalDate } from '../time';
import { SEGMENT_MAX_LENGTHS } from '../validation';
import { parseCheckinUrl } from './checkinUrl';
import { isValidCarrierCode, isValidFlightNumber, normalizeFlightCode } from './flightCode';
import { createEmptyRoute, getSegmentRoute, resolveRoute, type RouteValues } from './flightRoute';

const MAX_LENGTHS = { ...SEGMENT_MAX_LENGTHS, mealPref: 80, checkinUrl: 2000 };

export interface FlightFormValues {
  carrierCode: string;
  flightNumber: string;
  route: RouteValues;
  bookingRef: string;
  seatPref: SeatPreference;
  mealPref: string;
  /** Null until the user edits the field, which meanwhile shows the airline's remembered link. */
  checkinUrl: string | null;
  waitlisted: boolean;
  notes: string;
}

export type FlightFormOutput = Omit<SegmentDraft, 'id' | 'tripId'> & { flight: FlightDraft };

export type FlightFormError =
  'carrierCode' | 'flightNumber' | 'airportRequired' | 'timeRequired' | 'checkinUrl' | 'tooLong';

export interface FlightFormContext {
  checkinUrlsByCarrier: Record<string, string>;
  describeError(error: FlightFormError, limit?: number): string;
}

export function createFlightFormValues(departureDate: LocalDate): FlightFormValues {
  return {
    carrierCode: '',
    flightNumber: '',
    route: createEmptyRoute(departureDate),
    bookingRef: '',
    seatPref: 'none',
    mealPref: '',
    checkinUrl: null,
    waitlisted: false,
    notes: '',
  };
}

export function toFlightFormValues(segment: FlightSegment): FlightFormValues {
  const { flight } = segment;
  return {
    carrierCode: flight.carrierCode,
    flightNumber: flight.flightNumber,
    route: getSegmentRoute(segment),
    bookingRef: segment.bookingRef ?? '',
    seatPref: flight.seatPref,
    mealPref: flight.mealPref ?? '',
    checkinUrl: flight.checkinUrl ?? '',
    waitlisted: flight.waitlisted,
    notes: segment.notes ?? '',
  };
}

export function getCheckinUrlText(
  values: Pick<FlightFormValues, 'carrierCode' | 'flightNumber' | 'checkinUrl'>,
  checkinUrlsByCarrier: Record<string, string>,
): string {
  return values.checkinUrl ?? checkinUrlsByCarrier[normalizeFlightCode(values).carrierCode] ?? '';
}

/** Returns null for a link that contains the booking reference: it opens that booking only. */
export function getReusableCheckinUrl({ flight, bookingRef }: FlightFormOutput): string | null {
  const checkinUrl = flight.checkinUrl;
  const isPersonal = bookingRef && checkinUrl?.toUpperCase().includes(bookingRef.toUpperCase());
  return isPersonal ? null : checkinUrl;
}

function findFieldErrors(
  values: FlightFormValues,
  { describeError }: FlightFormContext,
): Record<string, string | false> {
  const { carrierCode, flightNumber } = normalizeFlightCode(values);
  const { route } = values;
  const checkinText = values.checkinUrl?.trim() ?? '';
  const checkinUrl = parseCheckinUrl(checkinText);
  const getLengthError = (text: string, limit: number) =>
    text.trim().length > limit && describeError('tooLong', limit);
  return {
    carrierCode: !isValidCarrierCode(carrierCode) && describeError('carrierCode'),
    flightNumber: !isValidFlightNumber(flightNumber) && describeError('flightNumber'),
    'route.departureAirport': !route.departureAirport && describeError('airportRequired'),
    'route.departureTime': !route.departureTime && describeError('timeRequired'),
    'route.arrivalAirport': !route.arrivalAirport && describeError('airportRequired'),
    'route.arrivalTime': !route.arrivalTime && describeError('timeRequired'),
    bookingRef: getLengthError(values.bookingRef, MAX_LENGTHS.bookingRef),
    mealPref: getLengthError(values.mealPref, MAX_LENGTHS.mealPref),
    checkinUrl: checkinUrl
      ? getLengthError(checkinUrl, MAX_LENGTHS.checkinUrl)
      : checkinText !== '' && describeError('checkinUrl'),
    notes: getLengthError(values.notes, MAX_LENGTHS.notes),
  };
}

function getAirportFields(departure: Airport, arrival: Airport) {
  return {
    segment: {
      startTimeZone: departure.timeZone,
      address: departure.name,
      lat: departure.lat,
      lng: departure.lng,
      isPinManual: false,
      endTimeZone: arrival.timeZone,
      endAddress: arrival.name,
      endLat: arrival.lat,
      endLng: arrival.lng,
      isEndPinManual: false,
    },
    flight: {
      depIata: departure.iata,
      depCity: departure.city,
      depCountryCode: departure.countryCode,
      arrIata: arrival.iata,
      arrCity: arrival.city,
      arrCountryCode: arrival.countryCode,
    },
  };
}

/** Returns null while the route is incomplete or has one of the errors of `resolveRoute`. */
function createFlightFormOutput(
  values: FlightFormValues,
  { checkinUrlsByCarrier }: FlightFormContext,
): FlightFormOutput | null {
  const { departureAirport, arrivalAirport } = values.route;
  const { departureAt, arrivalAt, errors } = resolveRoute(values.route);
  if (!departureAirport || !arrivalAirport || !departureAt || !arrivalAt) return null;
  if (Object.values(errors).some(Boolean)) return null;

  const code = normalizeFlightCode(values);
  const airportFields = getAirportFields(departureAirport, arrivalAirport);
  return {
    ...airportFields.segment,
    type: 'flight',
    title: formatFlightCode(code),
    startAt: departureAt,
    endAt: arrivalAt,
    bookingRef: values.bookingRef.trim() || null,
    notes: values.notes.trim() || null,
    flight: {
      ...code,
      ...airportFields.flight,
      seatPref: values.seatPref,
      mealPref: values.mealPref.trim() || null,
      checkinUrl: parseCheckinUrl(getCheckinUrlText(values, checkinUrlsByCarrier)),
      waitlisted: values.waitlisted,
    },
  };
}

/** The editor shows the errors of `resolveRoute` as they arise, so here they only block the save. */
export function createFlightFormSchema(
  context: FlightFormContext,
): z.ZodType<FlightFormOutput, FlightFormValues> {
  return z.custom<FlightFormValues>().transform((values, refinement) => {
    for (const [path, message] of Object.entries(findFieldErrors(values, context))) {
      if (message) refinement.addIssue({ code: 'custom', path: path.split('.'), message });
    }
    const output = createFlightFormOutput(values, context);
    if (!output) refinement.addIssue({ code: 'custom', path: ['route', 'resolution'] });
    return output ?? z.NEVER;
  });
}
