import { countDaysBetween } from './localDates';
import type { Instant, LocalDate, LocalTime, Timestamp } from './types';
import { MINUTE_MS, MINUTES_PER_HOUR } from './units';

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** Returns the date at the location that `timestamp` was written for. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return timestamp.slice(0, 10);
}

/** Returns the wall-clock time at the location that `timestamp` was written for. */
export function getLocalTime(timestamp: Timestamp): LocalTime {
  return timestamp.slice(11, 16);
}

/** Returns the minutes from `start` to `end`, rounded; negative if `end` is earlier. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((toEpochMs(end) - toEpochMs(start)) / MINUTE_MS);
}

/** Returns the difference of the two local dates: a stay's nights, or a flight's "+1" or "−1". */
export function countLocalDaysBetween(start: Timestamp, end: Timestamp): number {
  return countDaysBetween(getLocalDate(start), getLocalDate(end));
}

/** Writes `epochMs` as a timestamp with the UTC offset `offsetMinutes`. */
export function createTimestamp(epochMs: number, offsetMinutes: number): Timestamp {
  const wallClock = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % MINUTES_PER_HOUR).padStart(2, '0');
  return `${wallClock}${sign}${hours}:${minutes}`;
}
