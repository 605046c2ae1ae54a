import * as fc from 'fast-check';

import {
  getLocalDate,
  getLocalTime,
  MINUTE_MS,
  resolveWallTime,
  toEpochMs,
  toZonedTimestamp,
} from '..';
import { forceHourCycle } from '../../../testing/intlOverrides';

describe('resolveWallTime', () => {
  test.each([
    ['Europe/Berlin', '2027-05-10', '13:35', '2027-05-10T13:35:00+02:00'],
    ['Europe/Lisbon', '2027-01-10', '00:00', '2027-01-10T00:00:00+00:00'],
    ['Asia/Kathmandu', '2027-05-10', '23:59', '2027-05-10T23:59:00+05:45'],
    ['America/St_Johns', '2027-01-10', '08:00', '2027-01-10T08:00:00-03:30'],
    ['Pacific/Kiritimati', '2027-12-31', '12:00', '2027-12-31T12:00:00+14:00'],
    ['Europe/Berlin', '2027-03-28', '03:00', '2027-03-28T03:00:00+02:00'],
  ])('writes %s %s %s with the offset of the zone', (timeZone, date, time, expected) => {
    expect(resolveWallTime({ date, time, timeZone }).timestamp).toBe(expected);
  });

  test('refuses a time that daylight saving skips', () => {
    const resolution = resolveWallTime({
      date: '2027-03-28',
      time: '02:30',
      timeZone: 'Europe/Berlin',
    });

    expect(resolution).toEqual({ timestamp: null, error: 'skippedTime' });
  });

  test('takes the first occurrence of a repeated time', () => {
    const { timestamp } = resolveWallTime({
      date: '2027-10-31',
      time: '02:30',
      timeZone: 'Europe/Berlin',
    });

    expect(new Date(timestamp).toISOString()).toBe('2027-10-31T00:30:00.000Z');
  });

  test('reports a zone that the OS lacks', () => {
    const resolution = resolveWallTime({
      date: '2027-05-10',
      time: '12:00',
      timeZone: 'Mars/Gale',
    });

    expect(resolution).toEqual({ timestamp: null, error: 'unknownTimeZone' });
  });

  test('resolves the wall time of any instant to the same wall time, no later than the instant', () => {
    const epochMinutes = fc.integer({
      min: Date.UTC(2027, 0) / MINUTE_MS,
      max: Date.UTC(2029, 0) / MINUTE_MS,
    });
    const timeZones = fc.constantFrom(
      'Europe/Berlin',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Pacific/Auckland',
      'Pacific/Honolulu',
    );

    fc.assert(
      fc.property(epochMinutes, timeZones, (epochMinute, timeZone) => {
        const original = toZonedTimestamp(epochMinute * MINUTE_MS, timeZone);

        const { timestamp } = resolveWallTime({
          date: getLocalDate(original),
          time: getLocalTime(original),
          timeZone,
        });

        expect(timestamp.slice(0, 16)).toBe(original.slice(0, 16));
        expect(toEpochMs(timestamp)).toBeLessThanOrEqual(epochMinute * MINUTE_MS);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('toZonedTimestamp', () => {
  test('writes an instant on the local date of the zone', () => {
    expect(toZonedTimestamp('2027-05-11T06:00:00Z', 'Pacific/Honolulu')).toBe(
      '2027-05-10T20:00:00-10:00',
    );
  });
});

// Formatters are cached by zone, so each case has a zone of its own.
test.each([
  ['h24', 'Africa/Accra', '00:30'],
  ['h12', 'Africa/Bamako', '00:30'],
  ['h12', 'Africa/Dakar', '12:30'],
  ['h12', 'Africa/Lome', '18:30'],
])('an engine that formats in %s resolves %s %s', (hourCycle, timeZone, time) => {
  forceHourCycle(hourCycle);

  const { timestamp } = resolveWallTime({ date: '2027-05-10', time, timeZone });

  expect(timestamp).toBe(`2027-05-10T${time}:00+00:00`);
});
