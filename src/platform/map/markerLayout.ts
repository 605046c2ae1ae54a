import type { Size } from '../../domain/map/camera';

/** The sizes of the images in assets/markers, in points. A badge is as large as its pin. */
export const MARKER_SIZES = {
  pin: { width: 52, height: 50 },
  selectedPin: { width: 70, height: 67 },
  dot: { width: 44, height: 44 },
} as const satisfies Record<string, Size>;

/** The point of an image that lies on the marker's position, as a fraction of the image's size. */
export const MARKER_ANCHORS = {
  pin: { x: 0.5, y: 1 },
  dot: { x: 0.5, y: 0.5 },
} as const;
