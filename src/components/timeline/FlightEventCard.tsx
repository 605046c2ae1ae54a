import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFlightCode } from '../../domain/flights/airlines';
import { getDisplayStatus } from '../../domain/flights/displayStatus';
import { getArrivalAt, getFlightPhase } from '../../domain/flights/flightPhase';
import type { FlightSegment } from '../../domain/models';
import { useFlightAccessibleName } from '../../hooks/useFlightAccessibleName';
import { useFormat } from '../../hooks/useFormat';
import { useClockSelector } from '../../hooks/useNow';
import { joinDetails, preventWrapping } from '../../i18n/format/joinDetails';
import { FlightStatusBadge } from '../flights/FlightStatusBadge';
import { FlightTime } from '../flights/FlightTime';
import { Badge, Text } from '../ui';
import { EventCard } from './EventCard';

export const FlightEventCard = memo(function FlightEventCard({
  segment,
}: {
  segment: FlightSegment;
}) {
  const { t } = useTranslation();
  const { formatFlightTime } = useFormat();
  const phase = useClockSelector((now) => getFlightPhase(segment, now));
  const hasStatus = useClockSelector((now) => getDisplayStatus(segment, now) !== null);
  const accessibleName = useFlightAccessibleName(segment);
  const { flight } = segment;

  const time = preventWrapping(formatFlightTime(getArrivalAt(segment), segment.startAt));
  const arrival =
    phase === 'landed' ? t('flights.arrivalAt', { time }) : t('flights.landsAt', { time });
  const isBeforeDeparture =
    phase === 'scheduled' || phase === 'checkInOpen' || phase === 'boarding';

  return (
    <EventCard
      segment={segment}
      aria-label={accessibleName}
      time={
        <>
          <FlightTime segment={segment} endpoint="departure" variant="label" />
          <Text variant="footnote" color="textSecondary">
            {flight.depIata}
          </Text>
        </>
      }
      subtitle={joinDetails(formatFlightCode(flight), phase !== 'cancelled' && arrival)}
      badges={
        hasStatus && (
          <>
            <FlightStatusBadge segment={segment} />
            {isBeforeDeparture && !!flight.gate && (
              <Badge tone="accent" label={t('flights.gate', { gate: flight.gate })} />
            )}
            {phase === 'checkInOpen' && !flight.gate && (
              <Badge tone="accent" label={t('flights.checkInOpen')} />
            )}
            {isBeforeDeparture && flight.waitlisted && (
              <Badge tone="warning" label={t('flights.waitlisted')} />
            )}
          </>
        )
      }
    />
  );
});
