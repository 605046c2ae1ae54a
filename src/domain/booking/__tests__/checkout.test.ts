import { buildBooking, buildFlightDetails } from '../../../testing/bookingFactories';
import { buildTrip } from '../../../testing/factories';
import { LISBON } from '../../../testing/locations';
import { findMatchingTrip, isAlreadyBooked } from '../checkout';

const details = buildFlightDetails();

test('of two concurrent trips, the one to the destination matches', () => {
  const romeTrip = buildTrip({ id: 'rome', destinationLat: 41.9, destinationLng: 12.5 });
  const lisbonTrip = buildTrip();

  expect(findMatchingTrip([romeTrip, lisbonTrip], details, LISBON)).toBe(lisbonTrip);
});

test('a trip in another month does not match', () => {
  const trip = buildTrip({ startDate: '2027-06-10', endDate: '2027-06-14' });

  expect(findMatchingTrip([trip], details, LISBON)).toBeUndefined();
});

test.each([
  ['paid', true],
  ['pending', true],
  ['failed', false],
  ['cancelled', false],
] as const)('a %s booking of the same flight counts as booked: %s', (state, expected) => {
  expect(isAlreadyBooked([buildBooking({ state })], details)).toBe(expected);
});
