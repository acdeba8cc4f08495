import * as Location from 'expo-location';

import type { LocationService } from '../location';

export const location: LocationService = {
  getPosition: async () => {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: permission.canAskAgain ? 'denied' : 'blocked' };
    try {
      const { coords } = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
      });
      return { status: 'granted', coordinates: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
