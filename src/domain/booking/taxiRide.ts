import { getArrivalAt, getDepartureAt, isOperatingFlight } from '../flights/flightPhase';
import { isInLocalArea } from '../map/geometry';
import { findPreviousLocation } from '../map/previousLocation';
import type { DeparturePlan, RouteOrigin } from '../map/routePlanning';
import {
  getActiveEndpoint,
  getEndpointTimeZone,
  getSegmentLocation,
  isPinned,
  splitAddress,
  type SegmentLocation,
} from '../map/segmentLocations';
import { getScheduledEndAt, isFlightSegment, type FlightSegment, type Segment } from '../models';
import type { AddressSelection } from '../search/selections';
import { HOUR_MS, MINUTE_MS, toDeviceTimestamp, toEpochMs, type Timestamp } from '../time';
import type { TaxiStop } from './offers';

const AIRPORT_LEAD_TIME_MS = 3 * HOUR_MS;
const BAGGAGE_CLAIM_MS = 40 * MINUTE_MS;
const TRANSFER_MS = 30 * MINUTE_MS;
const PICKUP_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_STOP_NAME_LENGTH = 200;

export interface TaxiRide {
  pickup: AddressSelection | null;
  dropOff: AddressSelection | null;
  /** Epoch milliseconds, possibly in the past. */
  pickupAt: number;
}

/** Returns the first quarter of an hour that is at least 15 minutes after `now`. */
export function getEarliestPickup(now: number): number {
  return (Math.ceil(now / PICKUP_INTERVAL_MS) + 1) * PICKUP_INTERVAL_MS;
}

export function toTaxiStop(selection: AddressSelection | null): TaxiStop | null {
  if (!selection?.coordinates) return null;
  const { address, coordinates } = selection;
  const name = selection.name ?? splitAddress(address).firstLine;
  return { name: name.slice(0, MAX_STOP_NAME_LENGTH), address, ...coordinates };
}

export function fromTaxiStop({ name, address, lat, lng }: TaxiStop): AddressSelection {
  return { name, address, coordinates: { lat, lng }, timeZone: null };
}

function toAddressSelection(location: SegmentLocation | null | undefined): AddressSelection | null {
  if (!location?.coordinates) return null;
  const { segment, endpoint, name, address, coordinates } = location;
  const timeZone = getEndpointTimeZone(segment, endpoint);
  return { name, address: address ?? name, coordinates, timeZone };
}

function suggestRideFromAirport(segments: readonly Segment[], flight: FlightSegment): TaxiRide {
  const airport = getSegmentLocation(flight, 'end');
  const arrivalAt = toEpochMs(getArrivalAt(flight));
  const hotel = segments
    .filter(
      (segment) => segment.type === 'hotel' && toEpochMs(getScheduledEndAt(segment)) > arrivalAt,
    )
    .map((segment) => getSegmentLocation(segment, 'start'))
    .filter(isPinned)
    .find(
      ({ coordinates }) => isPinned(airport) && isInLocalArea(coordinates, airport.coordinates),
    );
  return {
    pickup: toAddressSelection(airport),
    dropOff: toAddressSelection(hotel),
    pickupAt: arrivalAt + BAGGAGE_CLAIM_MS,
  };
}

/** Returns the ride that a traveller most likely needs for `segment`, one of the trip's `segments`. */
export function suggestRide(segments: readonly Segment[], segment: Segment, now: number): TaxiRide {
  const start = getSegmentLocation(segment, 'start');
  const startAt = toEpochMs(segment.startAt);
  if (segment.type === 'taxi') {
    const dropOff = segment.endLat === null ? null : getSegmentLocation(segment, 'end');
    return {
      pickup: toAddressSelection(start),
      dropOff: toAddressSelection(dropOff),
      pickupAt: startAt,
    };
  }

  const previous = findPreviousLocation(segments, segment);
  if (isFlightSegment(segment)) {
    if (!isOperatingFlight(segment)) {
      return { pickup: toAddressSelection(start), dropOff: null, pickupAt: startAt };
    }
    if (!previous || getActiveEndpoint(segment, now) === 'end') {
      return suggestRideFromAirport(segments, segment);
    }
    return {
      pickup: toAddressSelection(previous),
      dropOff: toAddressSelection(start),
      pickupAt: toEpochMs(getDepartureAt(segment)) - AIRPORT_LEAD_TIME_MS,
    };
  }

  const arrivalAt =
    previous && isFlightSegment(previous.segment)
      ? toEpochMs(getArrivalAt(previous.segment)) + BAGGAGE_CLAIM_MS
      : startAt - TRANSFER_MS;
  if (previous && now < Math.max(arrivalAt, startAt)) {
    return {
      pickup: toAddressSelection(previous),
      dropOff: toAddressSelection(start),
      pickupAt: arrivalAt,
    };
  }
  return { pickup: toAddressSelection(start), dropOff: null, pickupAt: startAt };
}

/** Returns the pickup time of a ride along a route; undefined means as soon as possible. */
export function suggestRoutePickupAt(
  { landingAt }: RouteOrigin,
  plan: DeparturePlan | null,
): Timestamp | undefined {
  if (landingAt) return toDeviceTimestamp(toEpochMs(landingAt) + BAGGAGE_CLAIM_MS);
  return plan && !plan.isOverdue ? plan.leaveAt : undefined;
}

/** Returns the trip's first flight or stay that is not over at `now`. `segments` are in order. */
export function findRideSegment(segments: readonly Segment[], now: number): Segment | undefined {
  return segments.find(
    (segment) =>
      (isOperatingFlight(segment) || segment.type === 'hotel') &&
      toEpochMs(getScheduledEndAt(segment)) > now,
  );
}
