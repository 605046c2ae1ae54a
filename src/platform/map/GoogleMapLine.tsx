import { memo, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '../../domain/map/overlays';
import { useTheme } from '../../theme';
import { getDashPattern, toLatLng } from './googleMapProps';
import { getLineStyle, LINE_OUTLINE_WIDTH } from './lineStyles';

export const GoogleMapLine = memo(function GoogleMapLine({ line }: { line: MapLine }): ReactNode {
  const { colors } = useTheme();
  const { color, width, isDashed, outlineColor } = getLineStyle(line.kind, colors);
  const coordinates = line.points.map(toLatLng);
  return (
    <>
      {outlineColor && (
        <Polyline
          coordinates={coordinates}
          strokeColor={outlineColor}
          strokeWidth={width + 2 * LINE_OUTLINE_WIDTH}
        />
      )}
      <Polyline
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        lineDashPattern={isDashed ? getDashPattern(line.points) : undefined}
        zIndex={1}
      />
    </>
  );
});
