import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getArrivalAt, getDepartureAt, isCancelledFlight } from '../../domain/flights/flightPhase';
import type { Coordinates } from '../../domain/map/geometry';
import type { SegmentLocation } from '../../domain/map/segmentLocations';
import type { LocationGroup } from '../../domain/map/tripMap';
import { isFlightSegment } from '../../domain/models';
import { getLocalDate, type Timestamp } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { getSegmentTitle } from '../../hooks/useSegmentTitle';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { getEndpointLabel } from '../map/endpointLabel';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Badge, Touchable, type ButtonProps } from '../ui';
import { MapCard } from './MapCard';
import { useDistanceText } from './useDistanceText';

interface LocationCardProps {
  location: SegmentLocation;
  userPosition: Coordinates | null;
  /** The locations that share this one's marker. Omitted where there is no map. */
  group?: LocationGroup;
  onNextInGroup: (groupId: string) => void;
}

function getExpectedAt({ segment, endpoint, dueAt }: SegmentLocation): Timestamp {
  if (!isFlightSegment(segment)) return dueAt;
  return endpoint === 'start' ? getDepartureAt(segment) : getArrivalAt(segment);
}

export const LocationCard = memo(function LocationCard({
  location,
  userPosition,
  group,
  onNextInGroup,
}: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatDateRange, formatTime } = useFormat();
  const { segment, endpoint, name, address, coordinates } = location;
  const distanceText = useDistanceText(userPosition, coordinates);
  const segmentId = segment.id;
  // Only a hotel's subtitle is short enough to share its line with the distance.
  const isHotel = segment.type === 'hotel';

  function getSubtitle(): string {
    if (isHotel && segment.endAt) {
      return formatDateRange(getLocalDate(segment.startAt), getLocalDate(segment.endAt));
    }
    const expectedAt = getExpectedAt(location);
    const event = isCancelledFlight(segment)
      ? t('flights.status.cancelled')
      : getEndpointLabel(t, location);
    return joinDetails(event, formatDate(expectedAt), formatTime(expectedAt));
  }

  function getDescription(): string {
    if (segment.flight) return joinDetails(segment.title, getSegmentTitle(t, segment));
    return address ?? t('map.noAddress');
  }

  const primaryAction: ButtonProps =
    coordinates || segment.flight
      ? {
          label: t('map.directions'),
          'aria-label': t('map.trip.directionsTo', { name }),
          icon: 'navigate-outline',
          onPress: () =>
            navigation.navigate('Route', { tripId: segment.tripId, segmentId, endpoint }),
        }
      : {
          label: t('map.setLocation'),
          onPress: () => navigation.navigate('PinEditor', { segmentId, endpoint }),
        };

  const groupPosition = group && {
    position: group.locations.findIndex(({ id }) => id === location.id) + 1,
    total: group.locations.length,
  };

  return (
    <MapCard
      leading={<SegmentTypeIcon type={segment.type} />}
      title={name}
      subtitle={joinDetails(getSubtitle(), isHotel && distanceText)}
      detail={joinDetails(!isHotel && distanceText, getDescription())}
      trailing={
        groupPosition &&
        groupPosition.total > 1 && (
          <Touchable
            aria-label={t('map.trip.nextInGroup', groupPosition)}
            onPress={() => onNextInGroup(group.id)}
            style={styles.groupButton}
          >
            <Badge icon="albums-outline" label={t('map.trip.groupPosition', groupPosition)} />
          </Touchable>
        )
      }
      primaryAction={primaryAction}
      secondaryAction={{
        label: t('map.trip.details'),
        'aria-label': t('map.trip.detailsOf', { name }),
        onPress: () => navigation.navigate('SegmentDetail', { segmentId }),
      }}
    />
  );
});

const useStyles = createStyles(({ spacing, sizes }) => ({
  groupButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.lg,
  },
}));
