import { listCheckinReminders } from '../../domain/alerts/checkinReminders';
import { getDeviceTimeZone } from '../../domain/time';
import { i18n } from '../../i18n/i18n';
import type { LedgerData } from './AlertLedger';
import { describeCheckinReminder } from './alertText';
import type { AlertContext } from './dispatchAlerts';

/** Notifee throws on a trigger that has passed by the time of the call. */
const MIN_LEAD_TIME_MS = 5_000;

/**
 * Makes the system's scheduled reminders match the flights. A flight that is added after its
 * check-in has opened gets the server's reminder instead.
 */
export async function scheduleReminders(context: AlertContext): Promise<void> {
  const { gateway, ledger, records, now, isPermissionGranted } = context;
  const isEnabled = isPermissionGranted && ledger.data.isReminderEnabled;
  const reminders = listCheckinReminders(isEnabled ? Object.values(records.segments) : [], now);
  const scheduledKeys = await gateway.getScheduledKeys();
  // On iOS, Notifee stores a trigger as a wall time, which moves when the device changes zone.
  const timeZone = getDeviceTimeZone();
  const remindersByKey: LedgerData['remindersByKey'] = {};

  for (const { key, triggerAt, segment } of reminders) {
    if (key in ledger.data.handledAtByKey) continue;
    const storedReminder = ledger.data.remindersByKey[key];
    if (triggerAt < now + MIN_LEAD_TIME_MS) {
      if (storedReminder) remindersByKey[key] = storedReminder;
      continue;
    }
    const { title, body } = describeCheckinReminder(i18n.t, segment);
    const isUnchanged = storedReminder?.title === title && storedReminder.timeZone === timeZone;
    if (!scheduledKeys.includes(key) || !isUnchanged) {
      await gateway.schedule(ledger.userId, { key, segmentId: segment.id, title, body }, triggerAt);
    }
    remindersByKey[key] = { triggerAt, title, timeZone };
  }

  for (const key of scheduledKeys) {
    if (!remindersByKey[key]) await gateway.cancelScheduled(key);
  }
  if (JSON.stringify(remindersByKey) !== JSON.stringify(ledger.data.remindersByKey)) {
    await ledger.update({ remindersByKey });
  }
}
