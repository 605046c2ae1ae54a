import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export const DISABLED_OPACITY = 0.45;

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  /** Ignores presses without dimming the control. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with pressed and disabled feedback. */
export function Touchable({
  isDisabled,
  isBusy,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
