import { buildSegment } from '../../../testing/factories';
import { getActiveEndpoint, listSegmentLocations, splitAddress } from '../segmentLocations';

const listEndpoints = (segment) => listSegmentLocations(segment).map(({ endpoint }) => endpoint);

test('a car that is returned where it was picked up has one location', () => {
  const car = buildSegment({ type: 'car', endLat: 38.7133, endLng: -9.1303 });

  expect(listEndpoints(car)).toEqual(['start']);
});

test('a car that is returned elsewhere has two locations', () => {
  const car = buildSegment({ type: 'car', endLat: 41.1489, endLng: -8.5866 });

  expect(listEndpoints(car)).toEqual(['start', 'end']);
});

test('a drop-off without coordinates is listed', () => {
  const taxi = buildSegment({ type: 'taxi', endAddress: 'Beco das Flores 3' });

  expect(listEndpoints(taxi)).toEqual(['start', 'end']);
});

test("after pick-up, a car's active endpoint is its return", () => {
  const car = buildSegment({ type: 'car' });

  expect(getActiveEndpoint(car, Date.parse('2027-05-12T12:00:00Z'))).toBe('end');
});

test.each([
  ['Rua Augusta 1, 1100-053 Lisboa, Portugal', 'Rua Augusta 1', '1100-053 Lisboa, Portugal'],
  ['12, rue de Rivoli, Paris', '12 rue de Rivoli', 'Paris'],
  ['Calle Mayor, 1, 28013 Madrid', 'Calle Mayor 1', '28013 Madrid'],
  ['Hauptstraße 5\n10827 Berlin', 'Hauptstraße 5', '10827 Berlin'],
  ['東京都新宿区西新宿2-8-1', '東京都新宿区西新宿2-8-1', null],
])('%j splits into %j and %j', (address, firstLine, secondLine) => {
  expect(splitAddress(address)).toEqual({ firstLine, secondLine });
});
