import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../ui';

/** Replaces a map screen whose trip or segment was deleted while it was open. */
export function RemovedItemState(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        artwork="noResults"
        title={t('map.removed.title')}
        message={t('map.removed.message')}
      />
    </Screen>
  );
}
