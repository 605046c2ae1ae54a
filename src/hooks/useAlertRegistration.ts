import { useEffect } from 'react';

import { useLocale } from '../i18n/useLocale';
import { captureApiError } from '../services/api/ApiError';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useAlertState } from './useAlerts';
import { useNotificationSettingsQuery } from './useNotificationSettings';
import { useSession } from './useSession';
import { useIsOnline } from './useSyncStatus';

/**
 * Exchanges with the server what alerts depend on: this device's token, the language for e-mail,
 * and the notification settings. A failed request is repeated when the app is next online.
 */
export function useAlertRegistration(): void {
  const { alerts } = useAppRuntime();
  const { user, updateUser } = useSession();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const isGranted = useAlertState((state) => state.permission === 'granted');
  const isLocaleOutdated = !!user && user.locale !== language;
  useNotificationSettingsQuery();

  useEffect(() => {
    if (isOnline && isGranted) void captureApiError(alerts.registerDevice());
  }, [alerts, isOnline, isGranted]);

  useEffect(() => {
    if (isOnline && isLocaleOutdated) void captureApiError(updateUser({ locale: language }));
  }, [isOnline, isLocaleOutdated, language, updateUser]);
}
