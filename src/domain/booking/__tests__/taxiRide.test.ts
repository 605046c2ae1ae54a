import { buildFlight, buildSegment } from '../../../testing/factories';
import { getEarliestPickup, suggestRide } from '../taxiRide';

const BEFORE_TRIP = Date.parse('2027-05-01T12:00:00Z');
const DURING_TRIP = Date.parse('2027-05-12T12:00:00Z');

const outbound = buildFlight();
const hotel = buildSegment();
const inbound = buildFlight({
  startAt: '2027-05-14T16:00:00+01:00',
  startTimeZone: 'Europe/Lisbon',
  endAt: '2027-05-14T20:05:00+02:00',
  address: outbound.endAddress,
  lat: outbound.endLat,
  lng: outbound.endLng,
});
const segments = [outbound, hotel, inbound];

test.each([
  ['outbound flight', outbound],
  ['hotel', hotel],
])('before the trip, the ride for the %s meets the arrival', (_name, segment) => {
  expect(suggestRide(segments, segment, BEFORE_TRIP)).toMatchObject({
    pickup: { name: 'Lisbon Airport' },
    dropOff: { name: 'Casa do Miradouro' },
    pickupAt: Date.parse('2027-05-10T16:30:00+01:00'),
  });
});

test('the ride for the flight home leaves the hotel three hours before it', () => {
  expect(suggestRide(segments, inbound, DURING_TRIP)).toMatchObject({
    pickup: { name: 'Casa do Miradouro' },
    dropOff: { name: 'Lisbon Airport' },
    pickupAt: Date.parse('2027-05-14T13:00:00+01:00'),
  });
});

test('during the stay, the ride starts at the hotel', () => {
  expect(suggestRide(segments, hotel, DURING_TRIP)).toMatchObject({
    pickup: { name: 'Casa do Miradouro' },
    dropOff: null,
  });
});

test('a delay moves the pickup at the airport', () => {
  const delayed = buildFlight({ flight: { estimatedArrivalAt: '2027-05-10T16:50:00+01:00' } });

  const { pickupAt } = suggestRide([delayed, hotel], delayed, BEFORE_TRIP);

  expect(pickupAt).toBe(Date.parse('2027-05-10T17:30:00+01:00'));
});

test('a hotel without coordinates gives no pickup', () => {
  const unlocatedHotel = buildSegment({ lat: null, lng: null });

  expect(suggestRide([unlocatedHotel], unlocatedHotel, BEFORE_TRIP).pickup).toBeNull();
});

test.each([
  ['12:00', '12:15'],
  ['12:01', '12:30'],
])('at %s the earliest pickup is %s', (now, expected) => {
  const toInstant = (time: string) => Date.parse(`2027-05-10T${time}:00Z`);

  expect(getEarliestPickup(toInstant(now))).toBe(toInstant(expected));
});
