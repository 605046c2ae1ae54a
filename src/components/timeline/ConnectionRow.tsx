import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toEpochMs } from '../../domain/time';
import type { Connection } from '../../domain/timeline/connections';
import { useFormat } from '../../hooks/useFormat';
import { useClockSelector } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { Banner } from '../ui';
import { TimelineNote } from './TimelineNote';
import { useTimeColumnWidth } from './useTimeColumnWidth';

function useConnectionText({ kind, minutes, city }: Connection): string {
  const { t } = useTranslation();
  const duration = useFormat().formatDuration(Math.abs(minutes));
  if (kind === 'transfer') {
    return minutes < 0
      ? t('trips.timeline.beforeLanding', { duration })
      : t('trips.timeline.afterLanding', { duration });
  }
  return minutes < 0
    ? t('trips.timeline.missedBy', { duration })
    : t('trips.timeline.layover', { duration, city });
}

/** The wait after a landing. It warns of a risk only until the onward departure. */
export const ConnectionRow = memo(function ConnectionRow(connection: Connection) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginLeft = useTimeColumnWidth();
  const text = useConnectionText(connection);
  const { kind, risk, onwardAt } = connection;
  const isPast = useClockSelector((now) => now > toEpochMs(onwardAt));

  if (risk === 'none' || isPast) {
    return (
      <View style={[styles.row, styles.note, { marginLeft }]}>
        <TimelineNote icon="time-outline" text={text} />
      </View>
    );
  }
  return (
    <View style={[styles.row, { marginLeft }]}>
      <Banner
        size="compact"
        tone={risk === 'atRisk' ? 'error' : 'warning'}
        icon={risk === 'atRisk' ? 'warning' : 'time'}
        title={kind === 'layover' ? t(`trips.timeline.${risk}`) : text}
        message={kind === 'layover' ? text : undefined}
      />
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, marginTop: spacing.sm + spacing.xxs },
  note: { paddingLeft: spacing.gutter + spacing.lg },
}));
