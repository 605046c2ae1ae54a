import { useEffect, useEffectEvent, useState, type DOMAttributes } from 'react';

import {
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type Camera,
} from '../../src/domain/map/camera';
import type { MapViewProps } from '../../src/platform/map/mapView';
import type { WorldCamera } from './projection';

const MIN_ZOOM = 1;
const MAX_ZOOM = 19;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const WHEEL_SETTLE_MS = 120;

interface PreviewCamera {
  worldCamera: WorldCamera;
  gestureHandlers: DOMAttributes<HTMLDivElement>;
}

function toWorldCamera({ center, zoom }: Camera): WorldCamera {
  return { ...projectToWorld(center), zoom };
}

/** Follows the `camera` prop, and lets the user drag to pan and scroll to zoom. */
export function usePreviewCamera(props: MapViewProps): PreviewCamera {
  const { camera, isInteractive, onGestureStart, onCameraSettle } = props;
  const [worldCamera, setWorldCamera] = useState(() => toWorldCamera(camera));
  const [dragPoint, setDragPoint] = useState<{ x: number; y: number } | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  const [appliedCamera, setAppliedCamera] = useState(camera);
  if (camera !== appliedCamera) {
    setAppliedCamera(camera);
    setWorldCamera(toWorldCamera(camera));
  }

  const reportSettle = useEffectEvent(() =>
    onCameraSettle?.(unprojectFromWorld(worldCamera), worldCamera.zoom),
  );
  useEffect(() => {
    if (isDragging) return;
    const timer = setTimeout(() => reportSettle(), WHEEL_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [worldCamera, isDragging]);

  function endDrag(): void {
    setDragPoint(null);
    setIsDragging(false);
  }

  const gestureHandlers: DOMAttributes<HTMLDivElement> = {
    onPointerDown: (event) => setDragPoint({ x: event.clientX, y: event.clientY }),
    onPointerMove(event) {
      if (!dragPoint) return;
      if (!isDragging) {
        event.currentTarget.setPointerCapture(event.pointerId);
        setIsDragging(true);
        onGestureStart?.();
      }
      const worldSize = getWorldSize(worldCamera.zoom);
      setDragPoint({ x: event.clientX, y: event.clientY });
      setWorldCamera({
        ...worldCamera,
        x: worldCamera.x - (event.clientX - dragPoint.x) / worldSize,
        y: Math.max(0, Math.min(1, worldCamera.y - (event.clientY - dragPoint.y) / worldSize)),
      });
    },
    onPointerUp: endDrag,
    onPointerCancel: endDrag,
    onWheel(event) {
      const zoom = worldCamera.zoom - event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
      onGestureStart?.();
      setWorldCamera({ ...worldCamera, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom)) });
    },
  };

  return { worldCamera, gestureHandlers: isInteractive ? gestureHandlers : {} };
}
