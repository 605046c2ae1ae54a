import { CHECK_IN_WINDOW_MS, isOperatingFlight } from '../flights/flightPhase';
import type { FlightSegment, Segment } from '../models';
import { SECOND_MS, toEpochMs } from '../time';

/** Android keeps at most 50 pending triggers, and iOS 64. */
const MAX_REMINDER_COUNT = 40;

export interface CheckinReminder {
  key: string;
  triggerAt: number;
  segment: FlightSegment;
}

/** The server's reminder has the same key, so a device displays one of the two. */
export function getCheckinKey({ id, startAt }: Pick<Segment, 'id' | 'startAt'>): string {
  return `checkin:${id}:${Math.floor(toEpochMs(startAt) / SECOND_MS)}`;
}

/** The reminders of the next flights to depart, soonest first. A `triggerAt` may have passed. */
export function listCheckinReminders(segments: Segment[], now: number): CheckinReminder[] {
  return segments
    .filter(isOperatingFlight)
    .filter(({ startAt }) => toEpochMs(startAt) > now)
    .map((segment) => ({
      key: getCheckinKey(segment),
      triggerAt: toEpochMs(segment.startAt) - CHECK_IN_WINDOW_MS,
      segment,
    }))
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
