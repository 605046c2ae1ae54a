import { randomUUID } from 'node:crypto';

import type { FlightInfo, FlightSegment, Segment, Trip } from '../domain/models';
import { NO_OBSERVATION } from '../domain/sync/flightObservation';

const UPDATED_AT = '2027-01-01T09:00:00.000Z';
export const TRIP_ID = '00000000-0000-4000-8000-000000000001';

/** Lisbon, 10–14 May 2027. The segment factories belong to this trip by default. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: TRIP_ID,
    title: 'Spring in Lisbon',
    destinationCity: 'Lisbon',
    destinationLat: 38.72,
    destinationLng: -9.13,
    destinationCountryCode: 'PT',
    destinationTimeZone: 'Europe/Lisbon',
    startDate: '2027-05-10',
    endDate: '2027-05-14',
    cover: null,
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

/** A hotel for the whole trip; override `type` for a car or taxi. */
export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  return {
    id: randomUUID(),
    tripId: TRIP_ID,
    type: 'hotel',
    title: 'Casa do Miradouro',
    startAt: '2027-05-10T17:00:00+01:00',
    startTimeZone: 'Europe/Lisbon',
    endAt: '2027-05-14T11:00:00+01:00',
    endTimeZone: 'Europe/Lisbon',
    address: 'Rua de São Tomé 52, 1100-563 Lisboa, Portugal',
    lat: 38.7133,
    lng: -9.1303,
    isPinManual: false,
    endAddress: null,
    endLat: null,
    endLng: null,
    isEndPinManual: false,
    bookingRef: null,
    notes: null,
    updatedAt: UPDATED_AT,
    flight: null,
    ...overrides,
  };
}

/** TP 573 from FRA to LIS on the trip's first day, never observed. */
export function buildFlight({
  flight,
  ...overrides
}: Partial<Omit<Segment, 'flight'>> & { flight?: Partial<FlightInfo> } = {}): FlightSegment {
  return {
    ...buildSegment({
      type: 'flight',
      title: 'TP 573',
      startAt: '2027-05-10T13:35:00+02:00',
      startTimeZone: 'Europe/Berlin',
      endAt: '2027-05-10T15:50:00+01:00',
      address: 'Frankfurt Airport',
      lat: 50.0264,
      lng: 8.5431,
      endAddress: 'Lisbon Airport',
      endLat: 38.7813,
      endLng: -9.1359,
      ...overrides,
    }),
    flight: {
      carrierCode: 'TP',
      flightNumber: '573',
      depIata: 'FRA',
      arrIata: 'LIS',
      depCity: 'Frankfurt',
      arrCity: 'Lisbon',
      depCountryCode: 'DE',
      arrCountryCode: 'PT',
      seatPref: 'none',
      mealPref: null,
      waitlisted: false,
      checkinUrl: null,
      ...NO_OBSERVATION,
      ...flight,
    },
  };
}
