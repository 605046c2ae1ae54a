import { buildFlight, buildTrip } from '../../../testing/factories';
import { createWorldMapPaths } from '../worldMap';

const createPaths = (overrides) =>
  createWorldMapPaths([{ trip: buildTrip(), flights: [], countryCodes: [], ...overrides }]);

const countSubpaths = (path) => path.split('M').length - 1;

test('a visited country is filled with its outline', () => {
  const paths = createPaths({ countryCodes: ['PT'] });

  expect(countSubpaths(paths.visitedCountries)).toBe(1);
  expect(paths.land).toContain(paths.visitedCountries);
});

test.each([
  ['Reykjavík', 64.15, -21.94],
  ['Ushuaia', -54.8, -68.3],
  ['Longyearbyen', 78.22, 15.63],
  ['Auckland', -36.85, 174.76],
  ['Honolulu', 21.31, -157.86],
  ['Apia', -13.83, -171.77],
])('%s is inside the frame', (_city, destinationLat, destinationLng) => {
  const paths = createPaths({ trip: buildTrip({ destinationLat, destinationLng }) });

  expect(countSubpaths(paths.destinations)).toBe(1);
});

test('a destination without coordinates has no dot', () => {
  const trip = buildTrip({ destinationLat: null, destinationLng: null });

  expect(createPaths({ trip }).destinations).toBe('');
});

test('a flight across the Pacific leaves one edge and enters at the other', () => {
  const flights = [buildFlight({ lat: -37.01, lng: 174.79, endLat: 33.94, endLng: -118.41 })];

  expect(countSubpaths(createPaths({ flights }).flights)).toBe(2);
});

test('a route flown twice is drawn once', () => {
  expect(countSubpaths(createPaths({ flights: [buildFlight(), buildFlight()] }).flights)).toBe(1);
});
