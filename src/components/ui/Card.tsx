import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  padding?: 'regular' | 'compact' | 'none';
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
}

export function Card({ padding = 'regular', onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createStyles(({ colors, spacing, radii, elevation }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, ...elevation.card },
  regular: { padding: spacing.lg },
  compact: { padding: spacing.md },
  none: {},
}));
