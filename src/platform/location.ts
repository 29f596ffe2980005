import * as Location from 'expo-location';

import type { LocationSource } from '../services';

export const location: LocationSource = {
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),
  async requestPermission() {
    // On Android a request pauses the activity, which would count as a new foreground.
    if ((await Location.getForegroundPermissionsAsync()).granted) return true;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
