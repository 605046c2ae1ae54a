import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { splitAddress } from '../../domain/map/segmentLocations';
import { countLocalDaysBetween } from '../../domain/time';
import type { TimelineEvent } from '../../domain/timeline/events';
import { useEventTime } from '../../hooks/useEventText';
import { joinDetails } from '../../i18n/format/joinDetails';
import { Text } from '../ui';
import { EventCard } from './EventCard';

function describeEvent(t: TFunction, { kind, segment }: TimelineEvent): string {
  const { startAt, endAt, address, endAddress } = segment;
  const label = t(`trips.event.${kind}`);
  const fullAddress = kind === 'dropOff' ? (endAddress ?? address) : address;
  const shortAddress = fullAddress && splitAddress(fullAddress).firstLine;
  switch (kind) {
    case 'checkIn': {
      const nightCount = endAt ? countLocalDaysBetween(startAt, endAt) : 0;
      return joinDetails(label, nightCount > 0 && t('trips.nights', { count: nightCount }));
    }
    case 'pickUp':
    case 'dropOff':
      return joinDetails(label, shortAddress);
    case 'taxi':
      return shortAddress ? t('trips.timeline.taxiFrom', { address: shortAddress }) : label;
    default:
      return label;
  }
}

/** A hotel, car rental or taxi event. It takes the event's fields, which memo can compare. */
export const GroundEventCard = memo(function GroundEventCard(event: TimelineEvent) {
  const { t } = useTranslation();
  const time = useEventTime(event);
  return (
    <EventCard
      segment={event.segment}
      time={
        <Text variant="label" isTabular>
          {time}
        </Text>
      }
      subtitle={describeEvent(t, event)}
    />
  );
});
