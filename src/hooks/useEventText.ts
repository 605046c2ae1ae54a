import { useTranslation } from 'react-i18next';

import { formatFlightCode } from '../domain/flights/airlines';
import { getArrivalAt, getDepartureAt, getFlightPhase } from '../domain/flights/flightPhase';
import { isFlightSegment } from '../domain/models';
import type { TimelineEvent } from '../domain/timeline/events';
import { joinDetails } from '../i18n/format/joinDetails';
import { useFormat } from './useFormat';
import { useClockSelector } from './useNow';

/** Returns "TP 573 · in 3 h 54 min" or "Check-in · in 2 days". A cancelled flight has no countdown. */
export function useEventCountdown({ kind, segment, expectedMs }: TimelineEvent): string {
  const { t } = useTranslation();
  const { formatCountdown } = useFormat();
  const countdown = useClockSelector((now) => {
    if (!isFlightSegment(segment)) return formatCountdown(expectedMs, now);
    const phase = getFlightPhase(segment, now);
    if (phase === 'cancelled' || phase === 'landed') return null;
    return phase === 'inAir'
      ? t('flights.landsIn', { countdown: formatCountdown(getArrivalAt(segment), now) })
      : formatCountdown(getDepartureAt(segment), now);
  });
  return joinDetails(
    segment.flight ? formatFlightCode(segment.flight) : t(`trips.event.${kind}`),
    countdown,
  );
}

/** Returns the event's local time: "15:00", or "from 15:00" for a check-in that travel delays. */
export function useEventTime({ at, timeQualifier }: TimelineEvent): string {
  const { t } = useTranslation();
  const time = useFormat().formatTime(at);
  return timeQualifier ? t(`trips.timeline.${timeQualifier}`, { time }) : time;
}
