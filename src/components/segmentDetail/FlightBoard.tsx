import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getArrivalAt, getDepartureAt, isCancelledFlight } from '../../domain/flights/flightPhase';
import type { FlightSegment } from '../../domain/models';
import { countMinutesBetween } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { FlightPathLine } from '../flights/FlightPathLine';
import { FlightTime } from '../flights/FlightTime';
import { Card, Text } from '../ui';
import { FlightFactTile } from './FlightFactTile';

/** Airports, times, terminal and gate, laid out like a departure board. */
export function FlightBoard({ segment }: { segment: FlightSegment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration, formatTime } = useFormat();
  const { flight } = segment;
  const departureAt = getDepartureAt(segment);
  const arrivalAt = getArrivalAt(segment);
  const duration = formatDuration(countMinutesBetween(departureAt, arrivalAt));
  const summary = t('segmentDetail.board.summary', {
    origin: flight.depCity,
    destination: flight.arrCity,
    departureTime: formatTime(departureAt),
    arrivalTime: formatTime(arrivalAt),
    duration,
  });

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={summary}>
        <View style={styles.row}>
          <Text variant="display">{flight.depIata}</Text>
          <View style={styles.path}>
            <FlightPathLine segment={segment} caption={duration} />
          </View>
          <Text variant="display">{flight.arrIata}</Text>
        </View>
        <View style={styles.row}>
          <View style={styles.column}>
            <FlightTime segment={segment} endpoint="departure" />
          </View>
          <View style={styles.column}>
            <FlightTime segment={segment} endpoint="arrival" />
          </View>
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary" style={styles.column}>
            {t('segmentDetail.board.localTime', { city: flight.depCity })}
          </Text>
          <Text variant="caption" color="textSecondary" align="right" style={styles.column}>
            {t('segmentDetail.board.localTime', { city: flight.arrCity })}
          </Text>
        </View>
      </View>
      {!isCancelledFlight(segment) && (
        <View style={styles.tiles}>
          <FlightFactTile
            label={t('segmentDetail.board.terminal')}
            value={flight.terminal}
            previousValue={flight.previousTerminal}
          />
          <FlightFactTile
            label={t('segmentDetail.board.gate')}
            value={flight.gate}
            previousValue={flight.previousGate}
          />
          {flight.seatPref !== 'none' && (
            <FlightFactTile
              label={t('segmentDetail.board.seat')}
              value={t(`segmentDetail.seat.${flight.seatPref}`)}
              isWord
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  path: { flex: 1, flexDirection: 'row', paddingTop: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
