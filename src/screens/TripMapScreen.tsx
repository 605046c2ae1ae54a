import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { TripMap } from '../components/tripMap/TripMap';
import { EmptyState, Screen, ScreenHeader } from '../components/ui';
import { useTrip, useTripSegments } from '../hooks/useItinerary';
import type { ScreenProps } from '../navigation/params';

export function TripMapScreen({ route, navigation }: ScreenProps<'TripMap'>): ReactNode {
  const { t } = useTranslation();
  const { tripId, suggestion } = route.params;
  const trip = useTrip(tripId);
  const segments = useTripSegments(tripId);
  if (!trip) return <MissingRecordScreen recordType="trip" />;

  if (segments.length === 0 && !suggestion) {
    return (
      <Screen header={<ScreenHeader title={t('map.trip.title')} subtitle={trip.title} />}>
        <EmptyState
          artwork="noItems"
          title={t('map.trip.emptyTitle')}
          message={t('map.trip.emptyMessage')}
          action={{ label: t('map.trip.backToTrip'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return <TripMap trip={trip} target={route.params} />;
}
