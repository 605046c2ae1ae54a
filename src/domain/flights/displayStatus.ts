import type { FlightSegment, FlightStatus } from '../models';
import { getFlightPhase, getStatusFreshness } from './flightPhase';

export type DisplayStatus =
  'scheduled' | 'onTime' | 'delayed' | 'boarding' | 'inAir' | 'landed' | 'cancelled';

const DISPLAY_STATUSES: Record<FlightStatus, DisplayStatus> = {
  scheduled: 'onTime',
  delayed: 'delayed',
  boarding: 'boarding',
  departed: 'inAir',
  landed: 'landed',
  cancelled: 'cancelled',
};

/**
 * Returns the status to show. A flight that was never observed is `scheduled`, not `onTime`.
 * Returns null if the flight phase at `now` is later than the last reported status.
 */
export function getDisplayStatus(segment: FlightSegment, now: number): DisplayStatus | null {
  const status =
    getStatusFreshness(segment, now) === 'neverObserved'
      ? 'scheduled'
      : DISPLAY_STATUSES[segment.flight.status];
  const phase = getFlightPhase(segment, now);
  const hasDeparted = phase === 'inAir' || phase === 'landed';
  return hasDeparted && status !== phase ? null : status;
}
