import { useCallback } from 'react';

import type { NotificationPermission } from '../platform/push/PushGateway';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useAlertState } from './useAlerts';
import { useSettings } from './useSettings';

/** Returns the function to call after a flight is saved. It asks once, and says why first. */
export function useAlertPermissionPrompt(): () => void {
  const { alerts, settingsStore } = useAppRuntime();
  return useCallback(() => {
    const { hasPromptedForAlerts } = settingsStore.getState();
    if (hasPromptedForAlerts || alerts.store.getState().permission !== 'undetermined') return;
    alerts.store.setState({ isPermissionPromptVisible: true });
  }, [alerts, settingsStore]);
}

export interface AlertPermission {
  permission: NotificationPermission | null;
  /** The user has declined, in the app's prompt or in the system's. */
  isDeclined: boolean;
  /** Shows the system's dialog, or its settings if it no longer shows the dialog. */
  enableAlerts: () => Promise<void>;
}

export function useAlertPermission(): AlertPermission {
  const { alerts } = useAppRuntime();
  const permission = useAlertState((state) => state.permission);
  const hasPrompted = useSettings((settings) => settings.hasPromptedForAlerts);
  const isDenied = permission === 'denied';
  return {
    permission,
    isDeclined: isDenied || (permission === 'undetermined' && hasPrompted),
    enableAlerts: () => (isDenied ? alerts.openSettings() : alerts.requestPermission()),
  };
}
