/**
 * Times in the device's zone. They come from Intl, not from Date's local methods: Hermes caches
 * Date's UTC offset, which stays at the previous zone's value after a flight.
 */
import { createTimestamp, getLocalDate, toEpochMs } from './timestamps';
import { getOffsetMinutes } from './timeZones';
import type { Instant, LocalDate, Timestamp } from './types';
import { MINUTE_MS } from './units';

let cachedZone = { epochMinute: NaN, timeZone: '' };

/** Asks the system at most once a minute: an Intl formatter is slow to construct on Hermes. */
export function getDeviceTimeZone(): string {
  const epochMinute = Math.floor(Date.now() / MINUTE_MS);
  if (epochMinute !== cachedZone.epochMinute) {
    cachedZone = { epochMinute, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return cachedZone.timeZone;
}

function getDeviceOffsetMinutes(epochMs: number): number {
  // Intl rejects a device zone that has no IANA name, such as "GMT+05:30" on Android.
  return getOffsetMinutes(epochMs, getDeviceTimeZone()) ?? -new Date(epochMs).getTimezoneOffset();
}

/** Writes `instant` with the device's UTC offset, for events such as the last sync. */
export function toDeviceTimestamp(instant: Instant): Timestamp {
  const epochMs = toEpochMs(instant);
  return createTimestamp(epochMs, getDeviceOffsetMinutes(epochMs));
}

/** Returns the date in the device's time zone at `epochMs`. */
export function getDeviceDate(epochMs: number): LocalDate {
  return getLocalDate(toDeviceTimestamp(epochMs));
}

/** Returns how many minutes `timeZone` is ahead of the device, or null if the OS lacks the zone. */
export function getMinutesAheadOfDevice(epochMs: number, timeZone: string): number | null {
  const offsetMinutes = getOffsetMinutes(epochMs, timeZone);
  return offsetMinutes === null ? null : offsetMinutes - getDeviceOffsetMinutes(epochMs);
}
