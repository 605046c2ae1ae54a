import {
  calculateBounds,
  calculateDistanceMeters,
  createGreatCircleArc,
  toCoordinates,
} from '../geometry';

const AKL = { lat: -37.0081, lng: 174.7917 };
const HNL = { lat: 21.3178, lng: -157.9203 };
const FRA = { lat: 50.0264, lng: 8.5431 };
const LIS = { lat: 38.7813, lng: -9.1359 };

test('a missing latitude or longitude is no position', () => {
  expect([toCoordinates(null, null), toCoordinates(51.48, null)]).toEqual([null, null]);
});

test('a longitude of zero is a position', () => {
  expect(toCoordinates(51.48, 0)).toEqual({ lat: 51.48, lng: 0 });
});

test('one degree of latitude is 111.2 km', () => {
  expect(calculateDistanceMeters({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(
    111_195,
    -1,
  );
});

test('the arc from Auckland to Honolulu crosses the Pacific', () => {
  const longitudes = createGreatCircleArc(AKL, HNL).map(({ lng }) => Math.abs(lng));

  expect(Math.min(...longitudes)).toBeGreaterThan(157);
});

test('the bounds of that arc span 27.3 degrees of longitude', () => {
  const { west, east } = calculateBounds(createGreatCircleArc(AKL, HNL));

  expect(east - west).toBeCloseTo(27.3, 1);
});

test('bounds across the prime meridian are not wrapped', () => {
  expect(calculateBounds([FRA, LIS])).toEqual({
    north: FRA.lat,
    south: LIS.lat,
    west: LIS.lng,
    east: FRA.lng,
  });
});
