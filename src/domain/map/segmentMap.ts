import { getDepartureAt, isCancelledFlight, isOperatingFlight } from '../flights/flightPhase';
import type { Segment } from '../models';
import { HOUR_MS, toEpochMs } from '../time';
import { ZOOM, type Viewport } from './camera';
import { createGreatCircleArc } from './geometry';
import type { MapLine, MapMarker } from './overlays';
import {
  getActiveEndpoint,
  isPinned,
  listSegmentLocations,
  type Endpoint,
  type PinnedLocation,
} from './segmentLocations';

export type MapFocus = Endpoint | 'overview';

const AIRPORT_FOCUS_WINDOW_MS = 3 * HOUR_MS;

/** Returns the part of the segment's map that matters at `now`. */
export function getDefaultFocus(segment: Segment, now: number): MapFocus {
  if (!isOperatingFlight(segment)) return 'overview';
  if (getActiveEndpoint(segment, now) === 'end') return 'end';
  const msUntilDeparture = toEpochMs(getDepartureAt(segment)) - now;
  return msUntilDeparture <= AIRPORT_FOCUS_WINDOW_MS ? 'start' : 'overview';
}

export function createLocationMarker(location: PinnedLocation): MapMarker {
  const { id, coordinates, segment, name } = location;
  return { id, position: coordinates, icon: segment.type, label: name };
}

/** Returns the line between the segment's two ends, or no line if either has no position. */
export function createSegmentLines(segment: Segment): MapLine[] {
  const [start, end] = listSegmentLocations(segment).filter(isPinned);
  if (!start || !end) return [];
  const flightKind = isCancelledFlight(segment) ? 'cancelled' : 'flight';
  return [
    {
      id: segment.id,
      points: createGreatCircleArc(start.coordinates, end.coordinates),
      kind: segment.flight ? flightKind : 'estimate',
    },
  ];
}

function createLocationViewport({ coordinates, segment }: PinnedLocation): Viewport {
  return { points: [coordinates], maxZoom: segment.flight ? ZOOM.airport : ZOOM.street };
}

/** Returns null if the segment has no position. */
export function createSegmentViewport(segment: Segment, focus: MapFocus): Viewport | null {
  const [line] = createSegmentLines(segment);
  if (line && focus === 'overview') return { points: line.points };

  const locations = listSegmentLocations(segment).filter(isPinned);
  const focused = locations.find((location) => location.endpoint === focus) ?? locations[0];
  return focused ? createLocationViewport(focused) : null;
}
