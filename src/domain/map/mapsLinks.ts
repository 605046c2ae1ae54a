import type { Coordinates } from './geometry';

export type MapsApp = 'apple' | 'google';
export type TravelMode = 'driving' | 'transit' | 'walking';

/** A position, or an address for the maps app to look up. */
export type MapsTarget = Coordinates | string;

export interface MapsDirections {
  /** Without an origin, the maps app navigates from the device's position. */
  origin: Coordinates | null;
  destination: MapsTarget;
  mode: TravelMode;
}

const APPLE_MODE_FLAGS: Record<TravelMode, string> = { driving: 'd', transit: 'r', walking: 'w' };

function encodeTarget(target: MapsTarget): string {
  return encodeURIComponent(typeof target === 'string' ? target : `${target.lat},${target.lng}`);
}

export function createLocationUrl(app: MapsApp, target: MapsTarget, name: string): string {
  if (app === 'google') {
    return `https://www.google.com/maps/search/?api=1&query=${encodeTarget(target)}`;
  }
  return typeof target === 'string'
    ? `https://maps.apple.com/?q=${encodeTarget(target)}`
    : `https://maps.apple.com/?ll=${encodeTarget(target)}&q=${encodeTarget(name)}`;
}

export function createDirectionsUrl(app: MapsApp, directions: MapsDirections): string {
  const { origin, destination, mode } = directions;
  if (app === 'google') {
    const originParameter = origin ? `&origin=${encodeTarget(origin)}` : '';
    return `https://www.google.com/maps/dir/?api=1&destination=${encodeTarget(destination)}&travelmode=${mode}${originParameter}`;
  }
  const originParameter = origin ? `&saddr=${encodeTarget(origin)}` : '';
  return `https://maps.apple.com/?daddr=${encodeTarget(destination)}&dirflg=${APPLE_MODE_FLAGS[mode]}${originParameter}`;
}
