import * as Location from 'expo-location';

import { POSITION_TIMEOUT_MS, type LocationService } from './locationService';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };

/** Resolves to null after `POSITION_TIMEOUT_MS`: expo-location itself waits indefinitely. */
function getCurrentPositionWithTimeout(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocationService: LocationService = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },

  async requestPosition() {
    try {
      const permission = await Location.requestForegroundPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      const position =
        (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ??
        (await getCurrentPositionWithTimeout());
      if (!position) return { status: 'unavailable' };

      const { latitude, longitude } = position.coords;
      return { status: 'available', coordinates: { lat: latitude, lng: longitude } };
    } catch {
      // expo-location rejects when the device's location services are switched off.
      return { status: 'unavailable' };
    }
  },
};
