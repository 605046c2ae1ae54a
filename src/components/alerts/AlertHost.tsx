import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertRegistration } from '../../hooks/useAlertRegistration';
import { useAlertState } from '../../hooks/useAlerts';
import { useOpenPressedAlert } from '../../hooks/useOpenPressedAlert';
import { useSettings } from '../../hooks/useSettings';
import { useAppRuntime } from '../../stores/AppRuntimeProvider';
import { ConfirmationSheet } from '../ui';
import { AlertBanner } from './AlertBanner';

function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const { alerts } = useAppRuntime();
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const isVisible = useAlertState((state) => state.isPermissionPromptVisible);

  function closePrompt(): void {
    updateSettings({ hasPromptedForAlerts: true });
    alerts.store.setState({ isPermissionPromptVisible: false });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('alerts.permission.title')}
      message={t('alerts.permission.message')}
      confirmLabel={t('alerts.permission.allow')}
      cancelLabel={t('alerts.permission.notNow')}
      onConfirm={() => alerts.requestPermission().finally(closePrompt)}
      onCancel={closePrompt}
    />
  );
}

/** Everything about alerts that is above the screens. Render it once, for a signed-in user. */
export function AlertHost(): ReactNode {
  const banner = useAlertState((state) => state.banners[0]);
  useAlertRegistration();
  useOpenPressedAlert();
  return (
    <>
      {banner && <AlertBanner key={banner.key} alert={banner} />}
      <PermissionPrompt />
    </>
  );
}
