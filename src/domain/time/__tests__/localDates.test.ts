import { addDays, addMonths, countLocalDaysBetween } from '..';

describe('addDays', () => {
  test.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-27', 2, '2027-03-29'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('addMonths', () => {
  test('the month after December is in the next year', () => {
    expect(addMonths('2027-12-01', 1)).toBe('2028-01-01');
  });
});

describe('countLocalDaysBetween', () => {
  test('counts 2 nights from 30 October to 1 November, over the end of daylight saving', () => {
    expect(countLocalDaysBetween('2027-10-30T15:00:00+01:00', '2027-11-01T11:00:00Z')).toBe(2);
  });
});
