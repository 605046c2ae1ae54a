import { randomInt, randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Booking, Segment, Trip } from '../../src/domain/models';
import { getDateFromToday, getTimestamp } from './dates';
import { API_URL } from './environment';

export const SIGN_IN_CODE = '123456';

/** The feed is shared by every test, so each flight needs a number of its own. */
export function createFlightNumber(): string {
  return String(randomInt(1000, 10_000));
}

/** A new user, arranged through the API. */
export class Account {
  readonly email = `traveller.${randomUUID().slice(0, 8)}@example.com`;
  token = '';
  user = null;

  constructor(private readonly request: APIRequestContext) {}

  async signIn(): Promise<void> {
    await this.call('POST', '/auth/code', { email: this.email });
    const session = await this.call('POST', '/auth/verify', {
      email: this.email,
      code: SIGN_IN_CODE,
    });
    this.token = session.token;
    this.user = await this.call('PATCH', '/me', { displayName: 'Traveller' });
  }

  /** Returns the JSON body, and fails the test on an error status. */
  async call(method: string, path: string, data?: object) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.request.fetch(API_URL + path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? null : response.json();
  }

  /** Lisbon, from in 10 days to in 14 days. */
  createTrip(overrides = {}): Promise<Trip> {
    return this.call('POST', '/trips', {
      id: randomUUID(),
      title: 'Spring in Lisbon',
      destinationCity: 'Lisbon',
      destinationLat: 38.72,
      destinationLng: -9.13,
      destinationCountryCode: 'PT',
      destinationTimeZone: 'Europe/Lisbon',
      startDate: getDateFromToday(10),
      endDate: getDateFromToday(14),
      updatedAt: new Date().toISOString(),
      ...overrides,
    });
  }

  /** A hotel for the default trip; override `type` for a car or taxi. */
  createSegment(tripId: string, overrides = {}): Promise<Segment> {
    return this.call('POST', '/segments', {
      id: randomUUID(),
      tripId,
      type: 'hotel',
      title: 'Casa do Miradouro',
      startAt: getTimestamp(10, '17:00', 'Europe/Lisbon'),
      startTimeZone: 'Europe/Lisbon',
      endAt: getTimestamp(14, '11:00', 'Europe/Lisbon'),
      endTimeZone: 'Europe/Lisbon',
      address: 'Rua de São Tomé 52, 1100-563 Lisboa, Portugal',
      lat: 38.7133,
      lng: -9.1303,
      updatedAt: new Date().toISOString(),
      ...overrides,
    });
  }

  /** FRA to LIS on the default trip's first day. */
  createFlight(tripId: string, { flight = {}, ...overrides } = {}): Promise<Segment> {
    const flightNumber = createFlightNumber();
    return this.createSegment(tripId, {
      type: 'flight',
      title: `TP ${flightNumber}`,
      startAt: getTimestamp(10, '13:35', 'Europe/Berlin'),
      startTimeZone: 'Europe/Berlin',
      endAt: getTimestamp(10, '15:50', 'Europe/Lisbon'),
      flight: { carrierCode: 'TP', flightNumber, depIata: 'FRA', arrIata: 'LIS', ...flight },
      ...overrides,
    });
  }

  /** The default trip with its flight and hotel. */
  async createItinerary(hotelOverrides = {}) {
    const trip = await this.createTrip();
    const flight = await this.createFlight(trip.id);
    const hotel = await this.createSegment(trip.id, hotelOverrides);
    return { trip, flight, hotel };
  }

  /** Loads the demo itinerary, and returns the current Lisbon trip with its segments in order. */
  async loadDemoData(): Promise<{ trip: Trip; segments: Segment[] }> {
    await this.call('POST', `/dev/demo-data?flightNumber=${createFlightNumber()}`);
    const trips = await this.call('GET', '/trips');
    const trip = trips.items.find(({ destinationCity }) => destinationCity === 'Lisbon');
    const segments = await this.call('GET', `/segments?tripId=${trip.id}`);
    segments.items.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
    return { trip, segments: segments.items };
  }

  async listSegments(): Promise<Segment[]> {
    return (await this.call('GET', '/segments')).items;
  }

  async listBookings(): Promise<Booking[]> {
    return (await this.call('GET', '/bookings')).items;
  }

  async listCancellationEmails(): Promise<{ subject: string }[]> {
    const { items } = await this.call('GET', `/dev/mail?to=${this.email}`);
    return items.filter(({ subject }) => /cancel/i.test(subject));
  }

  /** Waits until the app has saved the account's only segment, and returns it. */
  async waitForSegment(): Promise<Segment> {
    await expect.poll(() => this.listSegments()).toHaveLength(1);
    const [segment] = await this.listSegments();
    return segment;
  }

  /** Changes what the feed reports, and returns once the worker has polled it. */
  async sendFlightEvent({ flight, startAt }: Segment, event: object): Promise<void> {
    const { carrierCode, flightNumber, depIata } = flight;
    const departureDate = startAt.slice(0, 10);
    const key = { carrierCode, flightNumber, depIata, departureDate };
    await this.call('POST', '/dev/flight-events', { ...key, ...event });
  }
}
