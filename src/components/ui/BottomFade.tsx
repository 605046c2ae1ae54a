import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';

interface BottomFadeProps {
  /** The height over which the content fades out. */
  fadeHeight: number;
  /** The height below that, in which the content is hidden. */
  solidHeight: number;
}

/** Fades scrolling content into the background along the bottom of its parent. */
export function BottomFade({ fadeHeight, solidHeight }: BottomFadeProps): ReactNode {
  const { colors } = useTheme();
  const height = fadeHeight + solidHeight;
  return (
    <LinearGradient
      colors={[colors.backgroundClear, colors.background]}
      locations={[0, fadeHeight / height]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
