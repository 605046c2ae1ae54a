import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, getFontStyle } from '../../theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { Text } from './Text';

interface FieldFrameProps extends FieldMessageProps {
  isFocused?: boolean;
  /** A control at the end of the box. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bordered box that every kind of field shares, with its message below. */
export function FieldFrame({
  isFocused,
  trailing,
  style,
  children,
  ...messages
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <View style={styles.box}>
        <View
          style={[styles.border, isFocused && styles.focused, !!messages.error && styles.invalid]}
        />
        {children}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldMessage {...messages} />
    </View>
  );
}

/** Stays on one line, so that fields side by side are equally tall. The control carries the name. */
export function FieldLabel({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      aria-hidden
      variant="footnote"
      color="textSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.label}
    >
      {label}
    </Text>
  );
}

/** The padded area inside a FieldFrame. */
export const useFieldStyles = createStyles(({ spacing }) => ({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
}));

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  // With a fixed line height, iOS can shrink a label that fits to 4 points (react-native#52642).
  label: { lineHeight: undefined, minHeight: getFontStyle('footnote', '').lineHeight },
  field: { gap: spacing.xs + spacing.xxs },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  // The border is a layer of its own, so that its width can change without moving the text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'center', marginRight: spacing.xs },
}));
