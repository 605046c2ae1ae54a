import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { darkTheme, lightTheme, radii, useTheme, type Appearance, type Colors } from '../../theme';

const WIDTH = 90;
const HEIGHT = 140;

function MiniatureScreen({ colors }: { colors: Colors }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.background} />
      <Rect x={8} y={13} width={36} height={6} rx={3} fill={colors.textPrimary} />
      <Rect x={8} y={27} width={74} height={36} rx={7} fill={colors.accent} />
      {[68, 92].map((y) => (
        <G key={y}>
          <Rect x={8} y={y} width={74} height={20} rx={6} fill={colors.surface} />
          <Rect x={12} y={y + 4} width={12} height={12} rx={4} fill={colors.hotelTint} />
          <Rect x={29} y={y + 8} width={42} height={4} rx={2} fill={colors.borderStrong} />
        </G>
      ))}
      <Rect x={8} y={119} width={74} height={14} rx={7} fill={colors.surfaceRaised} />
      <Circle cx={23} cy={126} r={2.5} fill={colors.accent} />
      <Circle cx={45} cy={126} r={2.5} fill={colors.borderStrong} />
      <Circle cx={67} cy={126} r={2.5} fill={colors.borderStrong} />
    </Svg>
  );
}

/** A miniature of the app in `appearance`; `system` is half light and half dark. */
export function ThemePreview({ appearance }: { appearance: Appearance }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.border }]}>
      <MiniatureScreen colors={appearance === 'dark' ? darkTheme.colors : lightTheme.colors} />
      {appearance === 'system' && (
        <View style={styles.rightHalf}>
          <View style={styles.fullWidth}>
            <MiniatureScreen colors={darkTheme.colors} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.field,
  },
  rightHalf: { position: 'absolute', inset: 0, left: '50%', overflow: 'hidden' },
  fullWidth: { position: 'absolute', inset: 0, left: '-100%' },
});
