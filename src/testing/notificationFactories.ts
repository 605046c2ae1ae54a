import { randomUUID } from 'node:crypto';

import { getCheckinKey } from '../domain/alerts/checkinReminders';
import { getFlightKey } from '../domain/flights/flightKey';
import type { Notification, Segment } from '../domain/models';

type NotificationOverrides = Partial<Omit<Notification, 'changes'>> & {
  changes?: Partial<Notification['changes']>;
};

/** By default, the flight's gate changed from B12 to C4 just now. */
export function buildNotification(
  segment: Segment,
  {
    changes = { gate: { previous: 'B12', current: 'C4' } },
    ...overrides
  }: NotificationOverrides = {},
): Notification {
  const id = randomUUID();
  return {
    id,
    segmentId: segment.id,
    kind: 'gate_change',
    key: `change:${id}`,
    flight: { ...getFlightKey(segment)!, arrCity: segment.flight!.arrCity },
    changes: { status: null, gate: null, terminal: null, delay: null, ...changes },
    sentAt: new Date().toISOString(),
    suppressed: false,
    shouldDisplay: true,
    readAt: null,
    ...overrides,
  };
}

export function buildCheckinNotification(segment: Segment): Notification {
  return buildNotification(segment, {
    kind: 'checkin_open',
    key: getCheckinKey(segment),
    changes: {},
  });
}
