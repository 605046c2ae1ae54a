import type { ReactNode } from 'react';

import type { DisplayStatus } from '../../domain/flights/displayStatus';
import type { FlightSegment } from '../../domain/models';
import { useFlightStatusLabel } from '../../hooks/useFlightStatusLabel';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

export const FLIGHT_STATUS_TONES: Record<DisplayStatus, Tone> = {
  scheduled: 'neutral',
  onTime: 'success',
  delayed: 'warning',
  boarding: 'accent',
  inAir: 'hotel',
  landed: 'neutral',
  cancelled: 'cancelled',
};

export function FlightStatusBadge({ segment }: { segment: FlightSegment }): ReactNode {
  const statusLabel = useFlightStatusLabel(segment);
  if (!statusLabel) return null;
  const { status, label, isStale } = statusLabel;
  const tone = isStale && status === 'onTime' ? 'neutral' : FLIGHT_STATUS_TONES[status];
  return <Badge label={label} tone={tone} icon={isStale ? 'time-outline' : undefined} />;
}
