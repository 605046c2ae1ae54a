import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isFlightSegment, type Trip } from '../../domain/models';
import type { TimelineEvent } from '../../domain/timeline/events';
import { useEventCountdown } from '../../hooks/useEventText';
import { useTripSegments } from '../../hooks/useItinerary';
import { useNextEvent } from '../../hooks/useNextEvent';
import { useToday } from '../../hooks/useNow';
import { createStyles, type ColorToken } from '../../theme';
import { FlightStatusBadge } from '../flights/FlightStatusBadge';
import { SEGMENT_ICONS } from '../segments/SegmentTypeIcon';
import { PendingEditBadge } from '../sync/PendingEditBadge';
import { Icon, Text, type IconName } from '../ui';
import { describeTripProgress } from './TripProgressBadge';
import { TripRow } from './TripRow';

function IconLine({
  icon,
  color,
  text,
}: {
  icon: IconName;
  color: ColorToken;
  text: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" weight={500} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function NextEventLine({ event }: { event: TimelineEvent }): ReactNode {
  const { segment } = event;
  const countdown = useEventCountdown(event);
  return (
    <>
      <IconLine icon={SEGMENT_ICONS[segment.type]} color={segment.type} text={countdown} />
      {isFlightSegment(segment) && segment.flight.status !== 'scheduled' && (
        <FlightStatusBadge segment={segment} />
      )}
    </>
  );
}

/** A current or upcoming trip below the featured card, with its next event and countdown. */
export const ActiveTripRow = memo(function ActiveTripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const today = useToday();
  const event = useNextEvent(useTripSegments(trip.id));
  return (
    <TripRow trip={trip}>
      {event ? (
        <NextEventLine event={event} />
      ) : (
        <IconLine
          icon="calendar-clear-outline"
          color="textSecondary"
          text={describeTripProgress(t, trip, today)}
        />
      )}
      <PendingEditBadge recordId={trip.id} />
    </TripRow>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  text: { flexShrink: 1 },
}));
