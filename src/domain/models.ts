import type { components } from '../services/api/schema';
import type { Timestamp } from './time';

/** Every schema of the API by name, for the few that have no alias here. */
export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Trip = Schemas['Trip'];
export type Segment = Schemas['Segment'];
export type FlightInfo = Schemas['FlightInfo'];
export type Notification = Schemas['Notification'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type Booking = Schemas['Booking'];
export type Airport = Schemas['Airport'];
export type City = Schemas['City'];
export type Address = Schemas['Address'];
export type Route = Schemas['Route'];
export type Capabilities = Schemas['Capabilities'];

export type SegmentType = Segment['type'];
export type FlightStatus = FlightInfo['status'];
export type SeatPreference = FlightInfo['seatPref'];
export type FlightSegment = Segment & { flight: FlightInfo };

/** The fields of a flight that only the server writes, from the status feed. */
export type FlightObservation = Pick<
  FlightInfo,
  | 'status'
  | 'delayMinutes'
  | 'terminal'
  | 'gate'
  | 'previousTerminal'
  | 'previousGate'
  | 'estimatedDepartureAt'
  | 'estimatedArrivalAt'
  | 'statusUpdatedAt'
>;

/** What an editor saves. A draft without `id` is a new record. */
export type TripDraft = Omit<Trip, 'id' | 'createdAt' | 'updatedAt'> & { id?: string };
export type FlightDraft = Omit<FlightInfo, keyof FlightObservation>;
export type SegmentDraft = Omit<Segment, 'id' | 'updatedAt' | 'flight'> & {
  id?: string;
  flight: FlightDraft | null;
};

export function isFlightSegment(segment: Segment): segment is FlightSegment {
  return segment.flight !== null;
}

/** Returns `endAt`, or `startAt` for a segment that has no end time. */
export function getScheduledEndAt({
  startAt,
  endAt,
}: Pick<Segment, 'startAt' | 'endAt'>): Timestamp {
  return endAt ?? startAt;
}
