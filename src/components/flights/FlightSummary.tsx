import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getArrivalAt, getDepartureAt, getFlightPhase } from '../../domain/flights/flightPhase';
import { getScheduledEndAt, type FlightSegment } from '../../domain/models';
import { countMinutesBetween } from '../../domain/time';
import { createFlightEvent } from '../../domain/timeline/events';
import { useEventCountdown } from '../../hooks/useEventText';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useClockSelector } from '../../hooks/useNow';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Text } from '../ui';
import { FlightPathLine } from './FlightPathLine';
import { FlightStatusBadge } from './FlightStatusBadge';
import { FlightTime } from './FlightTime';

/** Returns the most useful detail for the flight's phase: its gate, check-in, date or duration. */
function useFlightCaption(segment: FlightSegment): string {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormat();
  const phase = useClockSelector((now) => getFlightPhase(segment, now));
  const { startAt, flight } = segment;
  if (phase === 'cancelled') return formatDate(startAt);
  if (phase === 'inAir' || phase === 'landed') {
    const duration = formatDuration(countMinutesBetween(startAt, getScheduledEndAt(segment)));
    return t('flightEditor.duration', { duration });
  }
  const location = joinDetails(
    flight.terminal && t('flights.terminal', { terminal: flight.terminal }),
    flight.gate && t('flights.gate', { gate: flight.gate }),
  );
  return location || (phase === 'checkInOpen' ? t('flights.checkInOpen') : formatDate(startAt));
}

/** A flight in the layout of a departure board, for the cards on Trips. */
export function FlightSummary({ segment }: { segment: FlightSegment }): ReactNode {
  const styles = useStyles();
  const countdown = useEventCountdown(createFlightEvent(segment));
  const caption = useFlightCaption(segment);
  const hasNewTime =
    countMinutesBetween(segment.startAt, getDepartureAt(segment)) !== 0 ||
    countMinutesBetween(getScheduledEndAt(segment), getArrivalAt(segment)) !== 0;
  const isCaptionBetweenTimes = !useIsCompactLayout() && !hasNewTime;
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <Text variant="label" style={styles.countdown}>
          {countdown}
        </Text>
        <FlightStatusBadge segment={segment} />
      </View>
      <View>
        <View style={styles.row}>
          <Text variant="title">{segment.flight.depIata}</Text>
          <FlightPathLine segment={segment} />
          <Text variant="title">{segment.flight.arrIata}</Text>
        </View>
        <View style={[styles.row, styles.times]}>
          <View style={styles.time}>
            <FlightTime
              segment={segment}
              endpoint="departure"
              variant="caption"
              color="textSecondary"
            />
          </View>
          {isCaptionBetweenTimes && (
            <Text variant="footnote" color="textSecondary" align="center" style={styles.caption}>
              {caption}
            </Text>
          )}
          <View style={styles.time}>
            <FlightTime
              segment={segment}
              endpoint="arrival"
              variant="caption"
              color="textSecondary"
            />
          </View>
        </View>
      </View>
      {!isCaptionBetweenTimes && (
        <Text variant="label" color="textSecondary" align="center" style={styles.captionBelow}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  summary: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  countdown: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  times: { justifyContent: 'space-between', alignItems: 'baseline' },
  time: { flexShrink: 1 },
  caption: { flex: 1 },
  captionBelow: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
}));
