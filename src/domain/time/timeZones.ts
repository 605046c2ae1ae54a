import { createTimestamp, toEpochMs } from './timestamps';
import type { Instant, Timestamp, WallTime } from './types';
import { DAY_MS, MINUTE_MS } from './units';

export type WallTimeResolution =
  | { timestamp: Timestamp; error: null }
  /** `skippedTime`: the clocks move forward over it. `unknownTimeZone`: the OS lacks the zone. */
  | { timestamp: null; error: 'skippedTime' | 'unknownTimeZone' };

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(timeZone, createFormatter(timeZone));
  }
  return formattersByTimeZone.get(timeZone) ?? null;
}

// Hermes does not enforce `hourCycle`: on Android it asks ICU for hours from 1 to 24, and on iOS
// the device's clock setting can take precedence (facebook/hermes#1192).
function normalizeHour(hour: number, text: string): number {
  if (text.includes('AM')) return hour % 12;
  if (text.includes('PM')) return (hour % 12) + 12;
  return hour % 24;
}

// Reads no zone name. dayjs's timezone plugin does, and Hermes on iOS tokenizes zone names
// differently (facebook/hermes#1601).
function readOffsetMinutes(formatter: Intl.DateTimeFormat, epochMs: number): number {
  const text = formatter.format(epochMs);
  const digitGroups = text.match(/\d+/g) ?? [];
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = digitGroups.map(Number);
  const wallClockMs = Date.UTC(year, month - 1, day, normalizeHour(hour, text), minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/** Returns the UTC offset of `timeZone` at `instant`, or null if the OS lacks the zone. */
export function getOffsetMinutes(instant: Instant, timeZone: string): number | null {
  const formatter = getFormatter(timeZone);
  return formatter && readOffsetMinutes(formatter, toEpochMs(instant));
}

/** Writes `instant` with the offset of `timeZone`, or returns null if the OS lacks the zone. */
export function toZonedTimestamp(instant: Instant, timeZone: string): Timestamp | null {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  return offsetMinutes === null ? null : createTimestamp(toEpochMs(instant), offsetMinutes);
}

/** Converts a wall time to a timestamp. A time that occurs twice resolves to the first. */
export function resolveWallTime({ date, time, timeZone }: WallTime): WallTimeResolution {
  const formatter = getFormatter(timeZone);
  if (!formatter) return { timestamp: null, error: 'unknownTimeZone' };

  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // The offset before a transition comes first, so a repeated time takes its first occurrence.
  for (const probeMs of [wallClockMs - DAY_MS, wallClockMs + DAY_MS]) {
    const offsetMinutes = readOffsetMinutes(formatter, probeMs);
    const epochMs = wallClockMs - offsetMinutes * MINUTE_MS;
    if (readOffsetMinutes(formatter, epochMs) === offsetMinutes) {
      return { timestamp: createTimestamp(epochMs, offsetMinutes), error: null };
    }
  }
  return { timestamp: null, error: 'skippedTime' };
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
