import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listActiveTrips } from '../../domain/trips/activeTrips';
import { useTrips } from '../../hooks/useItinerary';
import { useToday } from '../../hooks/useNow';
import { TripOptionRow } from '../trips/TripOptionRow';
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
        {trips.map((trip) => (
          <TripOptionRow key={trip.id} trip={trip} onPress={() => selectTrip(trip.id)} />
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
