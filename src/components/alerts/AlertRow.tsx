import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Notification } from '../../domain/models';
import { useAlertText } from '../../hooks/useAlerts';
import { useFormat } from '../../hooks/useFormat';
import { useClockSelector } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { Card, IconTile, Text } from '../ui';
import { getAlertAppearance } from './alertAppearance';

interface AlertRowProps {
  notification: Notification;
  isNew: boolean;
}

export const AlertRow = memo(function AlertRow({ notification, isNew }: AlertRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAge } = useFormat();
  const { title, lines } = useAlertText()(notification);
  const age = useClockSelector((now) => formatAge(notification.sentAt, now));
  return (
    <Card
      padding="compact"
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: notification.segmentId })}
      style={styles.row}
    >
      <IconTile {...getAlertAppearance(notification)} />
      <View style={styles.text}>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary" style={styles.title}>
            {title}
          </Text>
          <View style={styles.age}>
            <Text variant="footnote" color="textSecondary">
              {age}
            </Text>
            {isNew && <View style={styles.unreadDot} />}
          </View>
        </View>
        {lines.map((line) => (
          <Text key={line} variant={isNew ? 'bodyStrong' : 'body'}>
            {line}
          </Text>
        ))}
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs, paddingRight: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
