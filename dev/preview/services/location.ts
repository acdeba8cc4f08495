import type { LocationService } from '../../../src/services/location';

export const location: LocationService = {
  getPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      ),
    ),
};
