import type { Coordinates } from './geometry';

/** Pins point at their position from above. */
export const PIN_ICONS = ['flight', 'hotel', 'car', 'taxi', 'suggestion'] as const;
/** Dots are centred on their position. */
export const DOT_ICONS = ['user', 'origin'] as const;
export const COUNT_BADGES = ['2', '3', '4', '5', '6', '7', '8', '9', 'many'] as const;

export type PinIcon = (typeof PIN_ICONS)[number];
export type DotIcon = (typeof DOT_ICONS)[number];
export type CountBadge = (typeof COUNT_BADGES)[number];
export type MarkerIcon = PinIcon | DotIcon;

export interface MapMarker {
  id: string;
  position: Coordinates;
  icon: MarkerIcon;
  /** Read by screen readers. */
  label: string;
  /** The number of items at this position. A pin shows it from 2 up. */
  count?: number;
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
  kind: 'route' | 'estimate' | 'flight' | 'cancelled';
}

export function isDotIcon(icon: MarkerIcon): icon is DotIcon {
  return icon === 'user' || icon === 'origin';
}

export function getCountBadge({ count = 1 }: MapMarker): CountBadge | null {
  return count < 2 ? null : (COUNT_BADGES[count - 2] ?? 'many');
}
