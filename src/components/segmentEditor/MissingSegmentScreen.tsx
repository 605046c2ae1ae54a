import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenHeader, ScrollScreen } from '../ui';

/** Replaces an editor whose segment another device has deleted. */
export function MissingSegmentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        artwork="noResults"
        title={t('segmentEditor.missingTitle')}
        message={t('segmentEditor.missingMessage')}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}
