import { getFlightKey, isSameFlight } from '../flights/flightKey';
import {
  getScheduledEndAt,
  type FlightObservation,
  type Segment,
  type SegmentDraft,
} from '../models';
import { MINUTE_MS, toEpochMs, toZonedTimestamp, type Timestamp } from '../time';

export const NO_OBSERVATION: FlightObservation = {
  status: 'scheduled',
  delayMinutes: 0,
  terminal: null,
  gate: null,
  previousTerminal: null,
  previousGate: null,
  estimatedDepartureAt: null,
  estimatedArrivalAt: null,
  statusUpdatedAt: null,
};

type EditedSegment = Pick<
  SegmentDraft,
  'startAt' | 'startTimeZone' | 'endAt' | 'endTimeZone' | 'flight'
>;

function addDelay(scheduledAt: Timestamp, timeZone: string, delayMinutes: number) {
  return toZonedTimestamp(toEpochMs(scheduledAt) + delayMinutes * MINUTE_MS, timeZone);
}

function hasSameTimes(first: EditedSegment, second: EditedSegment): boolean {
  return (
    toEpochMs(first.startAt) === toEpochMs(second.startAt) &&
    toEpochMs(getScheduledEndAt(first)) === toEpochMs(getScheduledEndAt(second))
  );
}

/** Mirrors the server: another flight has no observation, and new times move the estimates. */
function resolveObservation(edited: EditedSegment, stored: Segment | undefined): FlightObservation {
  if (!stored?.flight || !isSameFlight(getFlightKey(edited), getFlightKey(stored))) {
    return NO_OBSERVATION;
  }
  const { delayMinutes, estimatedDepartureAt } = stored.flight;
  if (estimatedDepartureAt === null || hasSameTimes(edited, stored)) return stored.flight;
  const { startAt, startTimeZone, endAt, endTimeZone } = edited;
  return {
    ...stored.flight,
    estimatedDepartureAt: addDelay(startAt, startTimeZone, delayMinutes),
    estimatedArrivalAt: endAt && addDelay(endAt, endTimeZone ?? startTimeZone, delayMinutes),
  };
}

/** Returns the flight of `edited` with the server's status, gate and delay from `stored`. */
export function mergeFlightObservation(
  edited: EditedSegment,
  stored: Segment | undefined,
): Segment['flight'] {
  if (!edited.flight) return null;
  const observation = resolveObservation(edited, stored);
  return {
    ...edited.flight,
    status: observation.status,
    delayMinutes: observation.delayMinutes,
    terminal: observation.terminal,
    gate: observation.gate,
    previousTerminal: observation.previousTerminal,
    previousGate: observation.previousGate,
    estimatedDepartureAt: observation.estimatedDepartureAt,
    estimatedArrivalAt: observation.estimatedArrivalAt,
    statusUpdatedAt: observation.statusUpdatedAt,
  };
}
