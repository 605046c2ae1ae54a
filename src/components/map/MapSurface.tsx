import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import {
  fitCamera,
  NO_PADDING,
  type Camera,
  type Padding,
  type Size,
  type Viewport,
} from '../../domain/map/camera';
import type { MapLine, MapMarker } from '../../domain/map/overlays';
import { useMapStatus, type MapFailure } from '../../hooks/useMapStatus';
import type { MapViewProps } from '../../platform/map/mapView';
import { usePlatform } from '../../platform/PlatformContext';
import { createStyles } from '../../theme';
import { SkeletonGroup } from '../ui';

interface MapSurfaceProps extends Partial<Omit<MapViewProps, 'camera' | 'onLoad'>> {
  /** Each new object moves the camera, so memoize it. Null if there is no position to show. */
  viewport: Viewport | null;
  renderFallback: (failure: MapFailure) => ReactNode;
  /** Controls that are drawn over the map, and not over the fallback. */
  children?: ReactNode;
}

const NO_MARKERS: MapMarker[] = [];
const NO_LINES: MapLine[] = [];

/** Keeps the camera's identity unless `viewport` is new, or a resize changes an unmoved map's fit. */
function useFittedCamera(
  viewport: Viewport | null,
  size: Size,
  padding: Padding,
): { camera: Camera | null; markMoved: () => void } {
  const fitted = useMemo(
    () => viewport && fitCamera(viewport, size, padding),
    [viewport, size, padding],
  );
  const [applied, setApplied] = useState({ viewport, camera: fitted, isMoved: false });
  const isCurrent =
    viewport === applied.viewport && (applied.isMoved || fitted?.zoom === applied.camera?.zoom);
  if (!isCurrent) setApplied({ viewport, camera: fitted, isMoved: false });
  return {
    camera: isCurrent ? applied.camera : fitted,
    markMoved: () => setApplied((state) => (state.isMoved ? state : { ...state, isMoved: true })),
  };
}

/** The platform's map with its loading and failure states. It fills its parent. */
export function MapSurface({
  viewport,
  renderFallback,
  children,
  padding = NO_PADDING,
  markers = NO_MARKERS,
  lines = NO_LINES,
  isInteractive = false,
  isSatellite = false,
  onGestureStart,
  ...mapProps
}: MapSurfaceProps): ReactNode {
  const styles = useStyles();
  const { MapView } = usePlatform();
  const { status, markLoaded } = useMapStatus(viewport !== null);
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const { camera, markMoved } = useFittedCamera(viewport, size, padding);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another reports a size of zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  function startGesture(): void {
    markMoved();
    onGestureStart?.();
  }

  const hasFailed = status !== 'loading' && status !== 'ready';
  // After a timeout the map stays mounted under the fallback, and replaces it if it loads late.
  const isMounted = !hasFailed || status === 'timeout';

  return (
    <View style={styles.surface} onLayout={updateSize}>
      {isMounted && camera && (
        <View
          aria-hidden={status !== 'ready'}
          style={[styles.map, !(isInteractive && status === 'ready') && styles.inert]}
        >
          <MapView
            {...mapProps}
            camera={camera}
            padding={padding}
            markers={markers}
            lines={lines}
            isInteractive={isInteractive}
            isSatellite={isSatellite}
            onLoad={markLoaded}
            onGestureStart={startGesture}
          />
        </View>
      )}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <SkeletonGroup style={styles.fill}>
            <View style={styles.skeleton} />
          </SkeletonGroup>
        </View>
      )}
      {hasFailed ? (
        <View style={[styles.fill, styles.cover]}>{renderFallback(status)}</View>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: { flexGrow: 1, flexShrink: 1, backgroundColor: colors.mapLand },
  map: { position: 'absolute', inset: 0 },
  inert: { pointerEvents: 'none' },
  fill: { flexGrow: 1, flexShrink: 1 },
  cover: { backgroundColor: colors.mapLand },
  skeleton: { flex: 1, backgroundColor: colors.border },
}));
