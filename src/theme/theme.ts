import type { ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';
import { typography } from './typography';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = {
  small: 8,
  field: 12,
  button: 14,
  card: 18,
  featuredCard: 22,
  sheet: 24,
  tabBar: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 58,
  iconTile: 40,
  header: 60,
  tabBar: 66,
};

export const durations = { short: 150, medium: 250 };

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
  /** Shadows in the light theme. In the dark theme `floating` is a hairline border. */
  elevation: { card: ViewStyle; floating: ViewStyle };
}

const metrics = { spacing, radii, sizes, typography };

export const lightTheme: Theme = {
  ...metrics,
  scheme: 'light',
  colors: lightColors,
  elevation: {
    card: { boxShadow: '0px 2px 8px rgba(42, 35, 24, 0.06)' },
    floating: { boxShadow: '0px 4px 16px rgba(42, 35, 24, 0.16)' },
  },
};

export const darkTheme: Theme = {
  ...metrics,
  scheme: 'dark',
  colors: darkColors,
  elevation: {
    card: {},
    floating: { borderWidth: 1, borderColor: 'rgba(240, 232, 220, 0.14)' },
  },
};
