import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  warning?: string;
  hint?: string;
}

/** The line below a field: its error, or else its warning, or else its hint. */
export function FieldMessage({ error, warning, hint }: FieldMessageProps): ReactNode {
  const styles = useStyles();
  const problem = error || warning;
  useAnnouncement(problem);
  if (problem) {
    const color = error ? 'error' : 'warning';
    return (
      <View accessible role="alert" style={styles.problem}>
        <Icon name={error ? 'alert-circle' : 'warning'} size={18} color={color} />
        <Text variant="label" color={color} style={styles.text}>
          {problem}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {hint}
    </Text>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  problem: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  text: { flex: 1 },
  hint: { paddingHorizontal: spacing.xs },
}));
