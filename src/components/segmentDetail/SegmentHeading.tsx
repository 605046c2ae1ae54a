import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findAirlineName, formatFlightCode } from '../../domain/flights/airlines';
import { calculateDistanceMeters } from '../../domain/map/geometry';
import { findPreviousLocation } from '../../domain/map/previousLocation';
import { getSegmentLocation, listSegmentLocations } from '../../domain/map/segmentLocations';
import type { Segment } from '../../domain/models';
import { useFormat } from '../../hooks/useFormat';
import { useTripSegments } from '../../hooks/useItinerary';
import { useSegmentTitle } from '../../hooks/useSegmentTitle';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { PendingEditBadge } from '../sync/PendingEditBadge';
import { Text } from '../ui';

function useSegmentSummary(segment: Segment): string {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const tripSegments = useTripSegments(segment.tripId);
  const { flight, type } = segment;
  if (flight) {
    const airlineName = findAirlineName(flight.carrierCode);
    return joinDetails(airlineName, formatFlightCode(flight), formatDate(segment.startAt));
  }

  const isRide = type === 'taxi' && listSegmentLocations(segment).length > 1;
  const endpoint = isRide ? 'end' : 'start';
  const previous = findPreviousLocation(tripSegments, segment, endpoint);
  const { coordinates } = getSegmentLocation(segment, endpoint);
  return joinDetails(
    t(`trips.segmentType.${type}`),
    previous &&
      coordinates &&
      t('segmentDetail.distanceFrom', {
        distance: formatDistance(calculateDistanceMeters(previous.coordinates, coordinates)),
        name: previous.name,
      }),
  );
}

export function SegmentHeading({ segment }: { segment: Segment }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {useSegmentTitle(segment)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {useSegmentSummary(segment)}
      </Text>
      <PendingEditBadge recordId={segment.id} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'flex-start', gap: spacing.xxs },
}));
