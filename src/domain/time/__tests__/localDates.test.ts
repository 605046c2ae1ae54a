import { addDays, addMonths } from '..';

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
