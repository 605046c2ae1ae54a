import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '../ui';

interface MissingRecordScreenProps {
  recordType: 'trip' | 'segment';
  /** The button below the message. The header's back button is always present. */
  action?: 'backToTrips' | 'close';
}

/** Replaces a screen whose trip or segment has been deleted. */
export function MissingRecordScreen({ recordType, action }: MissingRecordScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = {
    backToTrips: {
      label: t('sync.missing.backToTrips'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true }),
    },
    close: { label: t('common.close'), onPress: () => navigation.goBack() },
  };
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        artwork="noResults"
        title={t(`sync.missing.${recordType}.title`)}
        message={t(`sync.missing.${recordType}.message`)}
        action={action && actions[action]}
      />
    </ScrollScreen>
  );
}
