import type { Segment, Trip } from '../models';
import { addDays, getLocalDate, toEpochMs, type LocalDate, type Timestamp } from '../time';
import { ZOOM, type Viewport } from './camera';
import {
  calculateDistanceMeters,
  isInLocalArea,
  SAME_POSITION_METERS,
  type Coordinates,
} from './geometry';
import {
  isPinned,
  listSegmentLocations,
  type PinnedLocation,
  type SegmentLocation,
} from './segmentLocations';

/** A location that is shown with a trip without being one of its segments. */
export interface MapSuggestion extends Coordinates {
  title: string;
}

/** The locations that share one marker. */
export interface LocationGroup {
  id: string;
  position: Coordinates;
  /** In chronological order. */
  locations: PinnedLocation[];
  /** The location that supplies the marker's icon and label. */
  primary: PinnedLocation;
}

const TYPE_PRIORITY: Record<Segment['type'], number> = { flight: 3, hotel: 2, car: 1, taxi: 0 };

/** Below `ZOOM.region`, pins that are this close would cover each other. */
const ZOOMED_OUT_GROUP_METERS = 40_000;
const METERS_PER_LATITUDE_DEGREE = 111_000;

export function listTripLocations(segments: readonly Segment[]): SegmentLocation[] {
  return segments
    .flatMap(listSegmentLocations)
    .sort((first, second) => toEpochMs(first.dueAt) - toEpochMs(second.dueAt));
}

export function groupLocations(
  locations: readonly SegmentLocation[],
  { isZoomedOut = false } = {},
): LocationGroup[] {
  const radiusMeters = isZoomedOut ? ZOOMED_OUT_GROUP_METERS : SAME_POSITION_METERS;
  const groups: LocationGroup[] = [];
  for (const location of locations.filter(isPinned)) {
    const position = location.coordinates;
    const group = groups.find(
      (candidate) =>
        // The cheap comparison of latitudes rules out most pairs of a large trip.
        Math.abs(candidate.position.lat - position.lat) * METERS_PER_LATITUDE_DEGREE <=
          radiusMeters && calculateDistanceMeters(candidate.position, position) <= radiusMeters,
    );
    if (!group) {
      groups.push({ id: location.id, position, locations: [location], primary: location });
      continue;
    }
    group.locations.push(location);
    if (TYPE_PRIORITY[location.segment.type] > TYPE_PRIORITY[group.primary.segment.type]) {
      group.primary = location;
    }
  }
  return groups;
}

/** Returns the location that a press on the group's marker selects: each press, the next one. */
export function getNextInGroup(group: LocationGroup, selectedId: string | null): PinnedLocation {
  const index = group.locations.findIndex((location) => location.id === selectedId);
  if (index === -1) return group.primary;
  return group.locations[(index + 1) % group.locations.length] ?? group.primary;
}

/** A hotel lasts until check-out; a car with one location is visited again at its return. */
function getLastVisit(location: SegmentLocation): Timestamp {
  const { segment } = location;
  const hasOneLocation = listSegmentLocations(segment).length === 1;
  return hasOneLocation ? (segment.endAt ?? location.dueAt) : location.dueAt;
}

export function isLocationOnDate(location: SegmentLocation, date: LocalDate): boolean {
  const firstDate = getLocalDate(location.dueAt);
  const lastDate = getLocalDate(getLastVisit(location));
  return location.segment.type === 'hotel'
    ? firstDate <= date && date <= lastDate
    : date === firstDate || date === lastDate;
}

/** Returns the dates that have a location, including items outside the trip's own dates. */
export function listLocationDates(trip: Trip, locations: readonly SegmentLocation[]): LocalDate[] {
  const dates = new Set(
    locations.flatMap((location) => [location.dueAt, getLastVisit(location)].map(getLocalDate)),
  );
  const hotels = locations.filter((location) => location.segment.type === 'hotel');
  for (let date = trip.startDate; date <= trip.endDate; date = addDays(date, 1)) {
    if (hotels.some((hotel) => isLocationOnDate(hotel, date))) dates.add(date);
  }
  return [...dates].sort();
}

/**
 * Returns the location to open on: the current or next one while the trip is under way, otherwise
 * the first at the destination, so that an outbound flight does not put the map on the home city.
 */
export function findInitialLocation(
  locations: readonly SegmentLocation[],
  destination: Coordinates | null,
  now: number,
): SegmentLocation | null {
  const pinned = locations.filter(isPinned);
  const hasBegun = pinned.some((location) => toEpochMs(location.dueAt) <= now);
  const current = pinned.find(
    (location) =>
      toEpochMs(location.segment.type === 'hotel' ? getLastVisit(location) : location.dueAt) > now,
  );
  if (hasBegun && current) return current;

  return (
    pinned.find((location) => destination && isInLocalArea(location.coordinates, destination)) ??
    pinned.find((location) => !location.segment.flight || location.endpoint === 'end') ??
    locations[0] ??
    null
  );
}

/** Returns a viewport with `anchor` and every location in its area. */
export function createAreaViewport(
  anchor: Coordinates,
  locations: readonly SegmentLocation[],
): Viewport {
  const nearbyPoints = locations
    .filter(isPinned)
    .map((location) => location.coordinates)
    .filter((point) => isInLocalArea(point, anchor));
  return { points: [anchor, ...nearbyPoints], maxZoom: ZOOM.district };
}
