import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** `compact` is a one-line notice; `prominent` is a flight's status. */
  size?: 'compact' | 'regular' | 'prominent';
  /** Announces the banner when it appears. Errors and cancellations do so by default. */
  isAlert?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MIN_TEXT_WIDTH = 160;

const TITLE_VARIANTS = {
  compact: 'label',
  regular: 'bodyStrong',
  prominent: 'subheading',
} as const;

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
  size = 'regular',
  isAlert = tone === 'error' || tone === 'cancelled',
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('\n') : undefined);
  return (
    <View style={[styles.banner, styles[size], { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={size === 'prominent' ? 24 : 20} color={foreground} />}
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined} style={[styles.text, { flexBasis }]}>
          <Text variant={TITLE_VARIANTS[size]} color={foreground}>
            {title}
          </Text>
          {!!message && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  compact: { paddingVertical: spacing.sm + spacing.xxs, borderRadius: radii.field },
  regular: { paddingVertical: spacing.md, borderRadius: radii.button },
  prominent: { paddingVertical: spacing.md, borderRadius: radii.card },
  // The action wraps below the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
