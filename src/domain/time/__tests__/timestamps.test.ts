import { countLocalDaysBetween } from '..';

describe('countLocalDaysBetween', () => {
  test('counts 2 nights from 30 October to 1 November, over the end of daylight saving', () => {
    expect(countLocalDaysBetween('2027-10-30T15:00:00+01:00', '2027-11-01T11:00:00Z')).toBe(2);
  });
});
