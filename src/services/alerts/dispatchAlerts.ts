import { isAlertRelevant } from '../../domain/alerts/notifications';
import type { Notification } from '../../domain/models';
import type { Records } from '../../domain/sync/records';
import { DAY_MS, toEpochMs } from '../../domain/time';
import { i18n } from '../../i18n/i18n';
import type { PushGateway, PushPayload } from '../../platform/push/PushGateway';
import type { AlertLedger } from './AlertLedger';
import { describeNotification } from './alertText';

const HANDLED_KEY_RETENTION_MS = 30 * DAY_MS;

export interface AlertContext {
  gateway: PushGateway;
  ledger: AlertLedger;
  records: Records;
  now: number;
  isPermissionGranted: boolean;
}

/** Shows the in-app banner. Returns false if the app is in the background. */
export type ShowBanner = (payload: PushPayload) => boolean;

function markHandled(context: AlertContext, keys: string[], displayedIds: string[] = []) {
  const { ledger, records, now } = context;
  const currentKeys = new Set(Object.values(records.notifications).map(({ key }) => key));
  const retainedEntries = Object.entries(ledger.data.handledAtByKey).filter(
    ([key, handledAt]) => currentKeys.has(key) || now - handledAt < HANDLED_KEY_RETENTION_MS,
  );
  return ledger.update({
    hasBaseline: true,
    handledAtByKey: Object.fromEntries([...retainedEntries, ...keys.map((key) => [key, now])]),
    unsentAcknowledgementIds: [...ledger.data.unsentAcknowledgementIds, ...displayedIds],
  });
}

/** Cancels the local reminder with `key`, if any. Returns whether the system displayed it first. */
async function cancelLocalReminder(context: AlertContext, key: string): Promise<boolean> {
  const { gateway, ledger, now, isPermissionGranted } = context;
  const reminder = ledger.data.remindersByKey[key];
  if (!reminder) return false;
  const isStillScheduled = (await gateway.getScheduledKeys()).includes(key);
  if (isStillScheduled) await gateway.cancelScheduled(key);
  return isPermissionGranted && !isStillScheduled && reminder.triggerAt <= now;
}

/** Returns whether the user was shown `notification`, now or by its local reminder. */
async function displayAlert(
  context: AlertContext,
  notification: Notification,
  showBanner: ShowBanner,
): Promise<boolean> {
  const { key, segmentId } = notification;
  const wasReminderDisplayed = await cancelLocalReminder(context, key);
  if (wasReminderDisplayed) return true;
  const { title, body } = describeNotification(i18n.t, notification);
  const payload = { key, segmentId, title, body };
  if (context.isPermissionGranted) await context.gateway.send(context.ledger.userId, payload);
  return showBanner(payload) || context.isPermissionGranted;
}

/**
 * Displays each new notification once, oldest first, and queues its acknowledgement. One that
 * cannot be displayed stays unacknowledged, so that the server sends it by e-mail.
 */
export async function dispatchAlerts(context: AlertContext, showBanner: ShowBanner): Promise<void> {
  const { ledger, records, now } = context;
  const newNotifications = Object.values(records.notifications)
    .filter(({ key }) => !(key in ledger.data.handledAtByKey))
    .sort((first, second) => toEpochMs(first.sentAt) - toEpochMs(second.sentAt));

  if (!ledger.data.hasBaseline) {
    const existingKeys = newNotifications.map(({ key }) => key);
    return markHandled(context, existingKeys);
  }

  for (const notification of newNotifications) {
    if (ledger.isClosed) return;
    if (!isAlertRelevant(notification, records.segments[notification.segmentId], now)) continue;
    if (await displayAlert(context, notification, showBanner)) {
      await markHandled(context, [notification.key], [notification.id]);
    }
  }
}
