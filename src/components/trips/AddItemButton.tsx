import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SegmentType } from '../../domain/models';
import { createStyles } from '../../theme';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Button, ListRow, Sheet, useBottomInset } from '../ui';

const SEGMENT_TYPES: SegmentType[] = ['flight', 'hotel', 'car', 'taxi'];

interface AddItemButtonProps {
  tripId: string;
  isInitiallyOpen?: boolean;
}

/** The "Add item" button and its picker, which opens the editor of the chosen type. */
export function AddItemButton({ tripId, isInitiallyOpen = false }: AddItemButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [isPickerVisible, setIsPickerVisible] = useState(isInitiallyOpen);

  const openEditor = (type: SegmentType) => {
    setIsPickerVisible(false);
    if (type === 'flight') navigation.navigate('FlightEditor', { tripId });
    else navigation.navigate('SegmentEditor', { tripId, type });
  };

  return (
    <>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <Button
          icon="add"
          label={t('trips.addItem.title')}
          onPress={() => setIsPickerVisible(true)}
        />
      </View>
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

const useStyles = createStyles(({ spacing }) => ({
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
}));
