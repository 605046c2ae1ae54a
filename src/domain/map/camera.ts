import { calculateBounds, wrapLongitude, type Coordinates } from './geometry';

export interface Camera {
  /** The position at the centre of the map's padded area. */
  center: Coordinates;
  /** Web Mercator zoom: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A Web Mercator position: (0, 0) is the north-west corner of the world, (1, 1) the south-east. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** What a map should show: all of `points`, at a zoom of at most `maxZoom`. */
export interface Viewport {
  points: readonly Coordinates[];
  maxZoom?: number;
}

export const ZOOM = {
  world: 0,
  region: 7,
  city: 12,
  airport: 13,
  district: 14.5,
  street: 15.5,
  building: 17,
} as const;

export const NO_PADDING: Padding = { top: 0, right: 0, bottom: 0, left: 0 };

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A pin is drawn above its position, so the fitted points need the most room at the top. */
const MARKER_MARGIN: Padding = { top: 68, right: 36, bottom: 28, left: 36 };

/** Keeps the zoom useful when controls cover nearly all of a small map. */
const MIN_FIT_SIZE = 48;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectToWorld({ lat, lng }: Coordinates): WorldPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const mercatorY = Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE));
  return { x: (lng + 180) / 360, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(x * 360 - 180),
  };
}

/**
 * Returns the camera that shows `viewport` inside `padding` on a map of `size`.
 * A single point is centred exactly, which a fixed pin over the map relies on.
 */
export function fitCamera(viewport: Viewport, size: Size, padding: Padding): Camera {
  const maxZoom = viewport.maxZoom ?? ZOOM.street;
  const { north, south, west, east } = calculateBounds(viewport.points);
  if (north === south && west === east) {
    return { center: { lat: north, lng: west }, zoom: maxZoom };
  }

  const northWest = projectToWorld({ lat: north, lng: west });
  const southEast = projectToWorld({ lat: south, lng: east });
  const width =
    size.width - padding.left - padding.right - MARKER_MARGIN.left - MARKER_MARGIN.right;
  const height =
    size.height - padding.top - padding.bottom - MARKER_MARGIN.top - MARKER_MARGIN.bottom;
  const fittedWorldSize = Math.min(
    Math.max(width, MIN_FIT_SIZE) / (southEast.x - northWest.x),
    Math.max(height, MIN_FIT_SIZE) / (southEast.y - northWest.y),
  );
  const zoom = Math.max(ZOOM.world, Math.min(maxZoom, Math.log2(fittedWorldSize / TILE_SIZE)));

  const marginOffset = (MARKER_MARGIN.top - MARKER_MARGIN.bottom) / 2 / getWorldSize(zoom);
  const center = unprojectFromWorld({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2 - marginOffset,
  });
  return { center, zoom };
}
