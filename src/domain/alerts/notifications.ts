import type { Notification, Segment } from '../models';
import type { Records } from '../sync/records';
import { DAY_MS, toEpochMs } from '../time';

export function findNotification(records: Records, key: string): Notification | undefined {
  return Object.values(records.notifications).find((notification) => notification.key === key);
}

export function isUnread(notification: Notification): boolean {
  return notification.shouldDisplay && notification.readAt === null;
}

/** Whether `notification` still deserves an alert, as opposed to only a row in the inbox. */
export function isAlertRelevant(
  notification: Notification,
  segment: Segment | undefined,
  now: number,
): boolean {
  if (!segment || !isUnread(notification)) return false;
  if (notification.kind === 'checkin_open') {
    return segment.flight?.status !== 'cancelled' && toEpochMs(segment.startAt) > now;
  }
  return now - toEpochMs(segment.endAt ?? segment.startAt) < DAY_MS;
}
