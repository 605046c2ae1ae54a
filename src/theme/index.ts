export { TONES, type Colors, type ColorToken, type Tone } from './colors';
export { createStyles } from './createStyles';
export { darkTheme, durations, lightTheme, radii, sizes, spacing, type Theme } from './theme';
export { ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export { getFontStyle, MAX_FONT_SCALE, type FontWeight, type TextVariant } from './typography';
