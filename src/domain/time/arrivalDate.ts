import { addDays } from './localDates';
import { countMinutesBetween, getLocalDate } from './timestamps';
import { resolveWallTime } from './timeZones';
import type { LocalDate, Timestamp, WallTime } from './types';
import { MINUTES_PER_DAY } from './units';

// UTC offsets span 26 hours, so an arrival within a day falls at most two dates from its departure.
const CANDIDATE_DAY_OFFSETS = [-2, -1, 0, 1, 2, 3];

/** Returns the first date on which `arrival` is after `departureAt`; null for an unknown zone. */
export function inferArrivalDate(
  departureAt: Timestamp,
  arrival: Omit<WallTime, 'date'>,
): LocalDate | null {
  const candidateDates = CANDIDATE_DAY_OFFSETS.map((dayOffset) =>
    addDays(getLocalDate(departureAt), dayOffset),
  );
  const arrivalDate = candidateDates.find((date) => {
    const { timestamp } = resolveWallTime({ ...arrival, date });
    return timestamp !== null && countMinutesBetween(departureAt, timestamp) > 0;
  });
  return arrivalDate ?? null;
}

/** Returns true if the flight lasts over 24 hours, which suggests a wrong arrival date. */
export function isFlightDurationImplausible(departureAt: Timestamp, arrivalAt: Timestamp): boolean {
  return countMinutesBetween(departureAt, arrivalAt) > MINUTES_PER_DAY;
}
