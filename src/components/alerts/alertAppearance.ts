import { MIN_REPORTED_DELAY_MINUTES } from '../../domain/flights/flightPhase';
import type { Notification } from '../../domain/models';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

/** `notification` is undefined for a local check-in reminder, which has no record. */
export function getAlertAppearance(notification: Notification | undefined): {
  icon: IconName;
  tone: Tone;
} {
  if (!notification || notification.kind === 'checkin_open') {
    return { icon: 'ticket', tone: 'success' };
  }
  const { kind, changes } = notification;
  if (kind === 'cancellation') return { icon: 'close-circle', tone: 'error' };
  if (changes.gate || changes.terminal) return { icon: 'swap-horizontal', tone: 'flight' };
  if (!changes.delay) return { icon: 'airplane', tone: 'hotel' };
  const isDelayed = changes.delay.currentMinutes >= MIN_REPORTED_DELAY_MINUTES;
  return { icon: 'time', tone: isDelayed ? 'warning' : 'success' };
}
