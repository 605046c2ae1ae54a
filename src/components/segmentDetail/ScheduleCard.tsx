import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Segment } from '../../domain/models';
import {
  countLocalDaysBetween,
  countMinutesBetween,
  toEpochMs,
  type Timestamp,
} from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { Badge, Card, Text } from '../ui';

interface ScheduleEndProps {
  label: string;
  at: Timestamp;
  align: 'left' | 'right';
}

function ScheduleEnd({ label, at, align }: ScheduleEndProps): ReactNode {
  const { formatDate, formatTime } = useFormat();
  return (
    <View accessible>
      <Text variant="overline" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant="heading" align={align} isTabular>
        {formatTime(at)}
      </Text>
      <Text variant="caption" color="textSecondary" align={align}>
        {formatDate(at)}
      </Text>
    </View>
  );
}

function LengthBadge({ segment, endAt }: { segment: Segment; endAt: Timestamp }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { type, startAt } = segment;
  const count = countLocalDaysBetween(startAt, endAt);
  if (type === 'taxi' || count === 0) {
    const duration = formatDuration(countMinutesBetween(startAt, endAt));
    return <Badge tone={type} icon="time" label={duration} />;
  }
  return type === 'hotel' ? (
    <Badge tone={type} icon="moon" label={t('trips.nights', { count })} />
  ) : (
    <Badge tone={type} icon="calendar" label={t('trips.days', { count })} />
  );
}

function CountdownBadge({ segment: { type, startAt } }: { segment: Segment }): ReactNode {
  const { formatCountdown } = useFormat();
  const now = useNow();
  if (toEpochMs(startAt) < now) return null;
  return <Badge tone={type} icon="time" label={formatCountdown(startAt, now)} />;
}

/** The start and end of a hotel stay, rental or ride, in local time. */
export function ScheduleCard({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { type, startAt, endAt } = segment;
  const lengthBadge = endAt && (
    <View style={styles.length}>
      <LengthBadge segment={segment} endAt={endAt} />
    </View>
  );
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScheduleEnd label={t(`map.endpoint.${type}.start`)} at={startAt} align="left" />
        {!isCompact && lengthBadge}
        {endAt ? (
          <ScheduleEnd label={t(`map.endpoint.${type}.end`)} at={endAt} align="right" />
        ) : (
          <CountdownBadge segment={segment} />
        )}
      </View>
      {isCompact && lengthBadge}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  length: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
}));
