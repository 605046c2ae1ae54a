import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radii } from '../../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: keyof typeof radii;
  style?: StyleProp<ViewStyle>;
}

/** A block in the shape of content that is loading. */
export function Skeleton({ width, height, radius = 'small', style }: SkeletonProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radii[radius] }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the Skeletons inside it, and presents them to a screen reader as one "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  block: { backgroundColor: colors.border },
  group: { gap: spacing.md },
}));
