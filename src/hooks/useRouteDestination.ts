import { useMemo, useState } from 'react';

import { findNearestHotel, findPreviousLocation } from '../domain/map/previousLocation';
import type { RouteDestination } from '../domain/map/routePlanning';
import {
  getActiveEndpoint,
  getSegmentLocation,
  listSegmentLocations,
} from '../domain/map/segmentLocations';
import type { TripMapTarget } from '../domain/map/tripMapOpening';
import { useSegment, useTripSegments } from './useItinerary';

interface RouteDestinationState {
  /** Null if the segment has been deleted. */
  destination: RouteDestination | null;
  /** Switches to the segment's other end; undefined if it has only one. */
  switchEndpoint: (() => void) | undefined;
}

export function useRouteDestination(tripId: string, target: TripMapTarget): RouteDestinationState {
  const { suggestion } = target;
  const segment = useSegment(target.segmentId);
  const tripSegments = useTripSegments(tripId);
  const [endpoint, setEndpoint] = useState(
    () => target.endpoint ?? (segment ? getActiveEndpoint(segment, Date.now()) : 'start'),
  );

  const destination = useMemo((): RouteDestination | null => {
    if (suggestion) {
      const coordinates = { lat: suggestion.lat, lng: suggestion.lng };
      const previous = findNearestHotel(tripSegments, coordinates);
      return {
        name: suggestion.title,
        address: null,
        coordinates,
        icon: 'suggestion',
        location: null,
        previous,
      };
    }
    if (!segment) return null;
    const location = getSegmentLocation(segment, endpoint);
    const { name, address, coordinates } = location;
    const previous = findPreviousLocation(tripSegments, segment, endpoint);
    return { name, address, coordinates, icon: segment.type, location, previous };
  }, [suggestion, segment, endpoint, tripSegments]);

  const hasTwoEnds = !suggestion && segment && listSegmentLocations(segment).length > 1;
  return {
    destination,
    switchEndpoint: hasTwoEnds
      ? () => setEndpoint(endpoint === 'start' ? 'end' : 'start')
      : undefined,
  };
}
