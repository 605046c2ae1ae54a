import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useItinerary, useItineraryActions } from '../../hooks/useItinerary';
import { useItineraryLoadState } from '../../hooks/useSyncStatus';
import { createStyles } from '../../theme';
import { Card, EmptyState, ErrorState, Skeleton, SkeletonGroup } from '../ui';
import { FEATURED_COVER_HEIGHT } from './FeaturedTripCard';
import { THUMBNAIL_SIZE } from './TripRow';

function TripRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="none" style={styles.row}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius="field" />
      <View style={styles.lines}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="85%" height={12} />
        <Skeleton width="50%" height={12} />
      </View>
    </Card>
  );
}

function TripListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card padding="none" style={styles.featured}>
        <Skeleton height={FEATURED_COVER_HEIGHT} style={styles.cover} />
        <View style={styles.panel}>
          <Skeleton width="45%" height={14} />
          <Skeleton height={52} />
        </View>
      </Card>
      <Skeleton width={110} height={22} style={styles.heading} />
      <TripRowSkeleton />
      <TripRowSkeleton />
    </SkeletonGroup>
  );
}

/** What Trips shows in place of an empty list: loading, offline, an error, or the first step. */
export function TripListPlaceholder({ hasPastTrips }: { hasPastTrips: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadState = useItineraryLoadState();
  const syncError = useItinerary((state) => state.syncError);
  const getErrorMessage = useErrorMessage();
  const { synchronize } = useItineraryActions();

  if (loadState === 'loading') return <TripListSkeleton />;
  if (loadState === 'error') {
    return (
      <ErrorState
        title={t('trips.loadError')}
        message={getErrorMessage(syncError)}
        onRetry={synchronize}
      />
    );
  }
  if (loadState === 'offline') {
    return (
      <EmptyState
        artwork="offline"
        title={t('trips.offline.title')}
        message={t('trips.offline.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: synchronize }}
      />
    );
  }
  const pastTripsAction = {
    label: t('trips.empty.pastTrips'),
    onPress: () => navigation.navigate('PastTrips'),
  };
  return (
    <EmptyState
      artwork="noTrips"
      title={hasPastTrips ? t('trips.empty.returningTitle') : t('trips.empty.title')}
      message={hasPastTrips ? t('trips.empty.returningMessage') : t('trips.empty.message')}
      action={{
        label: t('trips.create'),
        icon: 'add',
        onPress: () => navigation.navigate('TripEditor'),
      }}
      secondaryAction={hasPastTrips ? pastTripsAction : undefined}
      isCompact={hasPastTrips}
    />
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  featured: { overflow: 'hidden', borderRadius: radii.featuredCard },
  cover: { marginHorizontal: -radii.small },
  panel: { gap: spacing.md, padding: spacing.lg },
  heading: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm + spacing.xxs,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
