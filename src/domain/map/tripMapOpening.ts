import type { Trip } from '../models';
import { getTripCoordinates } from '../trips/destination';
import { ZOOM, type Viewport } from './camera';
import { getActiveEndpoint, type Endpoint, type SegmentLocation } from './segmentLocations';
import { createSegmentViewport } from './segmentMap';
import { createAreaViewport, findInitialLocation, type MapSuggestion } from './tripMap';

export const SUGGESTION_ID = 'suggestion';

/** What the full-screen map was opened for. With no field set, it is the trip as a whole. */
export interface TripMapTarget {
  segmentId?: string;
  endpoint?: Endpoint;
  suggestion?: MapSuggestion;
}

interface OpeningView {
  selectedId: string | null;
  viewport: Viewport | null;
}

function findTargetLocation(
  locations: readonly SegmentLocation[],
  target: TripMapTarget,
  now: number,
): SegmentLocation | undefined {
  const ends = locations.filter(({ segment }) => segment.id === target.segmentId);
  return (
    ends.find(
      ({ segment, endpoint }) => endpoint === (target.endpoint ?? getActiveEndpoint(segment, now)),
    ) ?? ends[0]
  );
}

export function getOpeningView(
  trip: Trip,
  locations: readonly SegmentLocation[],
  target: TripMapTarget,
  now: number,
): OpeningView {
  if (target.suggestion) {
    return {
      selectedId: SUGGESTION_ID,
      viewport: createAreaViewport(target.suggestion, locations),
    };
  }

  const targetLocation = findTargetLocation(locations, target, now);
  if (targetLocation?.segment.flight && !target.endpoint) {
    const viewport = createSegmentViewport(targetLocation.segment, 'overview');
    return { selectedId: targetLocation.id, viewport };
  }

  const destination = getTripCoordinates(trip);
  const location = targetLocation ?? findInitialLocation(locations, destination, now);
  return {
    selectedId: location?.id ?? null,
    viewport: location?.coordinates
      ? createAreaViewport(location.coordinates, locations)
      : destination && { points: [destination], maxZoom: ZOOM.city },
  };
}
