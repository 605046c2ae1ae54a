import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { SuggestionCarousel } from '../components/destinations/SuggestionCarousel';
import { WeatherStrip } from '../components/destinations/WeatherStrip';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { RejectedEditList } from '../components/sync/RejectedEditList';
import { TimelineRowView } from '../components/timeline/TimelineRowView';
import { AddItemButton } from '../components/trips/AddItemButton';
import { TripCoverHeader, useCoverHeaderHeight } from '../components/trips/TripCoverHeader';
import { EmptyState, HeroHeader, IconButton, Screen, useHeroScroll } from '../components/ui';
import { buildTimeline } from '../domain/timeline/timeline';
import { getTripBucket } from '../domain/trips/tripDates';
import { useTrip, useTripSegments } from '../hooks/useItinerary';
import { useToday } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/params';
import { createStyles } from '../theme';

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactNode {
  const { tripId, isAddingItem } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const trip = useTrip(tripId);
  const segments = useTripSegments(tripId);
  const rows = useMemo(() => buildTimeline(segments), [segments]);
  const { isSolid, scrollProps } = useHeroScroll(useCoverHeaderHeight());
  if (!trip) return <MissingRecordScreen recordType="trip" action="backToTrips" />;

  const isPast = getTripBucket(trip, today) === 'past';
  const actions = (
    <>
      <IconButton
        variant="floating"
        icon="map-outline"
        label={t('trips.detail.map')}
        onPress={() => navigation.navigate('TripMap', { tripId })}
      />
      <IconButton
        variant="floating"
        icon="create-outline"
        label={t('trips.detail.edit')}
        onPress={() => navigation.navigate('TripEditor', { tripId })}
      />
    </>
  );

  return (
    <Screen
      header={<HeroHeader title={trip.title} isSolid={isSolid} isOverImage trailing={actions} />}
    >
      <FlatList
        {...scrollProps}
        data={rows}
        renderItem={({ item }) => <TimelineRowView row={item} trip={trip} />}
        initialNumToRender={12}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <TripCoverHeader trip={trip} isPast={isPast} />
            <View style={styles.notices}>
              <OfflineBanner />
              <RejectedEditList tripId={tripId} />
              {!isPast && <WeatherStrip trip={trip} />}
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            artwork="noItems"
            title={isPast ? t('trips.detail.pastEmptyTitle') : t('trips.detail.emptyTitle')}
            message={isPast ? t('trips.detail.pastEmptyMessage') : t('trips.detail.emptyMessage')}
          />
        }
        ListFooterComponent={isPast ? null : <SuggestionCarousel trip={trip} />}
        ListFooterComponentStyle={styles.suggestions}
      />
      <AddItemButton tripId={tripId} isInitiallyOpen={isAddingItem} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.lg },
  notices: { gap: spacing.md, marginTop: -spacing.sm, paddingHorizontal: spacing.gutter },
  suggestions: { marginTop: spacing.lg },
}));
