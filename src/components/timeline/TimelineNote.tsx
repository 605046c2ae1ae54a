import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

/** A line of secondary text between the timeline's cards. */
export function TimelineNote({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  text: { flex: 1 },
}));
