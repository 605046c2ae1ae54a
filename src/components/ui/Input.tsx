import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getFontStyle, MAX_FONT_SCALE, useTheme, type TextVariant } from '../../theme';

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame. The component around it shows the focus. */
export function Input({ variant = 'bodyMedium', style, ...inputProps }: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const { value, placeholder = '', multiline } = inputProps;
  // iOS misplaces single-line input that has a line height.
  const { lineHeight, ...font } = getFontStyle(
    variant,
    value || placeholder,
    value ? undefined : 400,
  );
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[
        styles.input,
        font,
        { color: colors.textPrimary, minHeight: lineHeight },
        multiline && { lineHeight },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
