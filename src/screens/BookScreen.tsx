import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlightSearchPanel } from '../components/booking/FlightSearchPanel';
import { HotelSearchPanel } from '../components/booking/HotelSearchPanel';
import { TaxiPanel } from '../components/booking/TaxiPanel';
import { SEGMENT_ICONS } from '../components/segments/SegmentTypeIcon';
import { IconButton, Screen, SegmentedControl, TabHeader } from '../components/ui';
import type { BookingKind } from '../domain/booking/offers';
import { listActiveTrips } from '../domain/trips/activeTrips';
import { useTrips } from '../hooks/useItinerary';
import { useToday } from '../hooks/useNow';
import type { TabParamList } from '../navigation/params';
import { createStyles } from '../theme';

const KINDS: BookingKind[] = ['flight', 'hotel', 'taxi'];

export function BookScreen({ route }: BottomTabScreenProps<TabParamList, 'Book'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [nearestTrip] = listActiveTrips(useTrips(), useToday());
  const flightSearch = route.params?.flightSearch;
  const [kind, setKind] = useState<BookingKind>('flight');

  // Each arrival with a flight to replace starts a new flight search.
  const [request, setRequest] = useState({ flightSearch, key: 0 });
  if (flightSearch && flightSearch !== request.flightSearch) {
    setRequest({ flightSearch, key: request.key + 1 });
    setKind('flight');
  }

  const bookingsButton = (
    <IconButton
      icon="receipt-outline"
      label={t('booking.list.title')}
      onPress={() => navigation.navigate('BookingList')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('booking.title')} trailing={bookingsButton} />}>
      <View style={styles.kinds}>
        <SegmentedControl
          label={t('booking.kind.label')}
          options={KINDS.map((value) => ({
            value,
            label: t(`booking.kind.${value}`),
            icon: SEGMENT_ICONS[value],
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlightSearchPanel
        key={request.key}
        isVisible={kind === 'flight'}
        request={request.flightSearch}
      />
      <HotelSearchPanel isVisible={kind === 'hotel'} />
      <TaxiPanel isVisible={kind === 'taxi'} request={{ tripId: nearestTrip?.id }} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  kinds: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
