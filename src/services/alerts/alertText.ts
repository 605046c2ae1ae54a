import type { TFunction } from 'i18next';

import { formatFlightCode } from '../../domain/flights/airlines';
import { MIN_REPORTED_DELAY_MINUTES } from '../../domain/flights/flightPhase';
import type { FlightSegment, Notification } from '../../domain/models';
import { getFormatter } from '../../i18n/format/formatter';

type FlightChanges = Notification['changes'];

export interface AlertText {
  /** The flight: "TP 573 to Lisbon". */
  title: string;
  /** One line per change, most urgent first: "Gate changed to C4 (was B12)". */
  lines: string[];
  /** The lines as one text. */
  body: string;
}

function createAlertText(
  t: TFunction,
  flight: { carrierCode: string; flightNumber: string; arrCity: string },
  lines: string[],
): AlertText {
  const title = t('alerts.text.title', { flight: formatFlightCode(flight), city: flight.arrCity });
  return { title, lines, body: lines.join('\n') };
}

function describeStatus(t: TFunction, { status, delay }: FlightChanges): string | null {
  if (!status) return null;
  const isStatedByDelay = delay && (status.current === 'delayed' || status.current === 'scheduled');
  return isStatedByDelay ? null : t(`alerts.text.status.${status.current}`);
}

function describeAssignment(
  t: TFunction,
  name: 'gate' | 'terminal',
  change: FlightChanges['gate'],
): string | null {
  if (!change) return null;
  const { previous, current } = change;
  return previous === null
    ? t(`alerts.text.assigned.${name}`, { current })
    : t(`alerts.text.changed.${name}`, { previous, current });
}

function describeDelay(t: TFunction, { delay }: FlightChanges): string | null {
  if (!delay) return null;
  const { formatDuration, formatTime } = getFormatter();
  const time = formatTime(delay.estimatedDepartureAt);
  if (delay.currentMinutes < MIN_REPORTED_DELAY_MINUTES) {
    return t('alerts.text.delayCleared', { time });
  }
  const values = { time, duration: formatDuration(delay.currentMinutes) };
  return delay.currentMinutes < delay.previousMinutes
    ? t('alerts.text.delayReduced', values)
    : t('alerts.text.delayed', values);
}

export function describeNotification(t: TFunction, notification: Notification): AlertText {
  const { kind, flight, changes } = notification;
  if (kind === 'checkin_open') return createAlertText(t, flight, [t('alerts.text.checkinOpen')]);
  const lines = [
    describeStatus(t, changes),
    describeAssignment(t, 'gate', changes.gate),
    describeAssignment(t, 'terminal', changes.terminal),
    describeDelay(t, changes),
  ].filter((line) => line !== null);
  return createAlertText(t, flight, lines);
}

export function describeCheckinReminder(t: TFunction, { flight }: FlightSegment): AlertText {
  return createAlertText(t, flight, [t('alerts.text.checkinOpen')]);
}
