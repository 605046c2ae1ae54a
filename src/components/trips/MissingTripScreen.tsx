import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '../ui';

/** Replaces a trip's screen when another device has deleted the trip. */
export function MissingTripScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        artwork="noResults"
        title={t('trips.detail.missingTitle')}
        message={t('trips.detail.missingMessage')}
        action={{
          label: t('trips.detail.backToTrips'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true }),
        }}
      />
    </ScrollScreen>
  );
}
