import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Viewport } from '../../domain/map/camera';
import type { MapLine, MapMarker } from '../../domain/map/overlays';
import { createStyles } from '../../theme';
import { MapFailureNotice } from './MapFailureNotice';
import { MapSurface } from './MapSurface';

interface InlineMapProps {
  viewport: Viewport;
  markers: readonly MapMarker[];
  lines?: readonly MapLine[];
  style?: StyleProp<ViewStyle>;
}

/** A small, static map inside a form. */
export function InlineMap({ style, ...mapProps }: InlineMapProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <MapSurface
        {...mapProps}
        renderFallback={(failure) => <MapFailureNotice failure={failure} />}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
