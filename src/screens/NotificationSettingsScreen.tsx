import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertsOffBanner } from '../components/alerts/AlertsOffBanner';
import { NotificationSwitches } from '../components/alerts/NotificationSwitches';
import {
  Banner,
  EmptyState,
  ErrorState,
  RowGroupSkeleton,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
} from '../components/ui';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useNotificationSettings } from '../hooks/useNotificationSettings';
import { useIsOnline } from '../hooks/useSyncStatus';

function SettingsContent(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { settings, loadError, saveError, reloadSettings, saveSettings } =
    useNotificationSettings();

  if (settings) {
    return (
      <>
        {!isOnline && (
          <Banner
            size="compact"
            icon="cloud-offline-outline"
            title={t('alerts.settings.offline')}
          />
        )}
        {isOnline && saveError && (
          <Banner
            tone="error"
            icon="alert-circle"
            title={t('alerts.settings.saveErrorTitle')}
            message={getErrorMessage(saveError)}
          />
        )}
        <NotificationSwitches settings={settings} isDisabled={!isOnline} onChange={saveSettings} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        artwork="offline"
        title={t('alerts.offlineTitle')}
        message={t('alerts.settings.offlineMessage')}
      />
    );
  }
  if (loadError) {
    return (
      <ErrorState
        title={t('alerts.settings.loadErrorTitle')}
        message={getErrorMessage(loadError)}
        onRetry={reloadSettings}
      />
    );
  }
  return (
    <SkeletonGroup>
      <Skeleton width={120} height={22} />
      <RowGroupSkeleton rowCount={4} />
      <Skeleton width={90} height={22} />
      <RowGroupSkeleton rowCount={1} />
    </SkeletonGroup>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('alerts.settings.title')} />}>
      <AlertsOffBanner isShownBeforePrompt />
      <SettingsContent />
    </ScrollScreen>
  );
}
