import type { MapLine } from '../../domain/map/overlays';
import type { Colors } from '../../theme';

export interface LineStyle {
  color: string;
  width: number;
  isDashed: boolean;
  /** The colour of a wider line underneath, which sets a route off from the roads. */
  outlineColor: string | null;
}

export const LINE_OUTLINE_WIDTH = 2;

export function getLineStyle(kind: MapLine['kind'], colors: Colors): LineStyle {
  switch (kind) {
    case 'route':
      return { color: colors.accent, width: 6, isDashed: false, outlineColor: colors.surface };
    case 'estimate':
      return { color: colors.accent, width: 4, isDashed: true, outlineColor: null };
    case 'flight':
      return { color: colors.accent, width: 3, isDashed: false, outlineColor: null };
    case 'cancelled':
      return { color: colors.textSecondary, width: 3, isDashed: true, outlineColor: null };
  }
}
