import { getFlightPhase, isOperatingFlight } from '../flights/flightPhase';
import { isFlightSegment, type FlightSegment } from '../models';
import { countMinutesBetween, MINUTE_MS, MINUTES_PER_DAY } from '../time';
import type { TimelineEvent } from './events';

/** How long a check-in, pick-up or ride remains the next event after its time. */
const GRACE_PERIOD_MS = 15 * MINUTE_MS;
/** A flight to the same airport that departs this close to a cancelled one replaces it. */
const REPLACEMENT_WINDOW_MINUTES = 2 * MINUTES_PER_DAY;

function hasReplacementFlight(cancelled: FlightSegment, events: readonly TimelineEvent[]): boolean {
  return events.some(
    ({ segment }) =>
      isOperatingFlight(segment) &&
      segment.flight.arrIata === cancelled.flight.arrIata &&
      Math.abs(countMinutesBetween(cancelled.startAt, segment.startAt)) <=
        REPLACEMENT_WINDOW_MINUTES,
  );
}

/**
 * Returns the index of the event that is under way or next, or -1. A cancelled flight remains
 * next until its departure time passes or the traveller adds a replacement.
 */
export function findNextEventIndex(events: readonly TimelineEvent[], now: number): number {
  return events.findIndex(({ segment, expectedMs }) => {
    if (!isFlightSegment(segment)) return now <= expectedMs + GRACE_PERIOD_MS;
    const phase = getFlightPhase(segment, now);
    if (phase === 'cancelled') return now <= expectedMs && !hasReplacementFlight(segment, events);
    return phase !== 'landed';
  });
}
