import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, useTheme, type ColorToken } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'surfaceMuted' },
  destructive: { foreground: 'onCancelled', background: 'cancelled' },
  text: { foreground: 'accent', background: 'transparent' },
  destructiveText: { foreground: 'error', background: 'transparent' },
  onImage: { foreground: 'onWelcomeButton', background: 'welcomeButton' },
} as const satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isLoading,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'regular' ? 'subheading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
