import {
  POSITION_TIMEOUT_MS,
  type LocationService,
} from '../src/platform/location/locationService';

/** Reads the browser's geolocation, which Playwright and the developer tools can override. */
export const browserLocationService: LocationService = {
  async hasPermission() {
    return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  },

  requestPosition() {
    return new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'available',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    });
  },
};
