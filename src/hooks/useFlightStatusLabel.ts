import { useTranslation } from 'react-i18next';

import { getDisplayStatus, type DisplayStatus } from '../domain/flights/displayStatus';
import { getStatusFreshness, isFinalStatus } from '../domain/flights/flightPhase';
import type { FlightSegment } from '../domain/models';
import { getLocalDate, toDeviceTimestamp } from '../domain/time';
import { useFormat } from './useFormat';
import { useClockSelector, useToday } from './useNow';
import { useIsOnline } from './useSyncStatus';

interface FlightStatusLabel {
  status: DisplayStatus;
  label: string;
  isStale: boolean;
}

/** Translates the flight's status. If it is stale or offline, `label` has the observation time. */
export function useFlightStatusLabel(segment: FlightSegment): FlightStatusLabel | null {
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
  const isFinal = isFinalStatus(segment.flight.status);
  if (!statusUpdatedAt || isFinal || (isOnline && !isStale)) {
    return { status, label, isStale: false };
  }

  const observedAt = toDeviceTimestamp(statusUpdatedAt);
  const datedLabel =
    getLocalDate(observedAt) === today
      ? t('flights.statusAtTime', { status: label, time: formatTime(observedAt) })
      : t('flights.statusOnDate', { status: label, date: formatDate(observedAt, 'short') });
  return { status, label: datedLabel, isStale };
}
