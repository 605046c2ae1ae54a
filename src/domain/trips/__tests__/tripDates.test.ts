import {
  countTripDays,
  getDefaultSegmentDate,
  getTripBucket,
  isOutsideTripDates,
} from '../tripDates';

const trip = { startDate: '2027-05-10', endDate: '2027-05-14' };

describe('getTripBucket', () => {
  test.each([
    ['2027-05-09', 'upcoming'],
    ['2027-05-10', 'current'],
    ['2027-05-14', 'current'],
    ['2027-05-15', 'past'],
  ])('on %s is %s', (today, expected) => {
    expect(getTripBucket(trip, today)).toBe(expected);
  });
});

describe('isOutsideTripDates', () => {
  test.each([
    ['2027-05-08', true],
    ['2027-05-09', false],
    ['2027-05-15', false],
    ['2027-05-16', true],
  ])('for %s is %s', (date, expected) => {
    expect(isOutsideTripDates(date, trip)).toBe(expected);
  });
});

describe('countTripDays', () => {
  test('counts a same-day trip as one day', () => {
    expect(countTripDays({ startDate: '2027-05-10', endDate: '2027-05-10' })).toBe(1);
  });
});

describe('getDefaultSegmentDate', () => {
  test('is today during the trip', () => {
    expect(getDefaultSegmentDate(trip, '2027-05-12')).toBe('2027-05-12');
  });

  test('is the first day before the trip', () => {
    expect(getDefaultSegmentDate(trip, '2027-04-01')).toBe('2027-05-10');
  });
});
