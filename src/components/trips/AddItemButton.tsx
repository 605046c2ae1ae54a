import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SegmentType } from '../../domain/models';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Button, ListRow, ScreenFooter, Sheet } from '../ui';

const SEGMENT_TYPES: SegmentType[] = ['flight', 'hotel', 'car', 'taxi'];

interface AddItemButtonProps {
  tripId: string;
  isInitiallyOpen?: boolean;
}

/** The "Add item" button and its picker, which opens the editor of the chosen type. */
export function AddItemButton({ tripId, isInitiallyOpen = false }: AddItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(isInitiallyOpen);

  const openEditor = (type: SegmentType) => {
    setIsPickerVisible(false);
    if (type === 'flight') navigation.navigate('FlightEditor', { tripId });
    else navigation.navigate('SegmentEditor', { tripId, type });
  };

  return (
    <>
      <ScreenFooter>
        <Button
          icon="add"
          label={t('trips.addItem.title')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ScreenFooter>
      <Sheet
        isVisible={isPickerVisible}
        title={t('trips.addItem.title')}
        onClose={() => setIsPickerVisible(false)}
      >
        <View>
          {SEGMENT_TYPES.map((type) => (
            <ListRow
              key={type}
              leading={<SegmentTypeIcon type={type} />}
              title={t(`trips.segmentType.${type}`)}
              subtitle={t(`trips.addItem.${type}`)}
              onPress={() => openEditor(type)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
