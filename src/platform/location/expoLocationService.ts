import * as Location from 'expo-location';

import { POSITION_TIMEOUT_MS, type LocationService } from './locationService';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };
// Closing Android's settings dialog resumes the app, which would read the position and reopen it.
const CURRENT_POSITION = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

/** Resolves to null after `POSITION_TIMEOUT_MS`: expo-location itself waits indefinitely. */
function getCurrentPositionWithTimeout(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync(CURRENT_POSITION)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function hasPermission(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export const expoLocationService: LocationService = {
  hasPermission,

  async requestPosition() {
    try {
      const isPermitted =
        (await hasPermission()) || (await Location.requestForegroundPermissionsAsync()).granted;
      if (!isPermitted) return { status: 'denied' };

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
