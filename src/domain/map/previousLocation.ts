import { isCancelledFlight } from '../flights/flightPhase';
import { getScheduledEndAt, type Segment } from '../models';
import { countLocalDaysBetween, toEpochMs } from '../time';
import {
  calculateDistanceMeters,
  isInLocalArea,
  isSamePosition,
  type Coordinates,
} from './geometry';
import {
  getSegmentLocation,
  isPinned,
  type Endpoint,
  type PinnedLocation,
} from './segmentLocations';

/** A location further away than this was left by a journey that the trip does not record. */
const MAX_DISTANCE_METERS = 500_000;

/** Returns the locations that the traveller sets out from. A taxi only connects two of them. */
function listDeparturePoints(segment: Segment): PinnedLocation[] {
  if (segment.type === 'taxi' || isCancelledFlight(segment)) return [];
  const endpoints: Endpoint[] = segment.type === 'flight' ? ['end'] : ['start', 'end'];
  return endpoints.map((endpoint) => getSegmentLocation(segment, endpoint)).filter(isPinned);
}

function isVisitedBefore(candidate: PinnedLocation, target: PinnedLocation): boolean {
  // A check-in time is only the earliest: a flight that lands nearby later that day comes first.
  const isArrivalForCheckIn =
    target.segment.type === 'hotel' &&
    candidate.segment.type === 'flight' &&
    countLocalDaysBetween(candidate.dueAt, target.dueAt) === 0 &&
    isInLocalArea(candidate.coordinates, target.coordinates);
  return isArrivalForCheckIn || toEpochMs(candidate.dueAt) <= toEpochMs(target.dueAt);
}

function isOvernightStayBefore(candidate: PinnedLocation, target: PinnedLocation): boolean {
  const { type, startAt } = candidate.segment;
  return (
    type === 'hotel' &&
    countLocalDaysBetween(startAt, target.dueAt) > 0 &&
    countLocalDaysBetween(target.dueAt, getScheduledEndAt(candidate.segment)) >= 0 &&
    isInLocalArea(candidate.coordinates, target.coordinates)
  );
}

/**
 * Returns where the traveller is before `endpoint` of `segment`: the latest location of that day,
 * otherwise the hotel of the night before, otherwise the latest location of the trip.
 */
export function findPreviousLocation(
  tripSegments: readonly Segment[],
  segment: Segment,
  endpoint: Endpoint = 'start',
): PinnedLocation | null {
  const target = getSegmentLocation(segment, endpoint);
  if (!isPinned(target)) return null;

  if (segment.type === 'taxi' && endpoint === 'end') {
    const pickUp = getSegmentLocation(segment, 'start');
    return isPinned(pickUp) ? pickUp : null;
  }

  const candidates = tripSegments
    .filter((other) => other.id !== segment.id)
    .flatMap(listDeparturePoints)
    .filter((candidate) => isVisitedBefore(candidate, target))
    .filter((candidate) => !isSamePosition(candidate.coordinates, target.coordinates))
    .sort((first, second) => toEpochMs(second.dueAt) - toEpochMs(first.dueAt));

  const previous =
    candidates.find((candidate) => countLocalDaysBetween(candidate.dueAt, target.dueAt) === 0) ??
    candidates.find((candidate) => isOvernightStayBefore(candidate, target)) ??
    candidates[0];
  if (!previous) return null;

  const distanceMeters = calculateDistanceMeters(previous.coordinates, target.coordinates);
  return distanceMeters <= MAX_DISTANCE_METERS ? previous : null;
}

/** Returns the trip's closest hotel in the local area of `position`, or null. */
export function findNearestHotel(
  tripSegments: readonly Segment[],
  position: Coordinates,
): PinnedLocation | null {
  const getDistance = (hotel: PinnedLocation) =>
    calculateDistanceMeters(hotel.coordinates, position);
  const [nearest] = tripSegments
    .filter((segment) => segment.type === 'hotel')
    .map((segment) => getSegmentLocation(segment, 'start'))
    .filter(isPinned)
    .filter((hotel) => isInLocalArea(hotel.coordinates, position))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearest ?? null;
}
