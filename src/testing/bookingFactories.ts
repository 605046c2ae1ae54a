import { randomUUID } from 'node:crypto';

import type { FlightDetails, FlightLeg, Offer, OfferList } from '../domain/booking/offers';
import type { Booking } from '../domain/models';
import { TRIP_ID } from './factories';
import { LISBON } from './locations';

/** TP 573 from FRA to LIS on the default trip's first day. */
export function buildFlightDetails(outbound: Partial<FlightLeg> = {}): FlightDetails {
  return {
    kind: 'flight',
    passengerCount: 1,
    inbound: null,
    outbound: {
      carrierCode: 'TP',
      carrierName: 'TAP Air Portugal',
      flightNumber: '573',
      depIata: 'FRA',
      arrIata: 'LIS',
      depCity: 'Frankfurt',
      arrCity: 'Lisbon',
      departureAt: '2027-05-10T13:35:00+02:00',
      arrivalAt: '2027-05-10T15:50:00+01:00',
      stopCount: 0,
      ...outbound,
    },
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: randomUUID(),
    amountMinor: 14800,
    taxMinor: 1850,
    currency: 'EUR',
    details: buildFlightDetails(),
    ...overrides,
  };
}

export function buildOfferList(items: Offer[] = [buildOffer()]): OfferList {
  return { items, isSample: true, destination: LISBON };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: randomUUID(),
    tripId: TRIP_ID,
    segmentId: null,
    kind: 'flight',
    state: 'paid',
    failureCode: null,
    providerRef: 'X7K2QP',
    amountMinor: 14800,
    currency: 'EUR',
    details: buildFlightDetails(),
    travellerNames: ['Test Traveller'],
    createdAt: '2027-04-01T09:00:00Z',
    ...overrides,
  };
}
