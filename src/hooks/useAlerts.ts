import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isUnread } from '../domain/alerts/notifications';
import type { Notification } from '../domain/models';
import { describeNotification, type AlertText } from '../services/alerts/alertText';
import type { AlertState } from '../stores/alertStore';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useItinerary } from './useItinerary';

export function useAlertState<Value>(selectValue: (state: AlertState) => Value): Value {
  return useStore(useAppRuntime().alerts.store, selectValue);
}

/** Returns a function that describes a notification in the user's language. */
export function useAlertText(): (notification: Notification) => AlertText {
  const { t } = useTranslation();
  return useCallback((notification) => describeNotification(t, notification), [t]);
}

export function useUnreadAlerts(): Notification[] {
  const locallyReadIds = useAlertState((state) => state.locallyReadIds);
  const notifications = useItinerary(({ records }) => records.notifications);
  return useMemo(
    () =>
      Object.values(notifications).filter(
        (notification) => isUnread(notification) && !locallyReadIds.includes(notification.id),
      ),
    [notifications, locallyReadIds],
  );
}
