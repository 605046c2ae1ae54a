import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  floating: 'textPrimary',
  muted: 'textPrimary',
  plain: 'accent',
  primary: 'onAccent',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits on a map or a cover; `primary` is the large floating action button. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorToken;
  hasDot?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = ICON_COLORS[variant],
  hasDot,
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={variant === 'primary' ? 28 : 21} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, elevation }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surfaceRaised },
  floating: { backgroundColor: colors.surfaceRaised, ...elevation.floating },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  primary: { width: 56, height: 56, backgroundColor: colors.accent, ...elevation.floating },
  dot: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.accent,
  },
}));
