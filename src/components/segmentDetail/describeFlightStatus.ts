import type { TFunction } from 'i18next';

import { getDisplayStatus, type DisplayStatus } from '../../domain/flights/displayStatus';
import {
  getArrivalAt,
  getDepartureAt,
  getFlightPhase,
  getStatusFreshness,
  TRACKING_WINDOW_MS,
} from '../../domain/flights/flightPhase';
import type { FlightSegment } from '../../domain/models';
import { toEpochMs } from '../../domain/time';
import type { Formatter } from '../../i18n/format/formatter';
import { joinDetails } from '../../i18n/format/joinDetails';
import type { Tone } from '../../theme';
import { FLIGHT_STATUS_TONES } from '../flights/FlightStatusBadge';
import type { IconName } from '../ui';

export interface FlightStatusDescription {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
}

interface DescriptionContext {
  t: TFunction;
  format: Formatter;
  now: number;
  hasFlightFeed: boolean;
}

const STATUS_ICONS: Record<DisplayStatus, IconName> = {
  scheduled: 'calendar',
  onTime: 'checkmark-circle',
  delayed: 'time',
  boarding: 'walk',
  inAir: 'airplane',
  landed: 'flag',
  cancelled: 'close-circle',
};

function describeTiming(segment: FlightSegment, { t, format, now }: DescriptionContext): string {
  const arrivalAt = getArrivalAt(segment);
  switch (getFlightPhase(segment, now)) {
    case 'landed':
      return t('segmentDetail.status.arrived', { time: format.formatTime(arrivalAt) });
    case 'inAir':
      return t('segmentDetail.status.lands', { countdown: format.formatCountdown(arrivalAt, now) });
    default:
      return t('segmentDetail.status.departs', {
        countdown: format.formatCountdown(getDepartureAt(segment), now),
      });
  }
}

function describeFreshness(segment: FlightSegment, context: DescriptionContext): string | null {
  const { t, format, now, hasFlightFeed } = context;
  const { status, statusUpdatedAt } = segment.flight;
  if (status === 'landed') return null;
  if (statusUpdatedAt) {
    const age = format.formatAge(statusUpdatedAt, now);
    return getStatusFreshness(segment, now) === 'stale'
      ? t('segmentDetail.status.stale', { age })
      : t('segmentDetail.status.checked', { age });
  }
  const isTrackingPending = toEpochMs(segment.startAt) - now > TRACKING_WINDOW_MS;
  return hasFlightFeed && isTrackingPending
    ? t('segmentDetail.status.trackingPending')
    : t('segmentDetail.status.unavailable');
}

function getTitle(
  segment: FlightSegment,
  status: DisplayStatus,
  { t, format, now }: DescriptionContext,
): string {
  const { delayMinutes } = segment.flight;
  if (status === 'delayed' && delayMinutes > 0) {
    return t('flights.delayedBy', { duration: format.formatDuration(delayMinutes) });
  }
  const isCheckInOpen = getFlightPhase(segment, now) === 'checkInOpen';
  return joinDetails(
    status !== 'scheduled' || !isCheckInOpen ? t(`flights.status.${status}`) : null,
    isCheckInOpen && t('flights.checkInOpen'),
  );
}

/** Words the status banner. Returns null for a past flight whose outcome was never reported. */
export function describeFlightStatus(
  segment: FlightSegment,
  context: DescriptionContext,
): FlightStatusDescription | null {
  const { t, now } = context;
  const status = getDisplayStatus(segment, now);
  if (status === 'cancelled') {
    return {
      title: t('segmentDetail.status.cancelled'),
      message: segment.flight.waitlisted
        ? t('segmentDetail.status.cancelledWaitlisted')
        : t('segmentDetail.status.cancelledAdvice'),
      tone: 'cancelled',
      icon: STATUS_ICONS.cancelled,
    };
  }

  const message = joinDetails(
    describeTiming(segment, context),
    describeFreshness(segment, context),
  );
  if (status === null) {
    if (getFlightPhase(segment, now) === 'landed') return null;
    const title = t('segmentDetail.status.presumedInAir');
    return { title, message, tone: 'neutral', icon: STATUS_ICONS.inAir };
  }

  const title = getTitle(segment, status, context);
  return getStatusFreshness(segment, now) === 'stale'
    ? { title, message, tone: 'neutral', icon: 'alert-circle' }
    : { title, message, tone: FLIGHT_STATUS_TONES[status], icon: STATUS_ICONS[status] };
}
