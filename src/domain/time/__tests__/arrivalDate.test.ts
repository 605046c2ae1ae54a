import {
  countLocalDaysBetween,
  countMinutesBetween,
  inferArrivalDate,
  isFlightDurationImplausible,
  resolveWallTime,
} from '..';

describe('inferArrivalDate', () => {
  test.each([
    {
      route: 'NRT–LAX',
      departureAt: '2027-05-10T17:20:00+09:00',
      time: '11:05',
      timeZone: 'America/Los_Angeles',
      dayOffset: 0,
      minutes: 9 * 60 + 45,
    },
    {
      route: 'LAX–SYD',
      departureAt: '2027-05-10T22:30:00-07:00',
      time: '06:30',
      timeZone: 'Australia/Sydney',
      dayOffset: 2,
      minutes: 15 * 60,
    },
    {
      route: 'HND–HNL',
      departureAt: '2027-05-11T00:30:00+09:00',
      time: '12:55',
      timeZone: 'Pacific/Honolulu',
      dayOffset: -1,
      minutes: 7 * 60 + 25,
    },
    {
      route: 'MUC–SFO',
      departureAt: '2027-05-10T12:00:00+02:00',
      time: '14:40',
      timeZone: 'America/Los_Angeles',
      dayOffset: 0,
      minutes: 11 * 60 + 40,
    },
  ])(
    'gives $route a day offset of $dayOffset and $minutes minutes',
    ({ departureAt, time, timeZone, dayOffset, minutes }) => {
      const date = inferArrivalDate(departureAt, { time, timeZone });

      const arrivalAt = resolveWallTime({ date, time, timeZone }).timestamp;
      expect(countLocalDaysBetween(departureAt, arrivalAt)).toBe(dayOffset);
      expect(countMinutesBetween(departureAt, arrivalAt)).toBe(minutes);
    },
  );

  test('returns null for a zone that the OS lacks', () => {
    expect(
      inferArrivalDate('2027-05-10T12:00:00Z', { time: '14:00', timeZone: 'Mars/Gale' }),
    ).toBeNull();
  });
});

describe('isFlightDurationImplausible', () => {
  const departureAt = '2027-05-10T12:00:00+02:00';

  test('flags 35 h 40 min', () => {
    expect(isFlightDurationImplausible(departureAt, '2027-05-11T14:40:00-07:00')).toBe(true);
  });

  test('accepts exactly 24 h', () => {
    expect(isFlightDurationImplausible(departureAt, '2027-05-11T12:00:00+02:00')).toBe(false);
  });
});
