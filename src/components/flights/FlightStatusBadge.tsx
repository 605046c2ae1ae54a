import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDisplayStatus, type DisplayStatus } from '../../domain/flights/displayStatus';
import { getStatusFreshness } from '../../domain/flights/flightPhase';
import type { FlightSegment } from '../../domain/models';
import { getLocalDate, toDeviceTimestamp } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useClockSelector, useToday } from '../../hooks/useNow';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

export const FLIGHT_STATUS_TONES: Record<DisplayStatus, Tone> = {
  scheduled: 'neutral',
  onTime: 'success',
  delayed: 'warning',
  boarding: 'accent',
  inAir: 'hotel',
  landed: 'neutral',
  cancelled: 'cancelled',
};

/** The flight's status. While it may be out of date, the badge says when it was observed. */
export function FlightStatusBadge({ segment }: { segment: FlightSegment }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const today = useToday();
  const status = useClockSelector((now) => getDisplayStatus(segment, now));
  const isStale = useClockSelector((now) => getStatusFreshness(segment, now) === 'stale');
  if (!status) return null;

  const { delayMinutes, statusUpdatedAt } = segment.flight;
  const label =
    status === 'delayed' && delayMinutes > 0
      ? t('flights.delayedBy', { duration: formatDuration(delayMinutes) })
      : t(`flights.status.${status}`);
  const isFinal = status === 'landed' || status === 'cancelled';
  if (!statusUpdatedAt || isFinal || (isOnline && !isStale)) {
    return <Badge label={label} tone={FLIGHT_STATUS_TONES[status]} />;
  }

  const observedAt = toDeviceTimestamp(statusUpdatedAt);
  const datedLabel =
    getLocalDate(observedAt) === today
      ? t('flights.statusAtTime', { status: label, time: formatTime(observedAt) })
      : t('flights.statusOnDate', { status: label, date: formatDate(observedAt, 'short') });
  const tone = isStale && status === 'onTime' ? 'neutral' : FLIGHT_STATUS_TONES[status];
  return <Badge label={datedLabel} tone={tone} icon={isStale ? 'time-outline' : undefined} />;
}
