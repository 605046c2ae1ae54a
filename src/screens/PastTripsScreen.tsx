import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PastTripList } from '../components/history/PastTripList';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { TripListPlaceholder } from '../components/trips/TripListPlaceholder';
import { EmptyState, IconButton, Screen, ScreenHeader, ScrollScreen } from '../components/ui';
import { usePastTrips } from '../hooks/usePastTrips';
import { useItineraryLoadState } from '../hooks/useSyncStatus';
import type { ScreenProps } from '../navigation/params';

export function PastTripsScreen({ navigation }: ScreenProps<'PastTrips'>): ReactNode {
  const { t } = useTranslation();
  const pastTrips = usePastTrips();
  const loadState = useItineraryLoadState();
  const [isSearching, setIsSearching] = useState(false);

  if (pastTrips.length === 0) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('history.title')} />}>
        <OfflineBanner />
        {loadState === 'ready' ? (
          <EmptyState
            artwork="noHistory"
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{
              label: t('history.empty.action'),
              icon: 'add',
              onPress: () => navigation.navigate('TripEditor'),
            }}
          />
        ) : (
          <TripListPlaceholder hasPastTrips={false} />
        )}
      </ScrollScreen>
    );
  }

  const searchToggle = (
    <IconButton
      icon={isSearching ? 'close' : 'search'}
      label={isSearching ? t('history.closeSearch') : t('history.search')}
      onPress={() => setIsSearching(!isSearching)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('history.title')} trailing={searchToggle} />}>
      {/* The key resets the query and the scroll position. */}
      <PastTripList key={String(isSearching)} pastTrips={pastTrips} isSearching={isSearching} />
    </Screen>
  );
}
