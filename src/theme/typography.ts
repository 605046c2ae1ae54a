import type { TextStyle } from 'react-native';

const SORA_FAMILIES = {
  400: 'Sora_400Regular',
  500: 'Sora_500Medium',
  600: 'Sora_600SemiBold',
  700: 'Sora_700Bold',
} as const;

export type FontWeight = keyof typeof SORA_FAMILIES;

/** Greek, Cyrillic, the scripts of Asia and Africa, and Vietnamese letters. */
const UNSUPPORTED_SCRIPT = /[\u0370-\u1DFF\u1EA0-\u1EF1\u1F00-\u1FFF\u2E80-\uD7FF\uF900-\uFDFF]/;

/** Han characters and Hangul are too dense to read at the overline's size. */
const MIN_SYSTEM_FONT_METRICS = { fontSize: 12, lineHeight: 16 };

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -1, weight: 700 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7, weight: 700 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.4, weight: 700 },
  subheading: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 600 },
  lead: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 400 },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 400 },
  bodyMedium: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 500 },
  bodyStrong: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 600 },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 400 },
  footnote: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 400 },
  footnoteStrong: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 600 },
  overline: { fontSize: 11, lineHeight: 14, letterSpacing: 0.6, weight: 600 },
} as const;

export type TextVariant = keyof typeof typography;

/**
 * Returns the font style that draws `text` in `variant`. Each Sora weight is a family of its own,
 * so the system's fallback glyphs would all be regular: text in a script that Sora lacks gets the
 * system font with an explicit weight instead.
 */
export function getFontStyle(
  variant: TextVariant,
  text: string,
  weight: FontWeight = typography[variant].weight,
): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = typography[variant];
  if (!UNSUPPORTED_SCRIPT.test(text)) {
    const fontFamily = SORA_FAMILIES[weight];
    return { fontFamily, fontWeight: 'normal', fontSize, lineHeight, letterSpacing };
  }
  return {
    fontFamily: 'System',
    fontWeight: `${weight}`,
    fontSize: Math.max(fontSize, MIN_SYSTEM_FONT_METRICS.fontSize),
    lineHeight: Math.max(lineHeight, MIN_SYSTEM_FONT_METRICS.lineHeight),
    letterSpacing: 0,
  };
}
