import { getFlightKey, isSameFlight } from '../flights/flightKey';
import { isCancelledFlight } from '../flights/flightPhase';
import { getScheduledEndAt, type Notification, type Segment } from '../models';
import type { Records } from '../sync/records';
import { DAY_MS, toEpochMs } from '../time';
import { getCheckinKey } from './checkinReminders';

export function findNotification(records: Records, key: string): Notification | undefined {
  return Object.values(records.notifications).find((notification) => notification.key === key);
}

export function isUnread(notification: Notification): boolean {
  return notification.shouldDisplay && notification.readAt === null;
}

/** False once the user has replaced the segment's flight with another. */
export function isAboutCurrentFlight(notification: Notification, segment: Segment): boolean {
  return (
    notification.segmentId === segment.id &&
    isSameFlight(notification.flight, getFlightKey(segment))
  );
}

/** Whether `notification` should still be displayed as an alert, and not only in the inbox. */
export function isAlertRelevant(
  notification: Notification,
  segment: Segment | undefined,
  now: number,
): boolean {
  if (!segment || !isUnread(notification)) return false;
  if (!isAboutCurrentFlight(notification, segment)) return false;
  // Any other alert would suggest that a cancelled flight operates.
  if (isCancelledFlight(segment) && notification.kind !== 'cancellation') return false;
  if (notification.kind === 'checkin_open') {
    return notification.key === getCheckinKey(segment) && toEpochMs(segment.startAt) > now;
  }
  return now - toEpochMs(getScheduledEndAt(segment)) < DAY_MS;
}
