import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SegmentType } from '../../domain/models';
import { useOpenSegmentEditor } from '../../hooks/useOpenSegmentEditor';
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
  const openSegmentEditor = useOpenSegmentEditor();
  const [isPickerVisible, setIsPickerVisible] = useState(isInitiallyOpen);

  const openEditor = (type: SegmentType) => {
    setIsPickerVisible(false);
    openSegmentEditor(type, { tripId });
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
