import { buildFlight, buildSegment } from '../../../testing/factories';
import { findNearestHotel, findPreviousLocation } from '../previousLocation';

const arrival = buildFlight();
const hotel = buildSegment();
const returnFlight = buildFlight({
  startAt: '2027-05-14T16:00:00+01:00',
  endAt: '2027-05-14T20:10:00+02:00',
  address: arrival.endAddress,
  lat: arrival.endLat,
  lng: arrival.endLng,
  endLat: arrival.lat,
  endLng: arrival.lng,
});
const car = buildSegment({
  type: 'car',
  title: 'Castilho Car Hire',
  startAt: '2027-05-11T10:00:00+01:00',
  endAt: '2027-05-12T18:00:00+01:00',
  lat: 38.7228,
  lng: -9.1517,
});

function findPreviousName(otherSegments, segment, endpoint?) {
  return findPreviousLocation([...otherSegments, segment], segment, endpoint)?.name ?? null;
}

test('a hotel follows the arrival airport', () => {
  expect(findPreviousName([arrival, returnFlight], hotel)).toBe('Lisbon Airport');
});

test('a hotel whose check-in opens before the landing still follows the airport', () => {
  const earlyHotel = buildSegment({ startAt: '2027-05-10T14:00:00+01:00' });

  expect(findPreviousName([arrival], earlyHotel)).toBe('Lisbon Airport');
});

test('a cancelled flight is not a previous location', () => {
  expect(findPreviousName([buildFlight({ flight: { status: 'cancelled' } })], hotel)).toBeNull();
});

test('the first location of a day follows the hotel, not the day before', () => {
  const taxi = buildSegment({
    type: 'taxi',
    startAt: '2027-05-13T09:00:00+01:00',
    lat: 38.69,
    lng: -9.2,
  });

  expect(findPreviousName([arrival, hotel, car], taxi)).toBe('Casa do Miradouro');
});

test('the return flight follows the hotel', () => {
  expect(findPreviousName([arrival, hotel, car], returnFlight)).toBe('Casa do Miradouro');
});

test('the first flight follows nothing', () => {
  expect(findPreviousName([hotel, returnFlight], arrival)).toBeNull();
});

test('a location in another part of the world is not offered', () => {
  const tokyoHotel = buildSegment({ startAt: '2027-05-12T15:00:00+09:00', lat: 35.7, lng: 139.7 });

  expect(findPreviousName([arrival], tokyoHotel)).toBeNull();
});

test("a taxi's drop-off follows its pick-up", () => {
  const taxi = buildSegment({ type: 'taxi', endLat: 38.69, endLng: -9.2 });

  expect(findPreviousName([arrival], taxi, 'end')).toBe('Rua de São Tomé 52');
});

test('a route to a suggestion starts from the nearest hotel', () => {
  const cascaisHotel = buildSegment({ title: 'Cascais Inn', lat: 38.697, lng: -9.42 });

  expect(findNearestHotel([hotel, cascaisHotel], { lat: 38.7, lng: -9.4 }).name).toBe(
    'Cascais Inn',
  );
});
