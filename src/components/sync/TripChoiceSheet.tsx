import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listActiveTrips } from '../../domain/trips/activeTrips';
import { useFormat } from '../../hooks/useFormat';
import { useTrips } from '../../hooks/useItinerary';
import { useToday } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/format/joinDetails';
import { ListRow, Sheet } from '../ui';

interface TripChoiceSheetProps {
  isVisible: boolean;
  onSelect: (tripId: string) => void;
  onClose: () => void;
}

/** Asks which trip takes a rejected segment whose own trip is gone. */
export function TripChoiceSheet({ isVisible, onSelect, onClose }: TripChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormat();
  const trips = listActiveTrips(useTrips(), useToday());

  function selectTrip(tripId: string): void {
    onClose();
    onSelect(tripId);
  }

  function createTrip(): void {
    onClose();
    navigation.navigate('TripEditor');
  }

  return (
    <Sheet isVisible={isVisible} title={t('sync.rejected.chooseTrip')} onClose={onClose}>
      <View>
        {trips.map(({ id, title, destinationCity, startDate, endDate }) => (
          <ListRow
            key={id}
            icon="briefcase"
            tone="neutral"
            title={title}
            subtitle={joinDetails(destinationCity, formatDateRange(startDate, endDate))}
            onPress={() => selectTrip(id)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('trips.create')}
          subtitle={t('sync.rejected.createTripHint')}
          onPress={createTrip}
        />
      </View>
    </Sheet>
  );
}
