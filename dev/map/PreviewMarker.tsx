import { memo, type ReactNode } from 'react';

import { getCountBadge, isDotIcon, type MapMarker } from '../../src/domain/map/overlays';
import { MARKER_ANCHORS } from '../../src/platform/map/markerLayout';
import { drawBadge, drawDot, drawPin } from './markerArtwork';

interface PreviewMarkerProps {
  marker: MapMarker;
  isSelected: boolean;
  x: number;
  y: number;
  onPress: ((markerId: string) => void) | undefined;
}

function drawLayers(marker: MapMarker, isSelected: boolean): string[] {
  if (isDotIcon(marker.icon)) return [drawDot(marker.icon)];
  const badge = getCountBadge(marker);
  return [drawPin(marker.icon, isSelected), ...(badge ? [drawBadge(badge, isSelected)] : [])];
}

export const PreviewMarker = memo(function PreviewMarker({
  marker,
  isSelected,
  x,
  y,
  onPress,
}: PreviewMarkerProps): ReactNode {
  const isDot = isDotIcon(marker.icon);
  const anchor = isDot ? MARKER_ANCHORS.dot : MARKER_ANCHORS.pin;
  const isPressable = onPress !== undefined && !isDot;
  return (
    <div
      role={isPressable ? 'button' : 'img'}
      aria-label={marker.label}
      aria-pressed={isPressable ? isSelected : undefined}
      data-position={`${marker.position.lat},${marker.position.lng}`}
      onClick={() => onPress?.(marker.id)}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        display: 'grid',
        zIndex: isDot ? 0 : isSelected ? 2 : 1,
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
        pointerEvents: isPressable ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      {drawLayers(marker, isSelected).map((svg, index) => (
        <div
          key={index}
          aria-hidden
          style={{ gridArea: '1 / 1', display: 'flex' }}
          dangerouslySetInnerHTML={{ __html: svg }}
        />
      ))}
    </div>
  );
});
