import { buildFlight, buildSegment, buildTrip } from '../../../testing/factories';
import { findDriverPhrase } from '../driverPhrases';
import { getSegmentLocation } from '../segmentLocations';

const findPhrase = (segment) => findDriverPhrase(getSegmentLocation(segment, 'start'), buildTrip());

test("a hotel at the destination uses the destination's language", () => {
  expect(findPhrase(buildSegment())).toMatch(/^Por favor, leve-me/);
});

test("an airport uses its own country's language", () => {
  expect(findPhrase(buildFlight())).toMatch(/^Bitte fahren Sie/);
});

test('a hotel far from the destination gets no phrase', () => {
  expect(findPhrase(buildSegment({ lat: 40.42, lng: -3.7 }))).toBeNull();
});
