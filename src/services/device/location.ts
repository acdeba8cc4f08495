import * as Location from 'expo-location';

import type { LocationService, PositionResult } from '../location';

// expo-location has no timeout, and a phone indoors may never get a fix.
const POSITION_TIMEOUT_MS = 20_000;

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(({ coords: { latitude, longitude } }) =>
        resolve({ status: 'granted', coordinates: { lat: latitude, lng: longitude } }),
      )
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

/** On Android a repeated request pauses the activity, and asks to upgrade an approximate location. */
async function ensurePermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  return permission.granted ? permission : Location.requestForegroundPermissionsAsync();
}

export const location: LocationService = {
  getPosition: async () => {
    const permission = await ensurePermission();
    if (permission.granted) return readPosition();
    return { status: permission.canAskAgain ? 'denied' : 'blocked' };
  },
};
