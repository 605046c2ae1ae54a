import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getArrivalAt,
  getDepartureAt,
  isCancelledFlight,
  MIN_REPORTED_DELAY_MINUTES,
} from '../../domain/flights/flightPhase';
import { getScheduledEndAt, type FlightSegment } from '../../domain/models';
import { countMinutesBetween } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { createStyles, type ColorToken, type TextVariant } from '../../theme';
import { Text } from '../ui';

interface FlightTimeProps {
  segment: FlightSegment;
  endpoint: 'departure' | 'arrival';
  variant?: TextVariant;
  /** The colour while the flight is on time. */
  color?: ColorToken;
}

/** The expected local time, beside the struck-through scheduled time if the two differ. */
export function FlightTime({
  segment,
  endpoint,
  variant = 'subheading',
  color = 'textPrimary',
}: FlightTimeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFlightTime } = useFormat();

  const isArrival = endpoint === 'arrival';
  const scheduledAt = isArrival ? getScheduledEndAt(segment) : segment.startAt;
  const expectedAt = isArrival ? getArrivalAt(segment) : getDepartureAt(segment);
  const delayMinutes = countMinutesBetween(scheduledAt, expectedAt);
  const isCancelled = isCancelledFlight(segment);
  const scheduledTime = formatFlightTime(scheduledAt, segment.startAt);

  return (
    <View style={[styles.times, isArrival && styles.reversed]}>
      {isCancelled ? (
        <Text variant={variant} weight={400} color="textSecondary" isTabular isStruck>
          {scheduledTime}
        </Text>
      ) : (
        <Text
          variant={variant}
          color={delayMinutes >= MIN_REPORTED_DELAY_MINUTES ? 'warning' : color}
          weight={delayMinutes === 0 ? undefined : 600}
          isTabular
        >
          {formatFlightTime(expectedAt, segment.startAt)}
        </Text>
      )}
      {!isCancelled && delayMinutes !== 0 && (
        <Text
          aria-label={t('flights.previousTime', { time: scheduledTime })}
          variant="footnote"
          color="textSecondary"
          isTabular
          isStruck
        >
          {scheduledTime}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
}));
