import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Notification } from '../domain/models';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import { useUnreadAlerts } from './useAlerts';
import { useNotifications } from './useItinerary';

export interface InboxSection {
  key: 'unread' | 'earlier';
  data: Notification[];
}

/** Marks alerts as read as they are listed. They stay under "unread" until the inbox closes. */
export function useAlertInbox(): InboxSection[] {
  const { markAsRead } = useAppRuntime().alerts;
  const isFocused = useIsFocused();
  const unreadAlerts = useUnreadAlerts();
  const notifications = useNotifications().filter(({ shouldDisplay }) => shouldDisplay);
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  if (unreadAlerts.some(({ id }) => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadAlerts.map(({ id }) => id)]));
  }

  useEffect(() => {
    if (isFocused) void markAsRead(unreadAlerts.map(({ id }) => id));
  }, [isFocused, markAsRead, unreadAlerts]);

  const sections: InboxSection[] = [
    { key: 'unread', data: notifications.filter(({ id }) => newIds.has(id)) },
    { key: 'earlier', data: notifications.filter(({ id }) => !newIds.has(id)) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
