import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles, durations, type Tone } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { DISABLED_OPACITY, Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** `field` has a frame, for forms; `row` belongs in a RowGroup. */
  variant?: 'field' | 'row';
  icon?: IconName;
  tone?: Tone;
  isDisabled?: boolean;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  variant = 'row',
  icon,
  tone,
  isDisabled,
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isCompact = useIsCompactLayout();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));
  const row = (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[variant === 'field' ? fieldStyles.content : styles.row, styles.opaque]}
    >
      {icon && !isCompact && <IconTile icon={icon} tone={tone} />}
      <View style={fieldStyles.text}>
        <Text variant="bodyMedium">{label}</Text>
        {!!description && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn, isDisabled && styles.trackDisabled]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
  return variant === 'field' ? <FieldFrame>{row}</FieldFrame> : row;
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, elevation }) => ({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  // A disabled row dims only its switch, so that the setting can still be read.
  opaque: { opacity: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  trackDisabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    ...elevation.card,
  },
}));
