import { buildMonthGrid } from '../monthGrid';

test.each([
  [1, '2027-04-26'],
  [0, '2027-04-25'],
  [6, '2027-05-01'],
])('with first weekday %i, the grid of May 2027 starts on %s', (firstWeekday, expectedDate) => {
  expect(buildMonthGrid('2027-05-10', firstWeekday)[0][0]).toBe(expectedDate);
});

test('a month that spans six weeks keeps its last day', () => {
  expect(buildMonthGrid('2027-05-10', 1)[5][0]).toBe('2027-05-31');
});

test('February of a leap year has 29 days', () => {
  const dates = buildMonthGrid('2028-02-01', 1).flat();

  expect(dates.filter((date) => date.startsWith('2028-02'))).toHaveLength(29);
});
