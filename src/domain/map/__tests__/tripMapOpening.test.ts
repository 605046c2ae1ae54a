import { buildFlight, buildSegment, buildTrip } from '../../../testing/factories';
import { calculateBounds } from '../geometry';
import { listTripLocations } from '../tripMap';
import { getOpeningView } from '../tripMapOpening';

const BEFORE_TRIP = Date.parse('2027-05-01T12:00:00Z');
const trip = buildTrip();
const flight = buildFlight();
const hotel = buildSegment();

test('a trip that begins with a flight opens on the destination', () => {
  const { viewport } = getOpeningView(trip, listTripLocations([flight, hotel]), {}, BEFORE_TRIP);

  expect(calculateBounds(viewport.points)).toMatchObject({
    north: flight.endLat,
    south: hotel.lat,
  });
});

test('without destination coordinates, it opens on the arrival airport', () => {
  const offlineTrip = buildTrip({ destinationLat: null, destinationLng: null });

  const view = getOpeningView(offlineTrip, listTripLocations([flight]), {}, BEFORE_TRIP);

  expect(view.selectedId).toBe(`${flight.id}:end`);
});

test('a trip that is under way opens on the current stay', () => {
  const now = Date.parse('2027-05-12T12:00:00Z');

  const view = getOpeningView(trip, listTripLocations([flight, hotel]), {}, now);

  expect(view.selectedId).toBe(`${hotel.id}:start`);
});

test("expanding a flight's route keeps both airports in view", () => {
  const target = { segmentId: flight.id };

  const { viewport } = getOpeningView(trip, listTripLocations([flight]), target, BEFORE_TRIP);

  const { west, east } = calculateBounds(viewport.points);
  expect(east - west).toBeCloseTo(flight.lng - flight.endLng);
});
