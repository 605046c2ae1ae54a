import type { ComponentType } from 'react';

import type { Camera, Padding } from '../../domain/map/camera';
import type { MapLine, MapMarker } from '../../domain/map/overlays';

export interface MapViewProps {
  /** The map moves to each new object; in between, the user may move it freely. */
  camera: Camera;
  /** The edges that controls cover. The camera's centre and the map's logo stay inside them. */
  padding: Padding;
  /** A marker is redrawn only when its object or its selection changes. */
  markers: readonly MapMarker[];
  selectedMarkerId?: string | undefined;
  lines: readonly MapLine[];
  isInteractive: boolean;
  isSatellite: boolean;
  /** Called once tiles are on screen, possibly more than once. A map has no failure event. */
  onLoad: () => void;
  onMarkerPress?: ((markerId: string) => void) | undefined;
  /** Called when the user starts to pan or zoom. */
  onGestureStart?: (() => void) | undefined;
  /** Called when the camera stops, after a gesture or after a change of `camera`. */
  onCameraSettle?: ((center: Camera['center'], zoom: number) => void) | undefined;
}

/** A map that fills its parent. Screens use it through `components/map/MapSurface`. */
export type MapViewComponent = ComponentType<MapViewProps>;
