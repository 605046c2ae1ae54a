import type { ReactNode } from 'react';

import type { SegmentType } from '../../domain/models';
import { IconTile, type IconName } from '../ui';

export const SEGMENT_ICONS = {
  flight: 'airplane',
  hotel: 'bed',
  car: 'key',
  taxi: 'car',
} as const satisfies Record<SegmentType, IconName>;

interface SegmentTypeIconProps {
  type: SegmentType;
  size?: number;
}

export function SegmentTypeIcon({ type, size }: SegmentTypeIconProps): ReactNode {
  return <IconTile icon={SEGMENT_ICONS[type]} tone={type} size={size} />;
}
