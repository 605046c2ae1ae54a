import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import { Banner } from '../ui';

interface AlertsOffBannerProps {
  /** Also shows the banner to a user who has not been asked yet. */
  isShownBeforePrompt?: boolean;
}

export function AlertsOffBanner({ isShownBeforePrompt }: AlertsOffBannerProps): ReactNode {
  const { t } = useTranslation();
  const { permission, isDeclined, enableAlerts } = useAlertPermission();
  if (!isDeclined && !(isShownBeforePrompt && permission === 'undetermined')) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('alerts.off.title')}
      message={t('alerts.off.message')}
      action={{
        label: t(permission === 'denied' ? 'alerts.off.openSettings' : 'alerts.off.turnOn'),
        onPress: enableAlerts,
      }}
    />
  );
}
