import type { Coordinates } from './geometry';

export const PIN_ICONS = ['flight', 'hotel', 'car', 'taxi', 'suggestion'] as const;
export const COUNT_ICONS = ['2', '3', '4', '5', '6', '7', '8', '9', 'many'] as const;
export const DOT_ICONS = ['user', 'origin'] as const;

/** Pins and counts point at their position from above; dots are centred on it. */
export type PinIcon = (typeof PIN_ICONS)[number];
export type CountIcon = (typeof COUNT_ICONS)[number];
export type DotIcon = (typeof DOT_ICONS)[number];
export type MarkerIcon = PinIcon | CountIcon | DotIcon;

export interface MapMarker {
  id: string;
  position: Coordinates;
  icon: MarkerIcon;
  /** Read by screen readers. */
  label: string;
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
  /** "estimate" and "cancelled" are dashed. */
  kind: 'route' | 'estimate' | 'flight' | 'cancelled';
}

export function isDotIcon(icon: MarkerIcon): icon is DotIcon {
  return icon === 'user' || icon === 'origin';
}

/** `count` must be at least 2. */
export function getCountIcon(count: number): CountIcon {
  return COUNT_ICONS[count - 2] ?? 'many';
}
