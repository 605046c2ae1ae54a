import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durations, spacing } from '../../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface HeroHeaderProps {
  title: string;
  /** True once the hero has scrolled out of view; see useHeroScroll. */
  isSolid: boolean;
  /** Keeps the status bar light while it is over a cover. */
  isOverImage?: boolean;
  /** Floating IconButtons. */
  trailing?: ReactNode;
}

/** Controls that float over a cover or a map, and become a solid, titled bar on scroll. */
export function HeroHeader({ title, isSolid, isOverImage, trailing }: HeroHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: durations.short }),
  }));
  return (
    <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
      {isFocused && isOverImage && !isSolid && <StatusBar style="light" />}
      <Animated.View style={[styles.bar, fade]} />
      <BackButton isFloating />
      <View style={styles.title}>
        {isSolid && (
          <Text variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  bar: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, pointerEvents: 'none', paddingLeft: spacing.xs },
}));
