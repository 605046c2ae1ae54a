import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useItinerary, useItineraryActions } from '../../hooks/useItinerary';
import { useItineraryLoadState } from '../../hooks/useSyncStatus';
import { EmptyState, ErrorState, Skeleton, SkeletonGroup } from '../ui';

const ROW_HEIGHT = 66;

/** What the inbox shows in place of rows: there are none, or they have not loaded. */
export function EmptyInbox(): ReactNode {
  const { t } = useTranslation();
  const loadState = useItineraryLoadState();
  const syncError = useItinerary((state) => state.syncError);
  const getErrorMessage = useErrorMessage();
  const { synchronize } = useItineraryActions();

  switch (loadState) {
    case 'loading':
      return (
        <SkeletonGroup>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} height={ROW_HEIGHT} radius="card" />
          ))}
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <EmptyState
          artwork="offline"
          title={t('alerts.offlineTitle')}
          message={t('alerts.inbox.offlineMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: synchronize }}
        />
      );
    case 'error':
      return <ErrorState message={getErrorMessage(syncError)} onRetry={synchronize} />;
    case 'ready':
      return (
        <EmptyState
          artwork="noItems"
          title={t('alerts.inbox.emptyTitle')}
          message={t('alerts.inbox.emptyMessage')}
        />
      );
  }
}
