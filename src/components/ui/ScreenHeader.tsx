import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Replaces the back button; null removes it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a pushed screen: a back button and a centred title, below the status bar. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.text}>
        {!!title && (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A line above the title, such as today's date. */
  overline?: string;
  trailing?: ReactNode;
}

/** The large title of a tab, below the status bar. */
export function TabHeader({ title, overline, trailing }: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top }]}>
      <View style={styles.text}>
        {!!overline && (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));
