import { isOperatingFlight } from '../flights/flightPhase';
import { calculateDistanceMeters, toCoordinates } from '../map/geometry';
import type { Segment } from '../models';
import { getLocalDate, HOUR_MS, toEpochMs } from '../time';
import { createSegmentEvents, type TimelineEvent, type TimelineEventKind } from './events';

/** A taxi or rental car this soon after a landing is the transfer from the airport. */
export const ARRIVAL_TRANSFER_WINDOW_MS = 3 * HOUR_MS;
const DEPARTURE_TRANSFER_WINDOW_MS = 5 * HOUR_MS;

/** The order of events at the same instant. */
const KIND_ORDER: TimelineEventKind[] = [
  'checkOut',
  'dropOff',
  'taxi',
  'flight',
  'pickUp',
  'checkIn',
];

function compareEvents(first: TimelineEvent, second: TimelineEvent): number {
  return (
    first.expectedMs - second.expectedMs ||
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind)
  );
}

function getEndMs({ segment, kind, expectedMs }: TimelineEvent): number {
  return kind === 'flight' && segment.endAt ? toEpochMs(segment.endAt) : expectedMs;
}

/** Returns null if the hotel or either airport has no coordinates. */
function getFlightDirection(flight: Segment, hotel: Segment): 'inbound' | 'outbound' | null {
  const origin = toCoordinates(flight.lat, flight.lng);
  const destination = toCoordinates(flight.endLat, flight.endLng);
  const position = toCoordinates(hotel.lat, hotel.lng);
  if (!origin || !destination || !position) return null;
  const isInbound =
    calculateDistanceMeters(destination, position) < calculateDistanceMeters(origin, position);
  return isInbound ? 'inbound' : 'outbound';
}

/** Moves a check-in behind that day's inbound flight and the transfer from the airport. */
function deferCheckIn(
  checkIn: TimelineEvent,
  flights: TimelineEvent[],
  transfers: TimelineEvent[],
): TimelineEvent {
  const hotel = checkIn.segment;
  const checkOutMs = hotel.endAt ? toEpochMs(hotel.endAt) : Infinity;
  const flight = flights.findLast(
    (event) =>
      [event.date, getLocalDate(event.segment.endAt ?? event.at)].includes(checkIn.date) &&
      getEndMs(event) < checkOutMs &&
      getFlightDirection(event.segment, hotel) !== 'outbound',
  );
  if (!flight) return checkIn;

  const landingMs = getEndMs(flight);
  const transfer = transfers.find(
    ({ kind, expectedMs }) =>
      kind !== 'dropOff' &&
      expectedMs >= landingMs &&
      expectedMs <= Math.min(landingMs + ARRIVAL_TRANSFER_WINDOW_MS, checkOutMs - 1),
  );
  const arrival = transfer ?? flight;
  if (getEndMs(arrival) <= checkIn.expectedMs) return checkIn;
  const date = arrival.date > checkIn.date ? arrival.date : checkIn.date;
  return { ...checkIn, date, expectedMs: getEndMs(arrival), timeQualifier: 'from' };
}

/** Moves a check-out ahead of that day's outbound flight and the transfer to the airport. */
function advanceCheckOut(
  checkOut: TimelineEvent,
  flights: TimelineEvent[],
  transfers: TimelineEvent[],
): TimelineEvent {
  const hotel = checkOut.segment;
  const checkInMs = toEpochMs(hotel.startAt);
  const flight = flights.find(
    (event) =>
      event.date === checkOut.date &&
      event.date > getLocalDate(hotel.startAt) &&
      getFlightDirection(event.segment, hotel) !== 'inbound',
  );
  if (!flight) return checkOut;

  const transfer = transfers.findLast(
    ({ kind, date, expectedMs }) =>
      kind !== 'pickUp' &&
      date === checkOut.date &&
      expectedMs <= flight.expectedMs &&
      expectedMs > Math.max(flight.expectedMs - DEPARTURE_TRANSFER_WINDOW_MS, checkInMs),
  );
  const { expectedMs } = transfer ?? flight;
  return expectedMs < checkOut.expectedMs
    ? { ...checkOut, expectedMs, timeQualifier: 'by' }
    : checkOut;
}

/** Returns the segments' events sorted by `expectedMs`. */
export function listTimelineEvents(segments: readonly Segment[]): TimelineEvent[] {
  const events = segments.flatMap(createSegmentEvents).sort(compareEvents);
  const flights = events.filter(({ segment }) => isOperatingFlight(segment));
  const transfers = events.filter(
    ({ segment }) => segment.type === 'taxi' || segment.type === 'car',
  );
  return events
    .map((event) => {
      if (event.kind === 'checkIn') return deferCheckIn(event, flights, transfers);
      if (event.kind === 'checkOut') return advanceCheckOut(event, flights, transfers);
      return event;
    })
    .sort(compareEvents);
}
