import { buildFlight, buildSegment } from '../../../testing/factories';
import { chooseDefaultOrigin, planDeparture } from '../routePlanning';
import { getSegmentLocation } from '../segmentLocations';

const MORNING = Date.parse('2027-05-10T08:00:00+02:00');
const hotel = getSegmentLocation(buildSegment(), 'start');
const arrivalAirport = getSegmentLocation(buildFlight(), 'end');
const getDepartureAirport = (flight = {}) => getSegmentLocation(buildFlight({ flight }), 'start');

describe('chooseDefaultOrigin', () => {
  test.each([
    ['in the same city', { lat: 38.74, lng: -9.15 }, arrivalAirport, 'position'],
    ['at home', { lat: 50.11, lng: 8.68 }, arrivalAirport, 'previous'],
    ['at home, with no previous location', { lat: 50.11, lng: 8.68 }, null, 'position'],
  ])('%s', (_name, position, previous, expected) => {
    expect(chooseDefaultOrigin(position, previous, hotel.coordinates).kind).toBe(expected);
  });
});

describe('planDeparture', () => {
  test("rounds down to five minutes, in the location's zone", () => {
    expect(planDeparture(hotel, 18, MORNING).leaveAt).toBe('2027-05-10T16:40:00+01:00');
  });

  test('reaches an airport two hours before departure', () => {
    expect(planDeparture(getDepartureAirport(), 30, MORNING)).toMatchObject({
      leaveAt: '2027-05-10T11:05:00+02:00',
      arriveAt: '2027-05-10T11:35:00+02:00',
    });
  });

  test('does not leave later for a delayed flight', () => {
    const airport = getDepartureAirport({ estimatedDepartureAt: '2027-05-10T15:00:00+02:00' });

    expect(planDeparture(airport, 30, MORNING).leaveAt).toBe('2027-05-10T11:05:00+02:00');
  });

  test('is overdue once the time to leave has passed', () => {
    const now = Date.parse('2027-05-10T12:00:00+02:00');

    expect(planDeparture(getDepartureAirport(), 30, now).isOverdue).toBe(true);
  });

  test.each([
    ['a cancelled flight', getDepartureAirport({ status: 'cancelled' }), MORNING],
    ['an arrival airport', arrivalAirport, MORNING],
    ['a hotel after check-in', hotel, Date.parse('2027-05-11T12:00:00Z')],
  ])('has no plan for %s', (_name, location, now) => {
    expect(planDeparture(location, 30, now)).toBeNull();
  });
});
