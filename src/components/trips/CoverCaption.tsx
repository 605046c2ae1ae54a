import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../theme';

const FADE_HEIGHT = 72;

/** The foot of a TripCover. Its scrim grows with the white text, which stays legible on any cover. */
export function CoverCaption({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <LinearGradient colors={[colors.imageScrimClear, colors.imageBadge]} style={styles.fade} />
      <LinearGradient colors={[colors.imageBadge, colors.imageScrim]} style={styles.caption}>
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fade: { position: 'absolute', top: -FADE_HEIGHT, left: 0, right: 0, height: FADE_HEIGHT },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md + spacing.xxs },
}));
