import { useEffect } from 'react';

import { captureApiError } from '../services/api/ApiError';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useAlertState } from './useAlerts';
import { useNotificationSettingsQuery } from './useNotificationSettings';
import { useIsOnline } from './useSyncStatus';

/**
 * Sends this device's token and loads the settings that local reminders follow. A failed request
 * is repeated when the app is next online.
 */
export function useAlertRegistration(): void {
  const { alerts } = useAppRuntime();
  const isOnline = useIsOnline();
  const isGranted = useAlertState((state) => state.permission === 'granted');
  useNotificationSettingsQuery();

  useEffect(() => {
    if (isOnline && isGranted) void captureApiError(alerts.registerDevice());
  }, [alerts, isOnline, isGranted]);
}
