import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../domain/map/geometry';
import type { MapSuggestion } from '../../domain/map/tripMap';
import type { Trip } from '../../domain/models';
import { joinDetails } from '../../i18n/format/joinDetails';
import { IconTile } from '../ui';
import { MapCard } from './MapCard';
import { useDistanceText } from './useDistanceText';

interface SuggestionMapCardProps {
  trip: Trip;
  suggestion: MapSuggestion;
  userPosition: Coordinates | null;
}

export function SuggestionMapCard({
  trip,
  suggestion,
  userPosition,
}: SuggestionMapCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distanceText = useDistanceText(userPosition, suggestion);
  return (
    <MapCard
      leading={<IconTile icon="star" tone="warning" />}
      title={suggestion.title}
      subtitle={t('map.trip.suggestion')}
      detail={joinDetails(distanceText, trip.destinationCity)}
      primaryAction={{
        label: t('map.directions'),
        'aria-label': t('map.trip.directionsTo', { name: suggestion.title }),
        icon: 'navigate-outline',
        onPress: () => navigation.navigate('Route', { tripId: trip.id, suggestion }),
      }}
    />
  );
}
