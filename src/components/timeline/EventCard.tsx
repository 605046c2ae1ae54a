import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Segment } from '../../domain/models';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSegmentTitle } from '../../hooks/useSegmentTitle';
import { useHasPendingEdit } from '../../hooks/useSyncStatus';
import { createStyles } from '../../theme';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { PendingEditBadge } from '../sync/PendingEditBadge';
import { Card, Text, Touchable } from '../ui';
import { useTimeColumnWidth } from './useTimeColumnWidth';

const COMPACT_ICON_SIZE = 30;

interface EventCardProps {
  segment: Segment;
  time: ReactNode;
  subtitle: string;
  badges?: ReactNode;
  'aria-label'?: string;
}

/** The layout of a timeline event: its time, and a card that opens Segment Detail. */
export function EventCard({
  segment,
  time,
  subtitle,
  badges,
  'aria-label': accessibleName,
}: EventCardProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = useSegmentTitle(segment);
  const timeColumnWidth = useTimeColumnWidth();
  const hasPendingEdit = useHasPendingEdit(segment.id);
  const isCompact = useIsCompactLayout();
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: segment.id })}
      style={styles.row}
    >
      <View style={[styles.time, { width: timeColumnWidth }]}>{time}</View>
      <Card padding="compact" style={styles.card}>
        <View style={styles.summary}>
          <SegmentTypeIcon type={segment.type} size={isCompact ? COMPACT_ICON_SIZE : undefined} />
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {(!!badges || hasPendingEdit) && (
          <View style={styles.badges}>
            {badges}
            <PendingEditBadge recordId={segment.id} />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm + spacing.xxs,
  },
  time: {
    alignItems: 'flex-start',
    paddingTop: spacing.md + spacing.xxs,
    paddingRight: spacing.xs,
  },
  card: { flex: 1, gap: spacing.sm + spacing.xxs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
}));
