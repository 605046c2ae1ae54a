import type { FlightObservation, Segment, SegmentDraft } from '../models';
import { getLocalDate } from '../time';

const NO_OBSERVATION: FlightObservation = {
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

type EditedSegment = Pick<SegmentDraft, 'startAt' | 'flight'>;

function getFlightKey({ flight, startAt }: EditedSegment): string {
  return [flight?.carrierCode, flight?.flightNumber, flight?.depIata, getLocalDate(startAt)].join(
    ':',
  );
}

/**
 * Returns the flight of `edited` with the server's status, gate and delay from `stored`.
 * They are reset, as the server will reset them, if the edit names another flight.
 */
export function mergeFlightObservation(
  edited: EditedSegment,
  stored: Segment | undefined,
): Segment['flight'] {
  if (!edited.flight) return null;
  const isSameFlight = stored && getFlightKey(stored) === getFlightKey(edited);
  const observation = (isSameFlight && stored.flight) || NO_OBSERVATION;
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
