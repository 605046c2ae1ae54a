import { getArrivalAt, getDepartureAt, isOperatingFlight } from '../flights/flightPhase';
import { getScheduledEndAt, isFlightSegment, type FlightSegment } from '../models';
import { countMinutesBetween, MINUTE_MS, MINUTES_PER_DAY, type Timestamp } from '../time';
import { ARRIVAL_TRANSFER_WINDOW_MS } from './eventOrder';
import type { TimelineEvent } from './events';

const TIGHT_LAYOVER_MINUTES = 60;
const AT_RISK_LAYOVER_MINUTES = 30;

export type ConnectionRisk = 'none' | 'tight' | 'atRisk';

/** The wait between a landing and the next flight (`layover`), or taxi or car (`transfer`). */
export interface Connection {
  kind: 'layover' | 'transfer';
  /** From the live estimates; negative if the landing is after `onwardAt`. */
  minutes: number;
  risk: ConnectionRisk;
  city: string;
  onwardAt: Timestamp;
}

function getLayoverRisk(minutes: number): ConnectionRisk {
  if (minutes < AT_RISK_LAYOVER_MINUTES) return 'atRisk';
  return minutes < TIGHT_LAYOVER_MINUTES ? 'tight' : 'none';
}

function countMinutesAfterScheduledArrival(inbound: FlightSegment, onwardAt: Timestamp): number {
  return countMinutesBetween(getScheduledEndAt(inbound), onwardAt);
}

function findLayover(inbound: FlightSegment, onward: FlightSegment): Connection | null {
  const { arrIata, arrCity, depIata } = inbound.flight;
  const leavesFromSameCity = onward.flight.depIata === arrIata || onward.flight.depCity === arrCity;
  const isReturnFlight = onward.flight.arrIata === depIata;
  const isWithinDay = countMinutesAfterScheduledArrival(inbound, onward.startAt) <= MINUTES_PER_DAY;
  if (!leavesFromSameCity || isReturnFlight || !isWithinDay) return null;

  const onwardAt = getDepartureAt(onward);
  const minutes = countMinutesBetween(getArrivalAt(inbound), onwardAt);
  return { kind: 'layover', minutes, risk: getLayoverRisk(minutes), city: arrCity, onwardAt };
}

function findTransfer(inbound: FlightSegment, { kind, at }: TimelineEvent): Connection | null {
  if (kind !== 'taxi' && kind !== 'pickUp') return null;
  const scheduledWaitMs = countMinutesAfterScheduledArrival(inbound, at) * MINUTE_MS;
  if (scheduledWaitMs > ARRIVAL_TRANSFER_WINDOW_MS) return null;

  const minutes = countMinutesBetween(getArrivalAt(inbound), at);
  const risk = minutes < 0 ? 'tight' : 'none';
  return { kind: 'transfer', minutes, risk, city: inbound.flight.arrCity, onwardAt: at };
}

/** Returns the connection that follows `inbound`, given the events after it in timeline order. */
export function findConnection(
  inbound: FlightSegment,
  laterEvents: readonly TimelineEvent[],
): Connection | null {
  const onwardFlight = laterEvents.find(({ segment }) => isOperatingFlight(segment))?.segment;
  const layover =
    onwardFlight && isFlightSegment(onwardFlight) ? findLayover(inbound, onwardFlight) : null;
  const [nextEvent] = laterEvents;
  return layover ?? (nextEvent ? findTransfer(inbound, nextEvent) : null);
}
