import { getFlightPhase } from '../flights/flightPhase';
import { getScheduledEndAt, isFlightSegment, type Segment } from '../models';
import { toEpochMs, type Timestamp } from '../time';
import { isSamePosition, toCoordinates, type Coordinates } from './geometry';

const HOUSE_NUMBER_PATTERN = /^\d{1,4}[a-z]?$/i;

export type Endpoint = 'start' | 'end';

/** One end of a segment: an airport, a hotel, a pick-up or a drop-off. */
export interface SegmentLocation {
  id: string;
  segment: Segment;
  endpoint: Endpoint;
  /** What a traveller calls the location: the airport's name, the hotel's name, a street. */
  name: string;
  address: string | null;
  coordinates: Coordinates | null;
  /** When the traveller is due there. */
  dueAt: Timestamp;
}

export type PinnedLocation = SegmentLocation & { coordinates: Coordinates };

export function isPinned(location: SegmentLocation): location is PinnedLocation {
  return location.coordinates !== null;
}

/** Splits "Rua Augusta 1, 1100-053 Lisboa" at its first comma or line break. */
export function splitAddress(address: string): { firstLine: string; secondLine: string | null } {
  const parts = address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean);
  // A house number alone, as in "12, rue de Rivoli" or "Calle Mayor, 1", belongs to its street.
  const hasSeparateNumber = parts.slice(0, 2).some((part) => HOUSE_NUMBER_PATTERN.test(part));
  const streetPartCount = hasSeparateNumber ? 2 : 1;
  return {
    firstLine: parts.slice(0, streetPartCount).join(' '),
    secondLine: parts.slice(streetPartCount).join(', ') || null,
  };
}

function getLocationName(segment: Segment, endpoint: Endpoint, address: string | null): string {
  if (segment.flight) {
    return address ?? (endpoint === 'start' ? segment.flight.depIata : segment.flight.arrIata);
  }
  return segment.type === 'taxi' && address ? splitAddress(address).firstLine : segment.title;
}

/** A hotel, and a car returned where it was picked up, have one location for both endpoints. */
function hasSeparateEnd(segment: Segment): boolean {
  if (segment.flight) return true;
  const start = toCoordinates(segment.lat, segment.lng);
  const end = toCoordinates(segment.endLat, segment.endLng);
  if (start && end) return !isSamePosition(start, end);
  return end !== null || Boolean(segment.endAddress && segment.endAddress !== segment.address);
}

/** Returns null for the end of a segment that has no end time. */
export function getEndpointTimeZone(segment: Segment, endpoint: Endpoint): string | null {
  return endpoint === 'start' ? segment.startTimeZone : segment.endTimeZone;
}

export function getSegmentLocation(segment: Segment, endpoint: Endpoint): SegmentLocation {
  const usesEndFields = endpoint === 'end' && hasSeparateEnd(segment);
  const address = usesEndFields ? segment.endAddress : segment.address;
  return {
    id: `${segment.id}:${endpoint}`,
    segment,
    endpoint,
    name: getLocationName(segment, endpoint, address),
    address,
    coordinates: usesEndFields
      ? toCoordinates(segment.endLat, segment.endLng)
      : toCoordinates(segment.lat, segment.lng),
    dueAt: endpoint === 'end' ? getScheduledEndAt(segment) : segment.startAt,
  };
}

/** Returns the start, and the end if it is somewhere else. */
export function listSegmentLocations(segment: Segment): SegmentLocation[] {
  const endpoints: Endpoint[] = hasSeparateEnd(segment) ? ['start', 'end'] : ['start'];
  return endpoints.map((endpoint) => getSegmentLocation(segment, endpoint));
}

function hasStarted(segment: Segment, now: number): boolean {
  if (!isFlightSegment(segment)) return now >= toEpochMs(segment.startAt);
  const phase = getFlightPhase(segment, now);
  return phase === 'inAir' || phase === 'landed';
}

/** Returns the endpoint that the traveller is heading for at `now`. */
export function getActiveEndpoint(segment: Segment, now: number): Endpoint {
  const hasSecondVisit =
    hasSeparateEnd(segment) || (segment.type === 'car' && segment.endAt !== null);
  return hasSecondVisit && hasStarted(segment, now) ? 'end' : 'start';
}

/** Returns the endpoint to show to a driver. A taxi's driver is already at the pick-up. */
export function getDriverEndpoint(segment: Segment, now: number): Endpoint {
  return segment.type === 'taxi' ? 'end' : getActiveEndpoint(segment, now);
}

/** A flight's pins are those of its airports, so only other segments take a pin by hand. */
export function needsManualPin(location: SegmentLocation): boolean {
  return !isPinned(location) && !location.segment.flight;
}
