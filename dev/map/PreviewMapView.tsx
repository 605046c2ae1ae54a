import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui';
import type { Size } from '../../src/domain/map/camera';
import type { MapLine } from '../../src/domain/map/overlays';
import { getLineStyle, LINE_OUTLINE_WIDTH } from '../../src/platform/map/lineStyles';
import type { MapViewProps } from '../../src/platform/map/mapView';
import { useTheme } from '../../src/theme';
import { previewSettings } from '../previewSettings';
import { CountryLayer } from './CountryLayer';
import { getMapPalette } from './mapPalette';
import { PreviewMarker } from './PreviewMarker';
import { createProjection, projectLine, projectPoint, type Projection } from './projection';
import { StreetLayer } from './StreetLayer';
import { usePreviewCamera } from './usePreviewCamera';

const MIN_STREET_ZOOM = 8.5;
const MARKER_OVERSCAN = 70;

/** The browser's stand-in for Google Maps: real country outlines, invented streets. */
export function PreviewMapView(props: MapViewProps): ReactNode {
  const { padding, markers, selectedMarkerId, lines, isSatellite, onLoad, onMarkerPress } = props;
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const { worldCamera, gestureHandlers } = usePreviewCamera(props);

  const hasLayout = size.width > 0;
  useEffect(() => {
    if (hasLayout && previewSettings.mapState !== 'timeout') onLoad();
  }, [hasLayout, onLoad]);

  const projection = createProjection(worldCamera, size, padding);
  const palette = getMapPalette(colors, isSatellite);
  const projectedMarkers = markers.map((marker) => ({
    marker,
    ...projectPoint(projection, marker.position),
  }));
  const visibleMarkers = projectedMarkers.filter(
    ({ x, y }) => Math.min(x, y, size.width - x, size.height - y) > -MARKER_OVERSCAN,
  );
  const landPoints = [
    ...projectedMarkers,
    ...lines.flatMap((line) => (line.kind === 'route' ? projectLine(projection, line.points) : [])),
  ];

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <div
        data-testid="preview-map"
        {...gestureHandlers}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          touchAction: 'none',
          userSelect: 'none',
        }}
      >
        <svg width="100%" height="100%" aria-hidden>
          {projection.zoom < MIN_STREET_ZOOM ? (
            <CountryLayer projection={projection} palette={palette} />
          ) : (
            <StreetLayer projection={projection} palette={palette} landPoints={landPoints} />
          )}
          {lines.map((line) => (
            <PreviewLine key={line.id} line={line} projection={projection} />
          ))}
        </svg>
        {visibleMarkers.map(({ marker, x, y }) => (
          <PreviewMarker
            key={marker.id}
            marker={marker}
            isSelected={marker.id === selectedMarkerId}
            x={x}
            y={y}
            onPress={onMarkerPress}
          />
        ))}
      </div>
      {/* Google's logo takes this corner on a phone. */}
      <View
        style={[
          styles.attribution,
          { left: padding.left + 8, bottom: padding.bottom + 4, backgroundColor: colors.mapLand },
        ]}
      >
        <Text variant="overline" color="textSecondary" style={styles.attributionText}>
          Preview map
        </Text>
      </View>
    </View>
  );
}

function PreviewLine({ line, projection }: { line: MapLine; projection: Projection }): ReactNode {
  const { colors } = useTheme();
  const { color, width, isDashed, outlineColor } = getLineStyle(line.kind, colors);
  const points = projectLine(projection, line.points)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  return (
    <g data-testid={`${line.kind}-line`} fill="none" strokeLinecap="round" strokeLinejoin="round">
      {outlineColor && (
        <polyline
          points={points}
          stroke={outlineColor}
          strokeWidth={width + 2 * LINE_OUTLINE_WIDTH}
        />
      )}
      <polyline
        points={points}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={isDashed ? `${width} ${width * 2.2}` : undefined}
      />
    </g>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    paddingHorizontal: 4,
    borderRadius: 4,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 9, textTransform: 'none', letterSpacing: 0 },
});
