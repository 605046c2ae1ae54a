import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button, Card, Text, type ButtonProps } from '../ui';

interface MapCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  detail: string;
  /** Shown after `detail`. */
  trailing?: ReactNode;
  primaryAction: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function MapCard({
  leading,
  title,
  subtitle,
  detail,
  trailing,
  primaryAction,
  secondaryAction,
}: MapCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {leading}
        <View accessible style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
          {detail}
        </Text>
        {trailing}
      </View>
      <View style={styles.actions}>
        <Button size="compact" style={styles.action} {...primaryAction} />
        {secondaryAction && (
          <Button size="compact" variant="secondary" style={styles.action} {...secondaryAction} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing, elevation }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, ...elevation.floating },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
}));
