import { buildSegment, buildTrip } from '../../../testing/factories';
import { groupLocations, isLocationOnDate, listLocationDates, listTripLocations } from '../tripMap';

const trip = buildTrip();
const hotel = buildSegment();

test('a taxi drop-off at the hotel shares the hotel marker', () => {
  const taxi = buildSegment({ type: 'taxi', startAt: '2027-05-10T16:20:00+01:00', lat: 38.7134 });

  const groups = groupLocations(listTripLocations([taxi, hotel]));

  expect(groups.map(({ primary }) => primary.segment.type)).toEqual(['hotel']);
});

test('a location without coordinates gets no marker', () => {
  expect(groupLocations(listTripLocations([buildSegment({ lat: null, lng: null })]))).toEqual([]);
});

test('a hotel is on every day of its stay', () => {
  expect(listLocationDates(trip, listTripLocations([hotel]))).toEqual([
    '2027-05-10',
    '2027-05-11',
    '2027-05-12',
    '2027-05-13',
    '2027-05-14',
  ]);
});

test('a car is on the days of its pick-up and return only', () => {
  const [location] = listTripLocations([buildSegment({ type: 'car' })]);

  const results = ['2027-05-10', '2027-05-12', '2027-05-14'].map((date) =>
    isLocationOnDate(location, date),
  );

  expect(results).toEqual([true, false, true]);
});
