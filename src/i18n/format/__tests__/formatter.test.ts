import { MINUTE_MS } from '../../../domain/time';
import { forceHourCycle } from '../../../testing/intlOverrides';
import { applyLanguage } from '../../i18n';
import { getFormatter } from '../formatter';

const BRITISH = {
  language: 'en',
  formatLocale: 'en-GB',
  uses24HourClock: true,
  usesMiles: false,
  usesFahrenheit: false,
  firstWeekday: 1,
};
const NOW = Date.parse('2027-05-10T12:00:00Z');

const british = getFormatter(BRITISH);
const american = getFormatter({
  ...BRITISH,
  formatLocale: 'en-US',
  uses24HourClock: false,
  usesMiles: true,
  usesFahrenheit: true,
});
const austrian = getFormatter({ ...BRITISH, language: 'de', formatLocale: 'de-AT' });

beforeAll(() => {
  jest.useFakeTimers({ now: NOW });
  applyLanguage('de');
});

describe('formatTime', () => {
  test('writes the first hour as 00 where the engine writes 24', () => {
    forceHourCycle('h24');

    expect(getFormatter({ ...BRITISH, formatLocale: 'en-IE' }).formatTime('00:30')).toBe('00:30');
  });

  test('shows the local time of the timestamp', () => {
    expect(british.formatTime('2027-05-11T08:00:00+07:00')).toBe('08:00');
  });

  test('follows a 12-hour clock', () => {
    expect(american.formatTime('00:05')).toMatch(/^12:05\sAM$/);
  });
});

describe('formatDate', () => {
  test('shows the local date of the timestamp', () => {
    expect(british.formatDate('2027-05-10T20:00:00-10:00', 'short')).toBe('10 May');
  });
});

describe('formatDateRange', () => {
  test.each([
    ['2027-05-10', '2027-05-14', '10–14 May'],
    ['2027-05-10', '2027-05-10', '10 May'],
    ['2027-05-28', '2027-06-03', '28 May – 3 Jun'],
    ['2028-05-10', '2028-05-14', '10–14 May 2028'],
    ['2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
  ])('writes %s to %s as %s', (startDate, endDate, expected) => {
    expect(british.formatDateRange(startDate, endDate)).toBe(expected);
  });

  test('puts the month first in the United States', () => {
    expect(american.formatDateRange('2027-05-10', '2027-05-14')).toBe('May 10–14');
  });

  test('keeps the ordinal points in German', () => {
    expect(austrian.formatDateRange('2027-05-10', '2027-05-14')).toBe('10.–14. Mai');
  });
});

describe('formatCountdown', () => {
  test.each([
    [-5, 'now'],
    [25, 'in 25 min'],
    [180, 'in 3 h'],
    [234, 'in 3 h 54 min'],
    [31 * 60 + 20, 'in 31 h'],
    [53 * 24 * 60, 'in 53 days'],
  ])('writes %i minutes as "%s"', (minutes, expected) => {
    expect(british.formatCountdown(NOW + minutes * MINUTE_MS, NOW)).toBe(expected);
  });
});

describe('formatAge', () => {
  test.each([
    [-1, 'just now'],
    [2, '2 min ago'],
    [200, '3 h ago'],
    [25 * 60, '1 day ago'],
  ])('writes %i minutes as "%s"', (minutes, expected) => {
    expect(british.formatAge(NOW - minutes * MINUTE_MS, NOW)).toBe(expected);
  });
});

describe('formatDayOffset', () => {
  test.each([
    [2, '+2'],
    [-1, '−1'],
    [0, ''],
  ])('writes %i as "%s"', (dayCount, expected) => {
    expect(british.formatDayOffset(dayCount)).toBe(expected);
  });
});

describe('formatDistance', () => {
  test.each([
    [604, '600 m'],
    [998, '1 km'],
    [7420, '7.4 km'],
    [1_874_300, '1,874 km'],
  ])('writes %i m as %s', (meters, expected) => {
    expect(british.formatDistance(meters)).toBe(expected);
  });

  test.each([
    [91, '300 ft'],
    [7420, '4.6 mi'],
  ])('writes %i m as %s where the device uses miles', (meters, expected) => {
    expect(american.formatDistance(meters)).toBe(expected);
  });
});

describe('formatTemperature', () => {
  test('converts to Fahrenheit', () => {
    expect(american.formatTemperature(24)).toBe('75°');
  });

  test('writes no negative zero', () => {
    expect(british.formatTemperature(-0.3)).toBe('0°');
  });
});

describe('formatCountry', () => {
  test('uses the short German name', () => {
    expect(austrian.formatCountry('CZ')).toBe('Tschechien');
  });

  test('returns an unknown code unchanged', () => {
    expect(british.formatCountry('ZZ')).toBe('ZZ');
  });
});
