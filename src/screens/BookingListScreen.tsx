import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BookingRow } from '../components/booking/BookingRow';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import {
  EmptyState,
  ErrorState,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  SkeletonGroup,
  useContentStyle,
} from '../components/ui';
import { useBookings, useItineraryActions } from '../hooks/useItinerary';
import { useIsOnline, useItineraryLoadState } from '../hooks/useSyncStatus';
import type { ScreenProps } from '../navigation/params';

function BookingListPlaceholder({ onBook }: { onBook: () => void }): ReactNode {
  const { t } = useTranslation();
  const { synchronize } = useItineraryActions();
  switch (useItineraryLoadState()) {
    case 'loading':
      return (
        <SkeletonGroup>
          <RowGroupSkeleton rowCount={2} />
          <RowGroupSkeleton rowCount={2} />
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <EmptyState
          artwork="offline"
          title={t('trips.offline.title')}
          message={t('booking.list.offline')}
        />
      );
    case 'error':
      return <ErrorState message={t('booking.list.loadError')} onRetry={synchronize} />;
    case 'ready':
      return (
        <EmptyState
          artwork="noItems"
          title={t('booking.list.empty.title')}
          message={t('booking.list.empty.message')}
          action={{ label: t('booking.list.empty.action'), onPress: onBook }}
        />
      );
  }
}

export function BookingListScreen({ navigation }: ScreenProps<'BookingList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('booking.list.title')} />}>
      <FlatList
        data={useBookings()}
        renderItem={({ item }) => <BookingRow booking={item} />}
        ListHeaderComponent={useIsOnline() ? null : OfflineBanner}
        ListEmptyComponent={
          <BookingListPlaceholder onBook={() => navigation.popTo('Tabs', { screen: 'Book' })} />
        }
        contentContainerStyle={useContentStyle()}
      />
    </Screen>
  );
}
