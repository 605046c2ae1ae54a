import { useTranslation } from 'react-i18next';

import { calculateDistanceMeters, isInLocalArea, type Coordinates } from '../domain/map/geometry';
import { isPinned, listSegmentLocations } from '../domain/map/segmentLocations';
import { isFlightSegment, type Trip } from '../domain/models';
import { getTripCoordinates } from '../domain/trips/destination';
import { useFormat } from './useFormat';
import { useTripSegments } from './useItinerary';

/** Returns a warning if `coordinates` is near neither the destination nor an airport of `trip`. */
export function useFarFromTripWarning(
  trip: Trip,
  coordinates: Coordinates | null | undefined,
): string | undefined {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const segments = useTripSegments(trip.id);
  const destination = getTripCoordinates(trip);
  if (!coordinates || !destination) return undefined;

  const airports = segments.filter(isFlightSegment).flatMap(listSegmentLocations).filter(isPinned);
  const anchors = [destination, ...airports.map((airport) => airport.coordinates)];
  if (anchors.some((anchor) => isInLocalArea(anchor, coordinates))) return undefined;
  return t('segmentEditor.farFromTrip', {
    distance: formatDistance(calculateDistanceMeters(destination, coordinates)),
    city: trip.destinationCity,
  });
}
