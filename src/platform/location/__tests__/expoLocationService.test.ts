import * as Location from 'expo-location';

import { expoLocationService } from '../expoLocationService';
import { POSITION_TIMEOUT_MS } from '../locationService';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 38.7, longitude: -9.1 } };
const AVAILABLE = { status: 'available', coordinates: { lat: 38.7, lng: -9.1 } };

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('reads the current position once the user permits it', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await expoLocationService.requestPosition()).toEqual(AVAILABLE);
});

test('uses a recent position without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await expoLocationService.requestPosition()).toEqual(AVAILABLE);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reports a refused permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoLocationService.requestPosition()).toEqual({ status: 'denied' });
});

test('reports disabled location services', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await expoLocationService.requestPosition()).toEqual({ status: 'unavailable' });
});

test('gives up on a fix after the timeout', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = expoLocationService.requestPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});
