import { getArrivalAt, isCancelledFlight } from '../flights/flightPhase';
import { isFlightSegment, type Route } from '../models';
import { MINUTE_MS, toEpochMs, toZonedTimestamp, type Timestamp } from '../time';
import { calculateDistanceMeters, isInLocalArea, type Coordinates } from './geometry';
import type { MapLine, PinIcon } from './overlays';
import {
  getActiveEndpoint,
  getEndpointTimeZone,
  type PinnedLocation,
  type SegmentLocation,
} from './segmentLocations';

export interface RouteOrigin {
  kind: 'position' | 'previous' | 'address';
  /** Null for the device's position. */
  name: string | null;
  address: string | null;
  coordinates: Coordinates;
  /** For an arrival airport, when the flight is expected there. */
  landingAt?: Timestamp;
}

export interface RouteDestination {
  name: string;
  address: string | null;
  coordinates: Coordinates | null;
  icon: PinIcon;
  /** Null for a suggestion. */
  location: SegmentLocation | null;
  /** The trip's location that is offered as the start. */
  previous: PinnedLocation | null;
}

export type PinnedDestination = RouteDestination & { coordinates: Coordinates };

export interface DeparturePlan {
  leaveAt: Timestamp;
  arriveAt: Timestamp;
  /** The time between `arriveAt` and a flight's departure; 0 for other segments. */
  bufferMinutes: number;
  isOverdue: boolean;
}

const AIRPORT_BUFFER_MINUTES = 120;
const LEAVE_TIME_STEP_MS = 5 * MINUTE_MS;

export function isDestinationPinned(
  destination: RouteDestination,
): destination is PinnedDestination {
  return destination.coordinates !== null;
}

export function createPositionOrigin(coordinates: Coordinates): RouteOrigin {
  return { kind: 'position', name: null, address: null, coordinates };
}

export function createPreviousOrigin(previous: PinnedLocation): RouteOrigin {
  const { name, address, coordinates, segment } = previous;
  const landingAt = isFlightSegment(segment) ? getArrivalAt(segment) : undefined;
  return { kind: 'previous', name, address, coordinates, landingAt };
}

/** Starts from `position`, unless the user is far away and `previous` is closer. */
export function chooseDefaultOrigin(
  position: Coordinates,
  previous: PinnedLocation | null,
  destination: Coordinates,
): RouteOrigin {
  const isPreviousBetter =
    previous !== null &&
    !isInLocalArea(position, destination) &&
    calculateDistanceMeters(previous.coordinates, destination) <
      calculateDistanceMeters(position, destination);
  return isPreviousBetter ? createPreviousOrigin(previous) : createPositionOrigin(position);
}

/** Rounds up, so that no route takes "0 min" and no one leaves late. */
export function getRouteMinutes(route: Route): number {
  return Math.max(1, Math.ceil(route.durationSeconds / 60));
}

export function createRouteLine(route: Route): MapLine {
  return { id: 'route', points: route.points, kind: route.isEstimate ? 'estimate' : 'route' };
}

function hasDeadline({ segment, endpoint, dueAt }: SegmentLocation, now: number): boolean {
  if (segment.flight) {
    const isAwaitingDeparture = getActiveEndpoint(segment, now) === 'start';
    return endpoint === 'start' && isAwaitingDeparture && !isCancelledFlight(segment);
  }
  const hasOwnTime = endpoint === 'start' || segment.endAt !== null;
  return hasOwnTime && toEpochMs(dueAt) > now;
}

/**
 * Returns when to leave for `location`, or null if nothing is due there after `now`, or if the
 * time would precede `landingAt`, as it does for a check-in that opens before the flight lands.
 * A flight uses its scheduled time even when delayed: bag drop keeps to it, and a delay can clear.
 */
export function planDeparture(
  location: SegmentLocation,
  travelMinutes: number,
  now: number,
  landingAt?: Timestamp,
): DeparturePlan | null {
  if (!hasDeadline(location, now)) return null;

  const { segment, endpoint, dueAt } = location;
  const timeZone = getEndpointTimeZone(segment, endpoint) ?? segment.startTimeZone;
  const bufferMinutes = segment.flight ? AIRPORT_BUFFER_MINUTES : 0;
  const arriveMs = toEpochMs(dueAt) - bufferMinutes * MINUTE_MS;
  const exactLeaveMs = arriveMs - travelMinutes * MINUTE_MS;
  const leaveMs = Math.floor(exactLeaveMs / LEAVE_TIME_STEP_MS) * LEAVE_TIME_STEP_MS;
  if (landingAt && leaveMs < toEpochMs(landingAt)) return null;

  const leaveAt = toZonedTimestamp(leaveMs, timeZone);
  const arriveAt = toZonedTimestamp(arriveMs, timeZone);
  if (!leaveAt || !arriveAt) return null;
  return { leaveAt, arriveAt, bufferMinutes, isOverdue: leaveMs <= now };
}
