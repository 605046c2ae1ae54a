import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { prepareUpperCase } from '../../i18n/format/upperCase';
import { i18n } from '../../i18n/i18n';
import {
  getFontStyle,
  MAX_FONT_SCALE,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for times and prices. */
  isTabular?: boolean;
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  isStruck,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const isUpperCase = variant === 'overline';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Keeps Korean words whole, and avoids one word alone on the last line.
      lineBreakStrategyIOS="standard"
      style={[
        getFontStyle(variant, text, weight),
        { color: colors[color], textAlign: align },
        isUpperCase && styles.upperCase,
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
      {...textProps}
    >
      {isUpperCase ? prepareUpperCase(text, i18n.language) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  upperCase: { textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
