import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLegMinutes, type FlightLeg } from '../../domain/booking/offers';
import { countLocalDaysBetween } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { FlightPath } from '../flights/FlightPath';
import { Text } from '../ui';

export function FlightLegRow({ leg }: { leg: FlightLeg }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatDuration, formatDayOffset } = useFormat();
  const dayOffset = formatDayOffset(countLocalDaysBetween(leg.departureAt, leg.arrivalAt));
  const stops = leg.stopCount ? t('booking.stops', { count: leg.stopCount }) : t('booking.direct');
  return (
    <View style={styles.leg}>
      <View>
        <Text variant="heading" isTabular>
          {formatTime(leg.departureAt)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {leg.depIata}
        </Text>
      </View>
      <View style={styles.path}>
        <FlightPath caption={joinDetails(formatDuration(getLegMinutes(leg)), stops)} />
      </View>
      <View style={styles.arrival}>
        <Text variant="heading" isTabular>
          {formatTime(leg.arrivalAt)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {leg.arrIata}
          {!!dayOffset && <Text variant="label" color="accent">{` ${dayOffset}`}</Text>}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  leg: { flexDirection: 'row', gap: spacing.sm },
  path: { flex: 1, flexDirection: 'row', paddingTop: spacing.xs },
  arrival: { alignItems: 'flex-end' },
}));
