import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, type ListRenderItem } from 'react-native';

import { AlertBell } from '../components/alerts/AlertBell';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { RejectedEditList } from '../components/sync/RejectedEditList';
import { ActiveTripRow } from '../components/trips/ActiveTripRow';
import { FeaturedTripCard } from '../components/trips/FeaturedTripCard';
import { OutstandingFlightCards } from '../components/trips/OutstandingFlightCards';
import { TripListPlaceholder } from '../components/trips/TripListPlaceholder';
import {
  IconButton,
  Screen,
  SectionHeader,
  TabHeader,
  useBottomInset,
  useContentStyle,
} from '../components/ui';
import type { Trip } from '../domain/models';
import { listActiveTrips } from '../domain/trips/activeTrips';
import { getTripBucket } from '../domain/trips/tripDates';
import { useFormat } from '../hooks/useFormat';
import { useTrips } from '../hooks/useItinerary';
import { useToday } from '../hooks/useNow';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { capitalize } from '../i18n/format/upperCase';
import { createStyles } from '../theme';

const CREATE_BUTTON_CLEARANCE = 64;

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const contentStyle = useContentStyle();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh();
  const today = useToday();
  const trips = useTrips();
  const activeTrips = useMemo(() => listActiveTrips(trips, today), [trips, today]);
  const hasActiveTrips = activeTrips.length > 0;

  const renderTrip: ListRenderItem<Trip> = ({ item: trip, index }) => {
    const previousTrip = activeTrips[index - 1];
    if (!previousTrip) return <FeaturedTripCard trip={trip} />;
    const bucket = getTripBucket(trip, today);
    const startsSection = index === 1 || bucket !== getTripBucket(previousTrip, today);
    const sectionTitle =
      bucket === 'current' ? t('trips.sections.current') : t('trips.sections.upcoming');
    return (
      <>
        {startsSection && <SectionHeader title={sectionTitle} style={styles.sectionHeader} />}
        <ActiveTripRow trip={trip} />
      </>
    );
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('trips.title')}
          overline={capitalize(formatDate(today, 'long'))}
          trailing={<AlertBell />}
        />
      }
    >
      <FlatList
        data={activeTrips}
        renderItem={renderTrip}
        initialNumToRender={6}
        windowSize={7}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={[
          contentStyle,
          styles.content,
          hasActiveTrips && { paddingBottom: bottomInset + CREATE_BUTTON_CLEARANCE },
        ]}
        ListHeaderComponent={
          <>
            <OfflineBanner />
            <RejectedEditList />
            <OutstandingFlightCards />
          </>
        }
        ListHeaderComponentStyle={styles.notices}
        ListEmptyComponent={<TripListPlaceholder hasPastTrips={trips.length > 0} />}
      />
      {hasActiveTrips && (
        <IconButton
          variant="primary"
          icon="add"
          label={t('trips.create')}
          onPress={() => navigation.navigate('TripEditor')}
          style={[styles.createButton, { bottom: bottomInset }]}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The list's gap follows the notices even when there are none, so it serves as the top padding.
  content: { paddingTop: 0 },
  notices: { gap: spacing.md },
  sectionHeader: { marginBottom: spacing.md },
  createButton: { position: 'absolute', right: spacing.gutter + spacing.xs },
}));
