import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { isInLocalArea } from '../../domain/map/geometry';
import type { Trip } from '../../domain/models';
import { getTripCoordinates } from '../../domain/trips/destination';
import { useSuggestions } from '../../hooks/useSuggestions';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { createStyles, spacing } from '../../theme';
import { Banner, SectionHeader, Skeleton, SkeletonGroup } from '../ui';
import { SUGGESTION_CARD_WIDTH, SuggestionCard } from './SuggestionCard';

const SKELETON_INDEXES = [0, 1, 2];
const SKELETON_HEIGHT = 168;

/** Sights and taxi rides. Renders nothing if there are none, or offline with none loaded. */
export function SuggestionCarousel({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useSuggestions(trip);
  if (data ? data.items.length === 0 : !isOnline) return null;

  const destination = getTripCoordinates(trip);
  const hasDistantSuggestion =
    destination && data?.items.some((suggestion) => !isInLocalArea(suggestion, destination));
  const title = hasDistantSuggestion
    ? t('destinations.acrossTrip')
    : t('destinations.around', { city: trip.destinationCity });

  return (
    <View>
      <SectionHeader title={title} detail={t('destinations.sampleData')} style={styles.header} />
      {data && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={SUGGESTION_CARD_WIDTH + spacing.md}
          decelerationRate="fast"
          contentContainerStyle={styles.cards}
        >
          {data.items.map((suggestion) => (
            <SuggestionCard
              key={`${suggestion.title}:${suggestion.ride?.pickupAt}`}
              tripId={trip.id}
              suggestion={suggestion}
            />
          ))}
        </ScrollView>
      )}
      {!data && isError && (
        <Banner
          title={t('destinations.suggestionsUnavailable')}
          icon="cloud-offline-outline"
          action={{ label: t('common.retry'), onPress: () => refetch() }}
          style={styles.error}
        />
      )}
      {!data && !isError && (
        <SkeletonGroup style={[styles.cards, styles.clipped]}>
          {SKELETON_INDEXES.map((index) => (
            <Skeleton
              key={index}
              width={SUGGESTION_CARD_WIDTH}
              height={SKELETON_HEIGHT}
              radius="card"
            />
          ))}
        </SkeletonGroup>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { paddingHorizontal: spacing.gutter },
  cards: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  clipped: { overflow: 'hidden' },
  error: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
}));
