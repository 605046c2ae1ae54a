import { geoDistance, geoInterpolate } from 'd3-geo';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** `east` exceeds 180 when the bounds cross the antimeridian, so `east - west` is the span. */
export interface Bounds {
  north: number;
  south: number;
  west: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_009;
const ARC_STEP_COUNT = 64;
export const SAME_POSITION_METERS = 150;
const LOCAL_AREA_METERS = 100_000;

/** Returns null unless both values are present. Zero is a valid latitude and longitude. */
export function toCoordinates(
  lat: number | null | undefined,
  lng: number | null | undefined,
): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  return geoDistance([from.lng, from.lat], [to.lng, to.lat]) * EARTH_RADIUS_METERS;
}

/** Whether two points are close enough to share a marker and to need no route. */
export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return calculateDistanceMeters(first, second) <= SAME_POSITION_METERS;
}

/** Whether two points are in one metropolitan area, its airports included. */
export function isInLocalArea(first: Coordinates, second: Coordinates): boolean {
  return calculateDistanceMeters(first, second) <= LOCAL_AREA_METERS;
}

/** Maps any longitude into [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

export function createGreatCircleArc(from: Coordinates, to: Coordinates): Coordinates[] {
  const interpolate = geoInterpolate([from.lng, from.lat], [to.lng, to.lat]);
  return Array.from({ length: ARC_STEP_COUNT + 1 }, (_, index) => {
    const [lng, lat] = interpolate(index / ARC_STEP_COUNT);
    return { lat, lng };
  });
}

/** Returns the narrowest bounds of `points`, which must not be empty. */
export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng).sort((first, second) => first - second);

  // The narrowest span leaves out the widest gap between neighbouring longitudes.
  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);
  longitudes.forEach((lng, index) => {
    const nextLng = longitudes[index + 1];
    if (nextLng !== undefined && lng + 360 - nextLng < east - west) {
      west = nextLng;
      east = lng + 360;
    }
  });

  return { north: Math.max(...latitudes), south: Math.min(...latitudes), west, east };
}

/** "38.71302, -9.13011": about a metre's precision, in the form that maps apps accept. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
