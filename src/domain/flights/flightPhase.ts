import {
  getScheduledEndAt,
  isFlightSegment,
  type FlightSegment,
  type FlightStatus,
  type Segment,
} from '../models';
import { HOUR_MS, MINUTE_MS, toEpochMs, type Timestamp } from '../time';

export type FlightPhase =
  'scheduled' | 'checkInOpen' | 'boarding' | 'inAir' | 'landed' | 'cancelled';

export type StatusFreshness = 'neverObserved' | 'fresh' | 'stale';

export const CHECK_IN_WINDOW_MS = 24 * HOUR_MS;
export const MIN_REPORTED_DELAY_MINUTES = 15;

// These mirror the server's polling schedule.
export const TRACKING_WINDOW_MS = 48 * HOUR_MS;
const FAST_POLL_WINDOW_MS = 3 * HOUR_MS;
const POLL_INTERVAL_MS = 15 * MINUTE_MS;
const FAST_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const STALE_POLL_COUNT = 3;

/** Returns true for a flight segment that has not been cancelled. */
export function isOperatingFlight(segment: Segment): segment is FlightSegment {
  return isFlightSegment(segment) && !isCancelledFlight(segment);
}

export function isCancelledFlight(segment: Segment): boolean {
  return segment.flight?.status === 'cancelled';
}

/** Returns true for a status that no later poll changes. */
export function isFinalStatus(status: FlightStatus): status is 'landed' | 'cancelled' {
  return status === 'landed' || status === 'cancelled';
}

/** Returns the live estimate of the departure, or the scheduled time. */
export function getDepartureAt({ flight, startAt }: FlightSegment): Timestamp {
  return flight.estimatedDepartureAt ?? startAt;
}

/** Returns the live estimate of the arrival, or the scheduled time. */
export function getArrivalAt(segment: FlightSegment): Timestamp {
  return segment.flight.estimatedArrivalAt ?? getScheduledEndAt(segment);
}

/** A status is stale after three missed polls, unless it is final. */
export function getStatusFreshness(segment: FlightSegment, now: number): StatusFreshness {
  const { status, statusUpdatedAt } = segment.flight;
  if (statusUpdatedAt === null) return 'neverObserved';
  if (isFinalStatus(status)) return 'fresh';

  const departureMs = toEpochMs(getDepartureAt(segment));
  const lastPollMs = Math.max(toEpochMs(statusUpdatedAt), departureMs - TRACKING_WINDOW_MS);
  const isPolledFast = status !== 'departed' && departureMs - lastPollMs <= FAST_POLL_WINDOW_MS;
  const intervalMs = isPolledFast ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  return now - lastPollMs > STALE_POLL_COUNT * intervalMs ? 'stale' : 'fresh';
}

/** Follows the reported status while it is fresh, and the expected times otherwise. */
export function getFlightPhase(segment: FlightSegment, now: number): FlightPhase {
  const { status } = segment.flight;
  if (isFinalStatus(status)) return status;

  if (getStatusFreshness(segment, now) !== 'fresh') {
    if (now >= toEpochMs(getArrivalAt(segment))) return 'landed';
    if (now >= toEpochMs(getDepartureAt(segment))) return 'inAir';
  }
  if (status === 'departed') return 'inAir';
  if (status === 'boarding') return 'boarding';
  return toEpochMs(segment.startAt) - now <= CHECK_IN_WINDOW_MS ? 'checkInOpen' : 'scheduled';
}

/** Returns the elapsed fraction of a flight in the air, from 0 to 1; null in any other phase. */
export function getFlightProgress(segment: FlightSegment, now: number): number | null {
  if (getFlightPhase(segment, now) !== 'inAir') return null;
  const departureMs = toEpochMs(getDepartureAt(segment));
  const durationMs = Math.max(toEpochMs(getArrivalAt(segment)) - departureMs, MINUTE_MS);
  return Math.min(Math.max((now - departureMs) / durationMs, 0), 1);
}
