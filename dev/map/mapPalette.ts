import type { Colors } from '../../src/theme';

export type MapPalette = Record<'land' | 'block' | 'park' | 'road' | 'water' | 'border', string>;

/** Stands for aerial imagery. */
const SATELLITE_PALETTE: MapPalette = {
  land: '#6B6A55',
  block: '#7C7260',
  park: '#3F5B37',
  road: '#9C988A',
  water: '#1F3F52',
  border: '#C9C4B2',
};

export function getMapPalette(colors: Colors, isSatellite: boolean): MapPalette {
  if (isSatellite) return SATELLITE_PALETTE;
  return {
    land: colors.mapLand,
    block: colors.mapBlock,
    park: colors.mapPark,
    road: colors.mapRoad,
    water: colors.mapWater,
    border: colors.mapBorder,
  };
}
