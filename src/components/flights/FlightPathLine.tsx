import type { ReactNode } from 'react';

import { getFlightProgress, isCancelledFlight } from '../../domain/flights/flightPhase';
import type { FlightSegment } from '../../domain/models';
import { useClockSelector } from '../../hooks/useNow';
import { FlightPath } from './FlightPath';

interface FlightPathLineProps {
  segment: FlightSegment;
  caption?: string;
}

/** The path of a saved flight. In the air, the aeroplane marks its progress. */
export function FlightPathLine({ segment, caption }: FlightPathLineProps): ReactNode {
  const progress = useClockSelector((now) => getFlightProgress(segment, now));
  const isCancelled = isCancelledFlight(segment);
  return <FlightPath progress={progress} isCancelled={isCancelled} caption={caption} />;
}
