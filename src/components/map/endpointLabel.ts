import type { TFunction } from 'i18next';

import type { SegmentLocation } from '../../domain/map/segmentLocations';

/** "Departure", "Check-in", "Pick-up" and so on. */
export function getEndpointLabel(t: TFunction, { segment, endpoint }: SegmentLocation): string {
  return t(`map.endpoint.${segment.type}.${endpoint}`);
}

/** The airport code for a flight, otherwise the endpoint's label. */
export function getShortEndpointLabel(t: TFunction, location: SegmentLocation): string {
  const { flight } = location.segment;
  if (!flight) return getEndpointLabel(t, location);
  return location.endpoint === 'start' ? flight.depIata : flight.arrIata;
}
